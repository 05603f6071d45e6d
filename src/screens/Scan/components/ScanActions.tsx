import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Button } from '../../../components/controls/Button';
import { useNfcAvailability } from '../../../hooks/useNfcAvailability';
import { spacing } from '../../../theme/metrics';

/** In points at the default font size. With less room the buttons go under each other. */
const MIN_BUTTON_WIDTH = 136;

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
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const buttonStyle = [styles.button, { flexBasis }];
  return (
    <View style={styles.actions}>
      {hasNfc ? (
        <Button
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="radio-outline"
          label={t('scan.readNfc')}
          isBusy={isReadingTag}
          onPress={onReadTag}
          style={buttonStyle}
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
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
  note: { width: '100%', textAlign: 'center' },
});
