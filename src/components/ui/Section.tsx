import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from './Text';

interface SectionProps {
  readonly title: string;
  readonly children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
