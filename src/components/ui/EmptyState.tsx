import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { ScrollContent } from './Screen';
import { Text } from './Text';

export interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly body: string;
  readonly actionLabel: string;
  onAction(): void;
}

/** Says why there is nothing to show, and offers the way forward. */
export function EmptyState({
  icon,
  title,
  body,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <ScrollContent>
      <View style={styles.content}>
        <View style={[styles.iconCircle, { backgroundColor: colors.primaryMuted }]}>
          <Icon name={icon} size={44} color={colors.primary} />
        </View>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text isSecondary isCentered style={styles.body}>
          {body}
        </Text>
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  iconCircle: { padding: 22, marginBottom: spacing.sm, borderRadius: radius.full },
  body: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
