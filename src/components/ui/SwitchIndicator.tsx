import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, fixedColors, radius } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

const TRACK_PADDING = 3;

interface SwitchIndicatorProps {
  readonly isOn: boolean;
  readonly thumbSize?: number;
}

/** Only the picture of a switch; the row around it takes the press. */
export function SwitchIndicator({ isOn, thumbSize = 24 }: SwitchIndicatorProps): ReactElement {
  const colors = useColors();
  const travel = thumbSize * 0.85;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <View
      style={{
        width: thumbSize + travel + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: radius.full,
        backgroundColor: isOn ? colors.primary : colors.controlOff,
      }}
    >
      <Animated.View
        style={[
          {
            width: thumbSize,
            height: thumbSize,
            borderRadius: radius.full,
            backgroundColor: isOn ? colors.onPrimary : fixedColors.onFill,
          },
          slideStyle,
        ]}
      />
    </View>
  );
}
