import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { HistoryModel } from '../../hooks/screens/useHistory';
import { formatMatchDate } from '../../utils/dateFormat';
import { formatMetrics } from '../../utils/metricsFormat';
import { getMatchResult } from '../../utils/scoreFormat';
import { DeletableRow, type HistoryRowProps } from '../history/DeletableRow';
import { getHistoryPlaceholder } from '../history/getHistoryPlaceholder';
import { ScoreText } from '../shared/ScoreText';
import { Text } from '../ui/Text';
import { WatchEmptyState } from './ui/WatchEmptyState';
import { WatchCaption, WatchScreen, WatchTitle } from './ui/WatchScreen';

function WatchHistoryRow(props: HistoryRowProps) {
  const colors = useColors();
  const { match, startedAt } = props.entry;
  const details = [formatMatchDate(startedAt, props.dateContext), match && formatMetrics(match)];

  return (
    <View style={styles.clip}>
      <DeletableRow {...props} style={styles.row}>
        <View style={styles.titleLine}>
          <Text variant="labelSmall">
            {match ? sportNames[match.sport] : strings.history.unreadableMatch}
          </Text>
          {match && (
            <Text
              variant="tag"
              color={match.winner === 'me' ? colors.primary : colors.textSecondary}
            >
              {strings.results[getMatchResult(match)]}
            </Text>
          )}
        </View>
        {match && <ScoreText match={match} fontSizes={{ regular: 17, long: 13 }} />}
        <Text variant="tag" isSecondary>
          {details.filter(Boolean).join('\n')}
        </Text>
      </DeletableRow>
    </View>
  );
}

export function WatchHistory(history: HistoryModel): ReactElement {
  const { sections, rowControls, onBack } = history;
  const placeholder = getHistoryPlaceholder(history);
  if (placeholder) return <WatchEmptyState {...placeholder} onBack={onBack} />;

  const header = (
    <>
      <WatchTitle>{strings.history.title}</WatchTitle>
      {sections?.[0] && <WatchCaption>{sections[0].title}</WatchCaption>}
    </>
  );
  return (
    <WatchScreen header={header} onBack={onBack}>
      {sections?.map(({ title, data }, index) => (
        <Fragment key={index}>
          {index > 0 && <WatchCaption>{title}</WatchCaption>}
          {data.map((entry) => (
            <WatchHistoryRow key={entry.id} entry={entry} {...rowControls} />
          ))}
        </Fragment>
      ))}
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: radius.sheet, overflow: 'hidden' },
  row: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14, paddingVertical: spacing.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
