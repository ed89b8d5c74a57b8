import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type TextVariant, typography } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: string;
  readonly isSecondary?: boolean;
  readonly isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isSecondary = false,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: color ?? (isSecondary ? colors.textSecondary : colors.text) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
