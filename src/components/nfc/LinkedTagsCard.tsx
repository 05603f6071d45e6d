import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpoolDetails } from '../../domain/records';
import { listLinkedUids } from '../../domain/spoolTags';
import { useWrite } from '../../hooks/useWrite';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { getSpoolLabel } from '../../i18n/recordLabels';
import { unlinkSpoolTag } from '../../operations/tagLinks';
import { AppText } from '../controls/AppText';
import { ActionRow } from '../layout/ActionRow';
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
            <ActionRow
              key={uid}
              icon="radio-outline"
              action={{
                label: t('nfc.unlink.label', { uid }),
                text: t('nfc.unlink.action'),
                ...guardWrite(() => setSelectedUid(uid)),
              }}
            >
              <AppText preset="bodyStrong" selectable>
                {uid}
              </AppText>
            </ActionRow>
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
