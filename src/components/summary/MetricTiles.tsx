import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { MatchSummaryModel } from '../../hooks/screens/useMatchSummary';
import { formatMinuteCount } from '../../utils/duration';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface TileProps {
  readonly icon: IconName;
  readonly color: string;
  /** `undefined` while it is pending. */
  readonly value: string | number | undefined;
  readonly unit: string;
}

function Tile({ icon, color, value, unit }: TileProps) {
  return (
    <Card accessible style={styles.tile}>
      <View style={styles.valueLine}>
        <Icon name={icon} size={20} color={color} />
        {value === undefined ? (
          <ActivityIndicator aria-label={strings.summary.savingWorkout} color={color} />
        ) : (
          <Text variant="score">{value}</Text>
        )}
      </View>
      <Text variant="caption" isSecondary>
        {unit}
      </Text>
    </Card>
  );
}

type MetricTilesProps = Pick<MatchSummaryModel, 'playingMinutes' | 'metrics' | 'statistics'>;

export function MetricTiles({
  playingMinutes,
  metrics,
  statistics,
}: MetricTilesProps): ReactElement {
  const colors = useColors();
  const texts = strings.summary;
  const { heartRateAvg, calories } =
    metrics === 'pending' ? { heartRateAvg: undefined, calories: undefined } : metrics;
  const rallyCount = statistics?.momentum.length ?? 0;

  return (
    <View style={styles.tiles}>
      <Tile
        icon="duration"
        color={colors.primary}
        value={formatMinuteCount(playingMinutes)}
        unit={texts.minutes(playingMinutes)}
      />
      {heartRateAvg !== null && (
        <Tile
          icon="heartRate"
          color={colors.heartRate}
          value={heartRateAvg}
          unit={texts.heartRate}
        />
      )}
      {calories !== null && (
        <Tile
          icon="calories"
          color={colors.calories}
          value={calories && Math.round(calories)}
          unit={texts.calories}
        />
      )}
      {heartRateAvg === null && calories === null && (
        <Tile
          icon="rallies"
          color={colors.primary}
          value={rallyCount}
          unit={texts.rallies(rallyCount)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.md, paddingVertical: 10 },
  valueLine: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
