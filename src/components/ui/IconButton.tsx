import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { MIN_TARGET_SIZE, radius } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { type ButtonVariant, getButtonColors } from './Button';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  /** Without a variant the button has no fill. */
  readonly variant?: ButtonVariant;
  readonly size?: number;
  readonly disabled?: boolean;
  readonly ignoresClickThrough?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant,
  size = MIN_TARGET_SIZE,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const buttonColors = variant && getButtonColors(variant, colors);
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, { width: size, height: size, backgroundColor: buttonColors?.fill }]}
      {...props}
    >
      <Icon name={icon} size={26} color={buttonColors?.content} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
