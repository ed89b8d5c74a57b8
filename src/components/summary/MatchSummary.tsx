import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { MatchSummaryModel, SummaryActions } from '../../hooks/screens/useMatchSummary';
import { type MatchStatistics, type RuleVersion, SIDES } from '../../scoring';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen, ScreenHeader, ScrollContent } from '../ui/Screen';
import { Text } from '../ui/Text';
import { MetricTiles } from './MetricTiles';
import { MomentumChart } from './MomentumChart';
import { ResultCard } from './ResultCard';
import { StatisticBars } from './StatisticBars';

const texts = strings.summary;

function Actions({ isEnabled, onUndoWin, onRematch, onDone }: SummaryActions) {
  const secondaryProps = {
    variant: 'secondary',
    disabled: !isEnabled,
    style: styles.secondaryAction,
  } as const;
  return (
    <>
      <View style={styles.secondaryActions}>
        {onUndoWin && (
          <Button label={texts.undoWin} icon="undo" onPress={onUndoWin} {...secondaryProps} />
        )}
        <Button label={texts.rematch} icon="rematch" onPress={onRematch} {...secondaryProps} />
      </View>
      <Button label={texts.done} disabled={!isEnabled} onPress={onDone} />
    </>
  );
}

function StatisticsCard(props: { statistics: MatchStatistics; ruleVersion: RuleVersion }) {
  const colors = useColors();
  return (
    <Card style={styles.statistics}>
      <Text role="heading" variant="label">
        {texts.momentum}
      </Text>
      <MomentumChart {...props} height={96} />
      <View style={styles.legend}>
        {SIDES.map((side) => (
          <Text key={side} variant="tag" color={colors.sides[side]}>
            {strings.sides[side]}
          </Text>
        ))}
      </View>
      <StatisticBars {...props} labelVariant="caption" />
    </Card>
  );
}

export function MatchSummary(summary: MatchSummaryModel): ReactElement {
  const { match, statistics, actions } = summary;
  return (
    <Screen
      header={
        actions ? (
          <View style={styles.topMargin} />
        ) : (
          <ScreenHeader title={texts.title} onBack={summary.onBack} />
        )
      }
      footer={actions && <Actions {...actions} />}
    >
      <ScrollContent>
        <ResultCard {...summary} />
        <MetricTiles {...summary} />
        {summary.hasWorkoutSaveFailed && (
          <Text variant="caption" isSecondary isCentered>
            {texts.workoutRetry}
          </Text>
        )}
        {statistics && <StatisticsCard statistics={statistics} ruleVersion={match.ruleVersion} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topMargin: { height: spacing.sm },
  statistics: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  legend: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryAction: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
