import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { formatMatchDate } from '../../utils/dateFormat';
import { formatMetrics } from '../../utils/metricsFormat';
import { getMatchResult } from '../../utils/scoreFormat';
import { CourtThumbnail } from '../court/CourtPicture';
import { ScoreText } from '../shared/ScoreText';
import { Icon } from '../ui/Icon';
import { RowLeading } from '../ui/RowLeading';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { DeletableRow, type HistoryRowProps } from './DeletableRow';

const THUMBNAIL_WIDTH = 56;

export function HistoryRow(props: HistoryRowProps): ReactElement {
  const colors = useColors();
  const { entry, dateContext } = props;
  const { match } = entry;
  const metrics = match ? formatMetrics(match) : '';

  return (
    <DeletableRow {...props} style={styles.row}>
      <RowLeading>
        <View style={styles.leading}>
          {match ? (
            <CourtThumbnail sport={match.sport} width={THUMBNAIL_WIDTH} />
          ) : (
            <Icon name="warning" size={28} color={colors.textSecondary} />
          )}
        </View>
      </RowLeading>
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="label" style={styles.lineStart}>
            {match ? sportNames[match.sport] : strings.history.unreadableMatch}
          </Text>
          {match && (
            <Tag
              label={strings.results[getMatchResult(match)]}
              isHighlighted={match.winner === 'me'}
            />
          )}
        </View>
        <View style={styles.line}>
          <Text variant="caption" isSecondary style={styles.lineStart}>
            {formatMatchDate(entry.startedAt, dateContext)}
          </Text>
          {match && (
            <ScoreText match={match} fontSizes={{ regular: 18, long: 15 }} style={styles.score} />
          )}
        </View>
        {metrics !== '' && (
          <View style={styles.metrics}>
            <Icon name="heartRate" size={14} color={colors.heartRate} />
            <Text variant="caption" isSecondary style={styles.lineStart}>
              {metrics}
            </Text>
          </View>
        )}
      </View>
    </DeletableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  leading: { width: THUMBNAIL_WIDTH, alignItems: 'center' },
  texts: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  lineStart: { flexGrow: 1, flexShrink: 1 },
  score: { flexShrink: 1 },
  metrics: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
