import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import type { ConfirmationModel } from '../../hooks/screens/useConfirmations';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { WatchCaption, WatchList } from './ui/WatchScreen';

export function WatchConfirmation({
  title,
  subject,
  body,
  confirmLabel,
  canConfirm,
  onConfirm,
  onCancel,
}: ConfirmationModel): ReactElement {
  const header = (
    <>
      <Text role="heading" variant="labelSmall" isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="tag" isCentered style={styles.subject}>
        {subject}
      </Text>
      <WatchCaption>{body}</WatchCaption>
    </>
  );
  return (
    <WatchList header={header} onBack={onCancel}>
      <View style={styles.buttons}>
        <IconButton icon="cancel" label={strings.cancel} variant="secondary" onPress={onCancel} />
        <IconButton
          icon="confirm"
          label={confirmLabel}
          variant="danger"
          disabled={!canConfirm}
          onPress={onConfirm}
        />
      </View>
    </WatchList>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 124, marginTop: spacing.xs },
  subject: { marginTop: spacing.xs },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
});
