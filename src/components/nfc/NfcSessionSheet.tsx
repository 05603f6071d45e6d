import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { NfcSession } from '../../hooks/useNfcSession';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { BottomSheet } from '../overlays/BottomSheet';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

function TagPrompt({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View style={styles.prompt}>
      <View style={[styles.circle, styles.outerRing]}>
        <View style={[styles.circle, styles.innerRing]}>
          <View style={[styles.circle, styles.disc]}>
            <Icon name="radio-outline" size={40} color="onAccent" />
          </View>
        </View>
      </View>
      <AppText preset="bodyLarge" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** The prompt of a phone without a system sheet, or the way to the settings while NFC is off. */
export function NfcSessionSheet({ session }: { session: NfcSession }): ReactElement | null {
  const { t } = useTranslation();
  const { nfc } = useDependencies();
  const { status, cancelSession } = session;

  if (status === 'disabled') {
    return (
      <ConfirmSheet
        title={t('nfc.disabled.title')}
        message={t('nfc.disabled.message')}
        confirm={{
          label: t('nfc.disabled.openSettings'),
          onPress() {
            cancelSession();
            void nfc.openSettings();
          },
        }}
        onClose={cancelSession}
      />
    );
  }
  if (status === 'idle' || nfc.hasSystemSheet) return null;
  return (
    <BottomSheet
      title={t(`nfc.session.${status}.title`)}
      onClose={cancelSession}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancelSession} />}
    >
      <TagPrompt text={t(`nfc.session.${status}.prompt`)} />
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  prompt: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outerRing: { padding: spacing.lg, borderWidth: 2, borderColor: colors.accentSoft },
  innerRing: { padding: spacing.lg, backgroundColor: colors.accentSoft },
  disc: { width: 84, height: 84, backgroundColor: colors.accent },
  text: { textAlign: 'center' },
}));
