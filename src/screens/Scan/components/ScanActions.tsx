import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Button } from '../../../components/controls/Button';
import { useNfcAvailability } from '../../../hooks/useNfcAvailability';
import { spacing } from '../../../theme/metrics';

interface ScanActionsProps {
  /** False while the camera's own button is the primary action. */
  isPrimary: boolean;
  isReadingTag: boolean;
  onReadTag(): void;
  onEnterId(): void;
}

export function ScanActions({
  isPrimary,
  isReadingTag,
  onReadTag,
  onEnterId,
}: ScanActionsProps): ReactElement {
  const { t } = useTranslation();
  const hasNfc = useNfcAvailability() !== 'unsupported';
  return (
    <View style={styles.actions}>
      {hasNfc ? (
        <Button
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="radio-outline"
          label={t('scan.readNfc')}
          isBusy={isReadingTag}
          onPress={onReadTag}
          style={styles.button}
        />
      ) : (
        <AppText preset="caption" color="textSecondary" style={styles.note}>
          {t('nfc.error.unsupported.title')}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="keypad-outline"
        label={t('scan.enterId')}
        onPress={onEnterId}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
  note: { width: '100%', textAlign: 'center' },
});
