import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../constants/strings';
import { MIN_TARGET_SIZE, fixedColors, radius, watchColors } from '../../../constants/theme';
import type { ScoreboardModel, ServeChoiceModel } from '../../../hooks/screens/useScoreboard';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { WorkoutMark } from '../../scoreboard/WorkoutMark';
import { IconButton } from '../../ui/IconButton';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { SMALLEST_WATCH } from '../ui/WatchScreen';
import { EDGE_CONTROL_SIZE, WatchHintLine } from './WatchHintLine';
import { WatchScoreHalf } from './WatchScoreHalf';

function ServeChoiceButton({ label, shortLabel, onPress }: ServeChoiceModel) {
  return (
    <PressableScale aria-label={label} ignoresClickThrough onPress={onPress} style={styles.choice}>
      <Text variant="scoreTiny" isCentered allowFontScaling={false} style={styles.choiceLabel}>
        {shortLabel}
      </Text>
    </PressableScale>
  );
}

export function WatchScoreboard(scoreboard: ScoreboardModel): ReactElement {
  const { halves, serveChoice, recordingStatus, message } = scoreboard;
  const [{ width, height }, onLayout] = useLayoutSize(SMALLEST_WATCH);
  const diameter = Math.min(width, height);

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <WatchScoreHalf half={halves.me} diameter={diameter} />
      <WatchHintLine {...scoreboard} />
      <WatchScoreHalf half={halves.opp} diameter={diameter} />
      <View collapsable={false} style={[styles.edgeControl, styles.leftEdge]}>
        <IconButton
          icon="undo"
          label={strings.scoreboard.undo}
          variant="secondary"
          disabled={!scoreboard.canUndo}
          ignoresClickThrough
          onPress={scoreboard.onUndo}
        />
      </View>
      {serveChoice && !message && (
        <View collapsable={false} style={[styles.edgeControl, styles.rightEdge]}>
          <ServeChoiceButton {...serveChoice} />
        </View>
      )}
      {recordingStatus && (
        <View style={styles.workoutMark}>
          <WorkoutMark status={recordingStatus} color={fixedColors.onFill} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: watchColors.background },
  // Opaque and above the halves, so that a touch which just misses the button scores nothing.
  edgeControl: {
    position: 'absolute',
    top: '50%',
    width: EDGE_CONTROL_SIZE,
    height: EDGE_CONTROL_SIZE,
    marginTop: -EDGE_CONTROL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: watchColors.background,
  },
  leftEdge: { left: -2 },
  rightEdge: { right: -2 },
  choice: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: watchColors.surfaceMuted,
  },
  choiceLabel: { fontSize: 12, lineHeight: 13 },
  workoutMark: { position: 'absolute', top: '26%', right: '7.5%', pointerEvents: 'none' },
});
