import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { strings } from '../../constants/strings';
import { MOTION_DURATION_MS, fixedColors } from '../../constants/theme';
import type { HalfModel } from '../../hooks/screens/useScoreboard';

const PULSE_OPACITY = 0.28;
/** A double tap arrives as `activate` from TalkBack, and as `onAccessibilityTap` from VoiceOver. */
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: strings.scoreboard.scoreRally },
  { name: 'openMenu', label: strings.scoreboard.menu },
];

/** Flashes when `rallyCount` rises, so only for a rally that has been committed. */
function Pulse({ rallyCount }: { rallyCount: number }) {
  const opacity = useSharedValue(0);
  const previousCount = useRef(rallyCount);
  useEffect(() => {
    if (rallyCount > previousCount.current) {
      opacity.set(
        withSequence(
          withTiming(PULSE_OPACITY, { duration: 0 }),
          withTiming(0, { duration: 2 * MOTION_DURATION_MS }),
        ),
      );
    }
    previousCount.current = rallyCount;
  }, [rallyCount, opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.pulse, pulseStyle]} />;
}

interface RallySurfaceProps {
  readonly half: HalfModel;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** One side's colored half: the button that wins it a rally. */
export function RallySurface({ half, style, children }: RallySurfaceProps): ReactElement {
  const { side, input } = half;
  return (
    <GestureDetector gesture={input.gesture}>
      <View
        accessible
        role="button"
        aria-label={strings.scoreboard.rallyWonBy[side]}
        accessibilityValue={{ text: half.accessibilityValue }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onTouchStart={input.onTouchStart}
        onAccessibilityTap={input.onRally}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? input.onRally() : input.onOpenMenu()
        }
        style={[styles.surface, { backgroundColor: fixedColors.sideFills[side] }, style]}
      >
        <Pulse rallyCount={half.rallyCount} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  pulse: { backgroundColor: fixedColors.onFill },
});
