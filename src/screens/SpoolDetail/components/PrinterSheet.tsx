import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NamePickerSheet } from '../../../components/overlays/NamePickerSheet';
import { getPrinterLabel, validatePrinterLabel } from '../../../domain/printerTag';
import { sortByName } from '../../../domain/searchText';
import { useInventoryState, useSession } from '../../../hooks/appContext';
import { useToast } from '../../../hooks/useToast';
import { useWrite } from '../../../hooks/useWrite';
import { getSpoolLabel } from '../../../i18n/recordLabels';
import { loadSpoolIntoPrinter } from '../../../operations/spools';
import type { SpoolSheetProps } from './spoolSheetProps';

export function PrinterSheet({ details, onClose }: SpoolSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runWrite, confirmSave, isSaving } = useWrite('spool');
  const { printerLabels, addPrinterLabel } = useStore(useSession().history);
  const spools = useInventoryState((state) => state.inventory.spools);
  const { spool } = details;

  const knownLabels = useMemo(() => {
    const currentLabels = [...spools.values()].flatMap(
      (entry) => getPrinterLabel(entry.spool.comment) ?? [],
    );
    return sortByName(new Set([...printerLabels, ...currentLabels]), (label) => label);
  }, [spools, printerLabels]);

  function loadSpool(printer: string | null): void {
    if (printer === null) return;
    runWrite({
      send: (repository) => loadSpoolIntoPrinter(repository, spool, printer),
      onSuccess(outcome) {
        if (outcome.kind === 'invalidLabel') {
          return showToast({
            kind: 'error',
            title: t(`spoolDetail.printer.invalid.${outcome.reason}`),
          });
        }
        addPrinterLabel(printer);
        onClose();
        confirmSave(
          { title: t('spoolDetail.printer.loaded', { printer }) },
          outcome.unstoredFields,
        );
      },
    });
  }

  return (
    <NamePickerSheet
      title={t('spoolDetail.printer.load')}
      subtitle={getSpoolLabel(details, t)}
      fieldLabel={t('spoolDetail.printer.field')}
      icon="print-outline"
      names={knownLabels}
      selectedName={null}
      validateName={(label) => {
        const reason = validatePrinterLabel(label, spool.comment);
        return reason && t(`spoolDetail.printer.invalid.${reason}`);
      }}
      isBusy={isSaving}
      onSelect={loadSpool}
      onClose={onClose}
    />
  );
}
