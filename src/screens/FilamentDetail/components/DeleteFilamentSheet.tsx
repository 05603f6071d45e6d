import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRecordSheet, type Refusal } from '../../../components/catalog/DeleteRecordSheet';
import type { InventoryRepository } from '../../../domain/inventoryRepository';
import type { Filament } from '../../../domain/records';
import { getFilamentName } from '../../../i18n/recordLabels';
import { deleteFilament } from '../../../operations/filaments';

interface DeleteFilamentSheetProps {
  filament: Filament;
  onShowSpools(): void;
  onClose(): void;
}

export function DeleteFilamentSheet({
  filament,
  onShowSpools,
  onClose,
}: DeleteFilamentSheetProps): ReactElement {
  const { t } = useTranslation();

  async function sendDelete(repository: InventoryRepository): Promise<Refusal | null> {
    const outcome = await deleteFilament(repository, filament);
    if (outcome.kind === 'deleted') return null;
    const { spoolCount: count, archivedSpoolCount, serverMessage } = outcome;
    const sentences = [
      t('catalog.filament.inUse', { count }),
      archivedSpoolCount > 0 && t('catalog.includesArchived', { count: archivedSpoolCount }),
      t('catalog.filament.inUseAdvice', { count }),
    ];
    return {
      message: sentences.filter(Boolean).join(' '),
      showLabel: t('spoolList.showResults', { count }),
      serverMessage,
    };
  }

  return (
    <DeleteRecordSheet
      kind="filament"
      name={getFilamentName(filament, t)}
      sendDelete={sendDelete}
      onShowReferences={onShowSpools}
      onClose={onClose}
    />
  );
}
