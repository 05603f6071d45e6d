import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { getPrinterLabel } from '../../../domain/printerTag';
import type { Spool } from '../../../domain/records';
import { useSession } from '../../../hooks/appContext';
import { useWrite } from '../../../hooks/useWrite';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { unloadSpoolFromPrinter } from '../../../operations/spools';
import { useArchiveSpool } from '../hooks/useArchiveSpool';

interface ManageCardProps {
  spool: Spool;
  onOpenSheet(name: 'printer' | 'duplicate' | 'delete'): void;
}

export function ManageCard({ spool, onOpenSheet }: ManageCardProps): ReactElement {
  const { t } = useTranslation();
  const { history } = useSession();
  const guardWrite = useWriteGuard();
  const { runWrite, confirmSave, isSaving } = useWrite('spool');
  const archive = useArchiveSpool(spool);
  const printerLabel = getPrinterLabel(spool.comment);

  function unloadSpool(printer: string): void {
    runWrite({
      send: (repository) => unloadSpoolFromPrinter(repository, spool),
      onSuccess({ unstoredFields }) {
        history.getState().addPrinterLabel(printer);
        confirmSave({ title: t('spoolDetail.printer.unloaded', { printer }) }, unstoredFields);
      },
    });
  }

  return (
    <RowGroup>
      {printerLabel === null ? (
        <ListRow
          icon="print-outline"
          label={t('spoolDetail.printer.load')}
          {...guardWrite(() => onOpenSheet('printer'))}
        />
      ) : (
        <ListRow
          icon="print-outline"
          label={t('spoolDetail.printer.unload', { printer: printerLabel })}
          trailing={null}
          isBusy={isSaving}
          {...guardWrite(() => unloadSpool(printerLabel))}
        />
      )}
      <ListRow
        icon="copy-outline"
        label={t('spoolDetail.duplicate.action')}
        {...guardWrite(() => onOpenSheet('duplicate'))}
      />
      <ListRow icon="archive-outline" trailing={null} {...archive} />
      <ListRow
        isDestructive
        icon="trash-outline"
        label={t('spoolDetail.delete.action')}
        trailing={null}
        {...guardWrite(() => onOpenSheet('delete'))}
      />
    </RowGroup>
  );
}
