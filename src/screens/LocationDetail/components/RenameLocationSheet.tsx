import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationNameSheet, useNameDraft } from '../../../components/catalog/LocationNameSheet';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { isOutcomeUnknown } from '../../../domain/inventoryError';
import { useInventoryState } from '../../../hooks/appContext';
import { useToast } from '../../../hooks/useToast';
import { useWrite } from '../../../hooks/useWrite';
import { renameLocation, type RenameLocationOutcome } from '../../../operations/locations';

interface RenameLocationSheetProps {
  name: string;
  onRenamed(newName: string): void;
  onClose(): void;
}

/** Asks for the new name, and for a confirmation if a location has that name already. */
export function RenameLocationSheet({
  name,
  onRenamed,
  onClose,
}: RenameLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const sync = useInventoryState((state) => state.sync);
  const { isSaving, runWrite, confirmSave } = useWrite('spool');
  const draft = useNameDraft(name);
  const [mergeTarget, setMergeTarget] = useState<string | null>(null);
  const [isResend, setIsResend] = useState(false);

  function finishRename(newName: string, isOldNameListed: boolean): void {
    onRenamed(newName);
    onClose();
    if (isOldNameListed) {
      const detail = t('catalog.location.keptDetail', { name });
      return showToast({ kind: 'error', title: t('catalog.location.movedButKept'), detail });
    }
    const title = t(mergeTarget === null ? 'catalog.location.renamed' : 'catalog.location.merged');
    confirmSave({ title, detail: newName });
  }

  function handleOutcome(outcome: RenameLocationOutcome): void {
    switch (outcome.kind) {
      case 'invalidName':
        return draft.setRejection(outcome.reason);
      case 'unchanged':
        return onClose();
      case 'notFound':
        void sync();
        onClose();
        return showToast({ kind: 'error', title: t('catalog.location.notRenamed') });
      case 'mergeRequired':
        return setMergeTarget(outcome.name);
      case 'renamed':
        return finishRename(outcome.name, outcome.isOldNameListed);
    }
  }

  function sendRename(newName: string, options?: { allowsMerge: boolean }): void {
    runWrite({
      send: (repository) => renameLocation(repository, name, newName, { ...options, isResend }),
      onSuccess: handleOutcome,
      onError: (error) => setIsResend(isResend || isOutcomeUnknown(error)),
    });
  }

  if (mergeTarget !== null) {
    return (
      <ConfirmSheet
        title={t('catalog.location.mergeTitle')}
        message={t('catalog.location.mergeMessage', { name, target: mergeTarget })}
        confirm={{
          label: t('catalog.location.merge'),
          isBusy: isSaving,
          onPress: () => sendRename(mergeTarget, { allowsMerge: true }),
        }}
        onClose={() => setMergeTarget(null)}
      />
    );
  }
  return (
    <LocationNameSheet
      title={t('catalog.location.renameTitle')}
      subtitle={name}
      draft={draft}
      isBusy={isSaving}
      onSubmit={sendRename}
      onClose={onClose}
    />
  );
}
