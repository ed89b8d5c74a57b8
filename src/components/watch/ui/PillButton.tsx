import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../constants/theme';
import { Button, type ButtonProps } from '../../ui/Button';

export function PillButton({ style, ...props }: ButtonProps): ReactElement {
  return <Button textVariant="labelSmall" style={[styles.pill, style]} {...props} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
});
