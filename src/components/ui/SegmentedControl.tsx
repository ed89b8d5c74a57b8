import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.primary };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="labelSmall" isCentered isSecondary={!isSelected}>
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.card },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.card - spacing.xs,
  },
});
