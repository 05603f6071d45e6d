import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { useSession } from '../../../hooks/appContext';
import { useToast } from '../../../hooks/useToast';
import { useWrite } from '../../../hooks/useWrite';
import { getSpoolLabel } from '../../../i18n/recordLabels';
import { deleteSpool } from '../../../operations/spools';
import { useArchiveSpool } from '../hooks/useArchiveSpool';
import type { SpoolSheetProps } from './spoolSheetProps';

export function DeleteSheet({ details, onClose }: SpoolSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { history } = useSession();
  const { runWrite, confirmSave, isSaving } = useWrite('spool');
  const { spool } = details;
  const archive = useArchiveSpool(spool, onClose);

  function confirmDeletion(): void {
    runWrite({
      send: (repository) => deleteSpool(repository, spool),
      onSuccess(outcome) {
        onClose();
        if (outcome.kind === 'archivedOnly') {
          const detail = t('spoolDetail.delete.archivedOnlyDetail');
          return showToast({ kind: 'info', title: t('spoolDetail.delete.archivedOnly'), detail });
        }
        history.getState().removeEntries(({ change }) => change.spoolId === spool.id);
        navigation.goBack();
        confirmSave({ title: t('spoolDetail.delete.done') });
      },
    });
  }

  const consequence = t('spoolDetail.delete.message');
  return (
    <ConfirmSheet
      title={t('spoolDetail.delete.title', { id: spool.id })}
      subtitle={getSpoolLabel(details, t)}
      message={
        spool.archived ? consequence : `${consequence} ${t('spoolDetail.delete.archiveAdvice')}`
      }
      confirm={{
        label: t('common.delete'),
        variant: 'destructive',
        isBusy: isSaving,
        onPress: confirmDeletion,
      }}
      alternative={
        spool.archived ? undefined : { ...archive, label: t('spoolDetail.delete.archiveInstead') }
      }
      onClose={onClose}
    />
  );
}
