import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import {
  type TextVariant,
  type ThemeColors,
  fixedColors,
  radius,
  spacing,
} from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerMuted';

export interface ButtonProps {
  readonly label: string;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly disabled?: boolean;
  readonly ignoresClickThrough?: boolean;
  readonly textVariant?: TextVariant;
  readonly maxFontScale?: number;
  readonly style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function getButtonColors(
  variant: ButtonVariant,
  colors: ThemeColors,
): { fill: string; content: string } {
  return {
    primary: { fill: colors.primary, content: colors.onPrimary },
    secondary: { fill: colors.surfaceMuted, content: colors.text },
    danger: { fill: fixedColors.dangerFill, content: fixedColors.onFill },
    dangerMuted: { fill: colors.surfaceMuted, content: colors.danger },
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  icon,
  textVariant = 'label',
  maxFontScale,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, content } = getButtonColors(variant, useColors());
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, { backgroundColor: fill }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={textVariant}
        color={content}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
