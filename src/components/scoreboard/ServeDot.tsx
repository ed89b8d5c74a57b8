import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, fixedColors, radius } from '../../constants/theme';
import type { ServeDotModel } from '../../hooks/screens/useScoreboard';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { Dot } from '../shared/Dot';

const DIRECTIONS = { left: -1, center: 0, right: 1 };

interface ServeDotProps extends ServeDotModel {
  readonly size: number;
  readonly haloWidth?: number;
  /** The distance from the center to the left and right positions. */
  readonly travel: number;
}

/** Centers itself horizontally, and slides from there to its position. */
export function ServeDot({
  position,
  letter,
  size,
  haloWidth = 0,
  travel,
}: ServeDotProps): ReactElement {
  const progress = useEntranceProgress();
  const offset = DIRECTIONS[position] * travel;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: MOTION_DURATION_MS }) }],
  }));
  const entranceStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View
      testID={`serve-dot-${position}`}
      style={[styles.halo, { padding: haloWidth }, slideStyle, entranceStyle]}
    >
      <Dot size={size - 2 * haloWidth} letter={letter} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: fixedColors.serveDotHalo,
  },
});
