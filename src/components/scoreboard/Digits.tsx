import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Text } from '../ui/Text';

/** Metrics of the score font, in ems. Its digits sit below the middle of their line. */
const FONT = { digitHeight: 0.72, digitWidth: 0.5, lineHeight: 1.2, centerOffset: 0.05 };

/** Shows `points` as large as the space that its siblings leave. */
export function Digits({ points }: { readonly points: string }): ReactElement {
  const [{ width, height }, onLayout] = useLayoutSize({ width: 48, height: 32 });
  const digitCount = Math.max(points.length, 2);
  const fontSize = Math.min(height / FONT.digitHeight, width / (digitCount * FONT.digitWidth));
  const lineHeight = fontSize * FONT.lineHeight;
  // The line is taller than the digits and overflows, because a shorter one is clipped on iOS.
  const top = (height - lineHeight) / 2 - fontSize * FONT.centerOffset;

  return (
    <View onLayout={onLayout} style={styles.area}>
      <Text
        testID="points"
        variant="score"
        color={fixedColors.onFill}
        isCentered
        allowFontScaling={false}
        style={[styles.digits, { fontSize, lineHeight, top, height: lineHeight }]}
      >
        {points}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'none' },
  digits: { position: 'absolute', left: 0, right: 0, includeFontPadding: false },
});
