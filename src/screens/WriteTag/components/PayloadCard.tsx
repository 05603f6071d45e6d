import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Card } from '../../../components/layout/Card';
import type { OpenSpoolMessage } from '../../../domain/openSpoolDraft';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeContext';

/** The largest NDEF message of an NTAG215. No payload fits the smaller NTAG213. */
const NTAG215_CAPACITY_BYTES = 492;

export function PayloadCard({ message }: { message: OpenSpoolMessage | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('nfc.write.payload')}>
      {message ? (
        <>
          <AppText preset="bodyStrong">
            {t(
              message.messageSize <= NTAG215_CAPACITY_BYTES
                ? 'nfc.write.size'
                : 'nfc.write.largeSize',
              { size: message.messageSize },
            )}
          </AppText>
          <View style={styles.codeBlock}>
            <AppText preset="caption" color="textSecondary" selectable style={styles.code}>
              {JSON.stringify(JSON.parse(message.json), null, 2)}
            </AppText>
          </View>
        </>
      ) : (
        <AppText color="textMuted">{t('nfc.write.incompletePayload')}</AppText>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  codeBlock: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 18 },
}));
