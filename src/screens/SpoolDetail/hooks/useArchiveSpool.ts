import { useTranslation } from 'react-i18next';
import type { PressProps } from '../../../components/controls/Touchable';
import type { Spool } from '../../../domain/records';
import { useWrite } from '../../../hooks/useWrite';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { setSpoolArchived } from '../../../operations/spools';

/** Returns the props of a control that archives `spool`, or unarchives an archived one. */
export function useArchiveSpool(spool: Spool, onSaved?: () => void): PressProps {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { runWrite, confirmSave, isSaving } = useWrite('spool');

  function toggleArchived(): void {
    runWrite({
      send: (repository) => setSpoolArchived(repository, spool, !spool.archived),
      onSuccess({ unstoredFields }) {
        onSaved?.();
        confirmSave(
          { title: t(spool.archived ? 'spoolDetail.archive.undone' : 'spoolDetail.archive.done') },
          unstoredFields,
        );
      },
    });
  }

  return {
    label: t(spool.archived ? 'spoolDetail.archive.undoAction' : 'spoolDetail.archive.action'),
    isBusy: isSaving,
    ...guardWrite(toggleArchived),
  };
}
