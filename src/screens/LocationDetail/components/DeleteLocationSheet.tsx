import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationPickerSheet } from '../../../components/inventory/LocationPickerSheet';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import type { Spool } from '../../../domain/records';
import { useInventoryState } from '../../../hooks/appContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useToast } from '../../../hooks/useToast';
import { useWrite } from '../../../hooks/useWrite';
import { describeIncompleteMove } from '../../../i18n/describeIncompleteMove';
import { deleteLocation } from '../../../operations/locations';
import {
  moveAndDeleteLocation,
  type MoveAndDeleteOutcome,
} from '../../../operations/moveAndDeleteLocation';

interface DeleteLocationSheetProps {
  name: string;
  onDeleted(): void;
  onClose(): void;
}

/** Asks before deleting. For a location in use it offers to move the spools and delete it then. */
export function DeleteLocationSheet({
  name,
  onDeleted,
  onClose,
}: DeleteLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const sync = useInventoryState((state) => state.sync);
  const { isSaving, runWrite, confirmSave } = useWrite('spool');
  const [spools, setSpools] = useState<Spool[]>([]);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);

  const count = spools.length;
  const archivedCount = spools.filter((spool) => spool.archived).length;
  const inUseMessage = [
    t('catalog.location.inUse', { count }),
    archivedCount > 0 && t('catalog.includesArchived', { count: archivedCount }),
    t('catalog.location.inUseAdvice', { count }),
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(count > 0 ? inUseMessage : null);

  function handleOutcome(outcome: MoveAndDeleteOutcome): void {
    switch (outcome.kind) {
      case 'inUse':
        setIsChoosingTarget(false);
        return setSpools(outcome.spools);
      case 'incomplete':
        return showToast({ kind: 'error', ...describeIncompleteMove(outcome, t) });
      case 'notFound':
        void sync();
        onClose();
        return showToast({ kind: 'error', title: t('catalog.location.missing') });
      case 'keptByServer':
        onClose();
        return showToast({
          kind: 'error',
          title: t(isChoosingTarget ? 'catalog.location.movedButKept' : 'catalog.location.kept'),
          detail: t('catalog.location.keptDetail', { name }),
        });
      case 'deleted':
        onDeleted();
        return confirmSave({
          title: t(
            isChoosingTarget ? 'catalog.location.movedAndDeleted' : 'catalog.location.deleted',
          ),
          detail: name,
        });
    }
  }

  function moveSpoolsTo(target: string | null): void {
    if (target === name) return onClose();
    runWrite({
      send: (repository) => moveAndDeleteLocation(repository, name, target),
      onSuccess: handleOutcome,
    });
  }

  if (isChoosingTarget) {
    return (
      <LocationPickerSheet
        title={t('catalog.location.targetTitle', { count })}
        subtitle={t('catalog.location.targetSubtitle', { name })}
        selectedName={name}
        isBusy={isSaving}
        onSelect={moveSpoolsTo}
        onClose={onClose}
      />
    );
  }
  if (count > 0) {
    return (
      <ConfirmSheet
        title={t('catalog.inUseTitle', { name })}
        message={inUseMessage}
        confirm={{
          label: t('catalog.move.submit', { count }),
          onPress: () => setIsChoosingTarget(true),
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('catalog.deleteTitle', { name })}
      message={t('catalog.location.deleteMessage')}
      confirm={{
        variant: 'destructive',
        label: t('catalog.location.delete'),
        isBusy: isSaving,
        onPress: () =>
          runWrite({
            send: (repository) => deleteLocation(repository, name),
            onSuccess: handleOutcome,
          }),
      }}
      onClose={onClose}
    />
  );
}
