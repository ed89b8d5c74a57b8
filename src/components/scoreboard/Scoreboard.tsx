import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { scoreboardColors, spacing } from '../../constants/theme';
import { ThemeContext } from '../../contexts/ThemeContext';
import type { ScoreboardModel } from '../../hooks/screens/useScoreboard';
import { formatLabeledScore, getCompletedColumns } from '../../utils/scoreFormat';
import { ElapsedTime } from '../shared/ElapsedTime';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { SafeColumn } from '../ui/Screen';
import { Text } from '../ui/Text';
import { HintLine } from './HintLine';
import { ScoreHalf } from './ScoreHalf';
import { WorkoutMark } from './WorkoutMark';

const FOOTER_BUTTON = { variant: 'secondary', size: 56 } as const;
const MAX_FONT_SCALE = 1.3;

function MatchStatus({
  match,
  recordingStatus,
}: Pick<ScoreboardModel, 'match' | 'recordingStatus'>) {
  return (
    <>
      <Text role="heading" variant="labelSmall" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatLabeledScore(sportNames[match.sport], getCompletedColumns(match), 2)}
      </Text>
      <View style={styles.timeLine}>
        {recordingStatus && (
          <WorkoutMark status={recordingStatus} color={scoreboardColors.heartRate} />
        )}
        {recordingStatus === 'paused' && (
          <Text
            aria-hidden
            variant="caption"
            color={scoreboardColors.heartRate}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {strings.scoreboard.paused}
          </Text>
        )}
        <ElapsedTime match={match} maxFontSizeMultiplier={MAX_FONT_SCALE} />
      </View>
    </>
  );
}

export function Scoreboard({
  match,
  halves,
  message,
  ...scoreboard
}: ScoreboardModel): ReactElement {
  return (
    <ThemeContext value={scoreboardColors}>
      <StatusBar style="light" />
      <SafeColumn>
        <View style={styles.court}>
          <ScoreHalf half={halves.me} sport={match.sport} />
          <HintLine
            {...scoreboard.hintLine}
            notice={match.score.notice}
            serveChoice={scoreboard.serveChoice}
          />
          <ScoreHalf half={halves.opp} sport={match.sport} />
        </View>
        <View style={styles.footer}>
          <IconButton
            icon="undo"
            label={strings.scoreboard.undo}
            disabled={!scoreboard.canUndo}
            ignoresClickThrough
            onPress={scoreboard.onUndo}
            {...FOOTER_BUTTON}
          />
          <View style={styles.status}>
            {message ? (
              <Banner text={message} isCompact />
            ) : (
              <MatchStatus match={match} recordingStatus={scoreboard.recordingStatus} />
            )}
          </View>
          <IconButton
            icon="menu"
            label={strings.scoreboard.menu}
            onPress={scoreboard.onOpenMenu}
            {...FOOTER_BUTTON}
          />
        </View>
      </SafeColumn>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  court: { flex: 1, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  status: { flex: 1 },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
