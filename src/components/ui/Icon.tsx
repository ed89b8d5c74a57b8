import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { ICON_GLYPHS, type IconName } from '../../constants/icons';
import { useColors } from '../../contexts/ThemeContext';

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ICON_GLYPHS[name]}
      size={size}
      color={color ?? colors.text}
    />
  );
}
