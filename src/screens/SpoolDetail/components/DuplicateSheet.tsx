import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/layout/Notice';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import type { SpoolFields } from '../../../domain/recordFields';
import { useWrite } from '../../../hooks/useWrite';
import { getSpoolLabel } from '../../../i18n/recordLabels';
import type { PendingCreate } from '../../../operations/createRecords';
import { duplicateSpool } from '../../../operations/spools';
import type { SpoolSheetProps } from './spoolSheetProps';

export function DuplicateSheet({ details, onClose }: SpoolSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runWrite, confirmSave, isSaving } = useWrite('spool');
  const [pendingAttempt, setPendingAttempt] = useState<PendingCreate<SpoolFields> | null>(null);

  function addSpool(): void {
    runWrite({
      send: (repository) => duplicateSpool(repository, details, pendingAttempt),
      onSuccess(outcome) {
        if (outcome.kind === 'unconfirmed') return setPendingAttempt(outcome.pendingAttempt);
        const { id } = outcome.record;
        // Not `useOpenSpool`, which needs this screen to have focus: the toast can outlive it.
        const onPress = (): void =>
          navigation.dispatch(StackActions.push('SpoolDetail', { spoolId: id }));
        const action = { label: t('spoolDetail.duplicate.open'), onPress };
        onClose();
        confirmSave(
          { title: t('spoolDetail.duplicate.done', { id }), action },
          outcome.unstoredFields,
        );
      },
    });
  }

  return (
    <ConfirmSheet
      title={t('spoolDetail.duplicate.action')}
      subtitle={getSpoolLabel(details, t)}
      message={t('spoolDetail.duplicate.message')}
      confirm={{ label: t('common.addSpool'), icon: 'add', isBusy: isSaving, onPress: addSpool }}
      onClose={onClose}
    >
      {pendingAttempt && (
        <Notice
          tone="warning"
          title={t('spoolDetail.duplicate.unconfirmed')}
          detail={t('spoolDetail.duplicate.unconfirmedDetail')}
        />
      )}
    </ConfirmSheet>
  );
}
