import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationNameSheet, useNameDraft } from '../../../components/catalog/LocationNameSheet';
import { MoveSpoolsSheet } from '../../../components/catalog/MoveSpoolsSheet';
import { useWrite } from '../../../hooks/useWrite';
import { addLocation, type AddLocationOutcome } from '../../../operations/locations';

/** Asks for the name, and then for spools if the server cannot store an empty location. */
export function AddLocationSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { isSaving, runWrite, confirmSave } = useWrite('spool');
  const draft = useNameDraft('');
  const [unstoredName, setUnstoredName] = useState<string | null>(null);

  function handleOutcome(outcome: AddLocationOutcome): void {
    switch (outcome.kind) {
      case 'invalidName':
        return draft.setRejection(outcome.reason);
      case 'exists':
        return draft.setRejection('exists');
      case 'spoolsRequired':
        return setUnstoredName(outcome.name);
      case 'added':
        onClose();
        return confirmSave({ title: t('catalog.location.added'), detail: outcome.name });
    }
  }

  if (unstoredName !== null) {
    const notice = t('catalog.location.spoolsRequired');
    return <MoveSpoolsSheet location={unstoredName} notice={notice} onClose={onClose} />;
  }
  return (
    <LocationNameSheet
      title={t('catalog.location.addTitle')}
      draft={draft}
      isBusy={isSaving}
      onSubmit={(name) =>
        runWrite({ send: (repository) => addLocation(repository, name), onSuccess: handleOutcome })
      }
      onClose={onClose}
    />
  );
}
