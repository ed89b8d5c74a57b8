import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import type { ConfirmationModel } from '../../hooks/screens/useConfirmations';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { WatchConfirmation } from '../watch/WatchConfirmation';
import { createAdaptiveLayout } from './createAdaptiveLayout';

function PhoneConfirmation({
  title,
  subject,
  body,
  confirmLabel,
  canConfirm,
  onConfirm,
  onCancel,
}: ConfirmationModel) {
  return (
    <Dialog label={title} onClose={onCancel}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="label">{subject}</Text>
      <Text isSecondary>{body}</Text>
      <View style={styles.buttons}>
        <Button
          label={strings.cancel}
          variant="secondary"
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant="danger"
          disabled={!canConfirm}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

export const Confirmation = createAdaptiveLayout({
  phone: PhoneConfirmation,
  watch: WatchConfirmation,
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
