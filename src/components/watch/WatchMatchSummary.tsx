import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { fixedColors, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { MatchSummaryModel, SummaryActions } from '../../hooks/screens/useMatchSummary';
import { formatDuration } from '../../utils/duration';
import { formatMetrics } from '../../utils/metricsFormat';
import { ScoreText } from '../shared/ScoreText';
import { MomentumChart } from '../summary/MomentumChart';
import { StatisticBars } from '../summary/StatisticBars';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PillButton } from './ui/PillButton';
import { WatchCaption, WatchScreen } from './ui/WatchScreen';

const texts = strings.summary;

function Result({ match, result, playingMinutes, metrics }: MatchSummaryModel) {
  const colors = useColors();
  const workout = metrics === 'pending' ? texts.savingWorkout : formatMetrics(metrics);
  return (
    <>
      <Icon
        name={result}
        size={22}
        color={result === 'won' ? fixedColors.serveDot : colors.textSecondary}
      />
      <Text
        role="heading"
        variant="scoreLarge"
        color={match.winner ? colors.sides[match.winner] : colors.text}
        maxFontSizeMultiplier={1.1}
      >
        {texts.headlines[result]}
      </Text>
      <ScoreText match={match} fontSizes={{ regular: 19, long: 13 }} isCentered />
      <Text variant="tag" isSecondary isCentered>
        {[formatDuration(playingMinutes), workout].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

function MainActions({ isEnabled, onUndoWin, onDone }: SummaryActions) {
  return (
    <View style={styles.mainActions}>
      {onUndoWin && (
        <IconButton
          icon="undo"
          label={texts.undoWin}
          variant="secondary"
          disabled={!isEnabled}
          onPress={onUndoWin}
        />
      )}
      <PillButton label={texts.done} disabled={!isEnabled} onPress={onDone} />
    </View>
  );
}

export function WatchMatchSummary(summary: MatchSummaryModel): ReactElement {
  const { match, statistics, actions } = summary;
  return (
    <WatchScreen header={<Result {...summary} />} onBack={summary.onBack}>
      {actions && (
        <>
          <MainActions {...actions} />
          <View style={styles.scrollCue}>
            <Icon name="more" size={18} />
          </View>
        </>
      )}
      <WatchCaption>{`${sportNames[match.sport]}\n${summary.date}`}</WatchCaption>
      {summary.hasWorkoutSaveFailed && <WatchCaption>{texts.workoutRetry}</WatchCaption>}
      {statistics && (
        <View style={styles.statistics}>
          <MomentumChart statistics={statistics} ruleVersion={match.ruleVersion} height={48} />
          <StatisticBars
            statistics={statistics}
            ruleVersion={match.ruleVersion}
            labelVariant="tag"
          />
        </View>
      )}
      {actions ? (
        <PillButton
          label={texts.rematch}
          icon="rematch"
          variant="secondary"
          disabled={!actions.isEnabled}
          onPress={actions.onRematch}
        />
      ) : (
        <PillButton label={strings.back} variant="secondary" onPress={summary.onBack} />
      )}
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  mainActions: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  scrollCue: { alignItems: 'center', marginBottom: spacing.lg, opacity: 0.6 },
  statistics: { gap: spacing.sm, padding: spacing.sm },
});
