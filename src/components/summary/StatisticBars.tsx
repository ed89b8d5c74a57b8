import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { type TextVariant, radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { type MatchStatistics, type RuleVersion, SIDES } from '../../scoring';
import { type StatisticRow, getStatisticRows } from '../../utils/statisticRows';
import { Text } from '../ui/Text';

interface StatisticBarsProps {
  readonly statistics: MatchStatistics;
  readonly ruleVersion: RuleVersion;
  readonly labelVariant: TextVariant;
}

function describeRow({ label, values }: StatisticRow): string {
  return `${label}: ${SIDES.map((side) => `${strings.sides[side]} ${values[side].text}`).join(', ')}`;
}

function Bar({ values }: Pick<StatisticRow, 'values'>) {
  const colors = useColors();
  const scoringSides = SIDES.filter((side) => values[side].weight > 0);
  return (
    <View style={[styles.bar, scoringSides.length === 0 && { backgroundColor: colors.border }]}>
      {scoringSides.map((side) => (
        <View
          key={side}
          style={[styles.share, { flex: values[side].weight, backgroundColor: colors.sides[side] }]}
        />
      ))}
    </View>
  );
}

/** My values are on the left, and the opponent's on the right. */
export function StatisticBars({
  statistics,
  ruleVersion,
  labelVariant,
}: StatisticBarsProps): ReactElement {
  return (
    <View style={styles.rows}>
      {getStatisticRows(statistics.sides, ruleVersion).map((row) => (
        <View key={row.label} accessible role="img" aria-label={describeRow(row)}>
          <View style={styles.texts}>
            <Text variant="scoreSmall" style={styles.value}>
              {row.values.me.text}
            </Text>
            <Text variant={labelVariant} isSecondary isCentered style={styles.label}>
              {row.label}
            </Text>
            <Text variant="scoreSmall" style={[styles.value, styles.opponentValue]}>
              {row.values.opp.text}
            </Text>
          </View>
          <Bar values={row.values} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  texts: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs },
  value: { minWidth: 32 },
  opponentValue: { textAlign: 'right' },
  label: { flex: 1 },
  bar: { height: 5, flexDirection: 'row', gap: 3, borderRadius: radius.full },
  share: { borderRadius: radius.full },
});
