import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../../contexts/ThemeContext';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PillButton } from './PillButton';
import { WatchCaption, WatchList } from './WatchScreen';

export interface WatchEmptyStateProps extends EmptyStateProps {
  onBack(): void;
}

export function WatchEmptyState({
  icon,
  title,
  body,
  actionLabel,
  onAction,
  onBack,
}: WatchEmptyStateProps): ReactElement {
  const header = (
    <>
      <Icon name={icon} size={26} color={useColors().primary} />
      <Text role="heading" variant="labelSmall" isCentered>
        {title}
      </Text>
      <WatchCaption>{body}</WatchCaption>
    </>
  );
  return (
    <WatchList header={header} onBack={onBack}>
      <PillButton label={actionLabel} onPress={onAction} style={styles.action} />
    </WatchList>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'center' } });
