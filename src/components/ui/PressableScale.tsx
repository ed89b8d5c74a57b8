import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useGuardedPress } from '../../hooks/useGuardedPress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 80 };

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
  /** For a control that changes the score; see `utils/clickThrough`. */
  readonly ignoresClickThrough?: boolean;
  onPress?(): void;
}

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function PressableScale({
  style,
  disabled,
  ignoresClickThrough = false,
  onPress,
  ...props
}: PressableScaleProps): ReactElement {
  const guardedPress = useGuardedPress(onPress, ignoresClickThrough);
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? 0.4 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - 0.2 * pressProgress.get()),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={guardedPress.onPress}
      onPressIn={(event) => {
        guardedPress.onPressIn(event);
        pressProgress.set(withTiming(1, PRESS_TIMING));
      }}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
