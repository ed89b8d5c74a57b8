import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Text } from './Text';

interface TagProps {
  readonly label: string;
  readonly isHighlighted?: boolean;
}

export function Tag({ label, isHighlighted = false }: TagProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: isHighlighted ? colors.primaryMuted : colors.surfaceMuted },
      ]}
    >
      <Text variant="tag" color={isHighlighted ? colors.primary : colors.textSecondary}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.sm },
});
