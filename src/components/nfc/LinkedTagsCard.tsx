import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpoolDetails } from '../../domain/records';
import { listLinkedUids } from '../../domain/spoolTags';
import { useWrite } from '../../hooks/useWrite';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { getSpoolLabel } from '../../i18n/recordLabels';
import { unlinkSpoolTag } from '../../operations/tagLinks';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { TextButton } from '../controls/TextButton';
import { RowGroup } from '../layout/Card';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

/** The spool's linked tags, each with Unlink. Renders nothing without tags. */
export function LinkedTagsCard({ details }: { details: SpoolDetails }): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { isSaving, runWrite, confirmSave } = useWrite('spool');
  const [selectedUid, setSelectedUid] = useState<string | null>(null);
  const uids = listLinkedUids(details.spool);

  function unlinkTag(uid: string): void {
    runWrite({
      send: (repository) => unlinkSpoolTag(repository, details.spool, uid),
      onSuccess() {
        setSelectedUid(null);
        confirmSave({ title: t('nfc.unlink.success') });
      },
    });
  }

  return (
    <>
      {uids.length > 0 && (
        <RowGroup title={t('nfc.linkedTags')}>
          {uids.map((uid) => (
            <View key={uid} style={styles.row}>
              <Icon name="radio-outline" color="textMuted" />
              <AppText preset="bodyStrong" selectable style={styles.uid}>
                {uid}
              </AppText>
              <TextButton
                label={t('nfc.unlink.label', { uid })}
                text={t('nfc.unlink.action')}
                {...guardWrite(() => setSelectedUid(uid))}
              />
            </View>
          ))}
        </RowGroup>
      )}
      {selectedUid !== null && (
        <ConfirmSheet
          title={t('nfc.unlink.title')}
          subtitle={getSpoolLabel(details, t)}
          message={t('nfc.unlink.message', { uid: selectedUid })}
          confirm={{
            label: t('nfc.unlink.action'),
            variant: 'destructive',
            isBusy: isSaving,
            onPress: () => unlinkTag(selectedUid),
          }}
          onClose={() => setSelectedUid(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  uid: { flex: 1 },
});
