import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, radius } from '../../constants/theme';
import { Text } from '../ui/Text';

interface DotProps {
  readonly size: number;
  readonly letter?: string | null;
}

/** The yellow mark of the server. */
export function Dot({ size, letter }: DotProps): ReactElement {
  const fontSize = Math.max(12, size * 0.62);
  return (
    <View style={[styles.dot, { width: size, height: size }]}>
      {letter && (
        <Text
          variant="score"
          color={fixedColors.frame}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2, marginBottom: fontSize * 0.08 }}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: fixedColors.serveDot,
  },
});
