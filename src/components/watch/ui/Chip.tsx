import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../constants/theme';
import { useColors } from '../../../contexts/ThemeContext';
import { PressableScale, type PressableScaleProps } from '../../ui/PressableScale';
import { SwitchIndicator } from '../../ui/SwitchIndicator';
import { Text } from '../../ui/Text';

interface ChipProps extends Omit<PressableScaleProps, 'children' | 'style'> {
  readonly label: string;
  readonly secondaryLabel?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly labelColor?: string;
  readonly isHighlighted?: boolean;
}

/** The watch's list row. */
export function Chip({
  label,
  secondaryLabel,
  leading,
  trailing,
  labelColor,
  isHighlighted = false,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <PressableScale
      style={[
        styles.chip,
        { backgroundColor: isHighlighted ? colors.primaryMuted : colors.surface },
      ]}
      {...props}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant="labelSmall" color={labelColor}>
          {label}
        </Text>
        {secondaryLabel && (
          <Text variant="tag" isSecondary={!isHighlighted}>
            {secondaryLabel}
          </Text>
        )}
      </View>
      {trailing}
    </PressableScale>
  );
}

interface SwitchChipProps {
  readonly label: string;
  readonly isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchChip({ label, isOn, onChange }: SwitchChipProps): ReactElement {
  return (
    <Chip
      role="switch"
      aria-checked={isOn}
      label={label}
      trailing={<SwitchIndicator isOn={isOn} thumbSize={14} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  labels: { flex: 1 },
});
