import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationPickerSheet } from '../../../components/inventory/LocationPickerSheet';
import { useWrite } from '../../../hooks/useWrite';
import { getSpoolLabel } from '../../../i18n/recordLabels';
import { moveSpool } from '../../../operations/spools';
import type { SpoolSheetProps } from './spoolSheetProps';

export function MoveSheet({ details, onClose }: SpoolSheetProps): ReactElement {
  const { t } = useTranslation();
  const { runWrite, confirmSave, isSaving } = useWrite('spool');

  function saveLocation(location: string | null): void {
    runWrite({
      send: (repository) => moveSpool(repository, details.spool, location),
      onSuccess({ unstoredFields }) {
        onClose();
        const title =
          location === null
            ? t('spoolDetail.move.cleared')
            : t('spoolDetail.move.done', { location });
        confirmSave({ title }, unstoredFields);
      },
    });
  }

  return (
    <LocationPickerSheet
      title={t('spoolDetail.move.title')}
      subtitle={getSpoolLabel(details, t)}
      selectedName={details.spool.location}
      isBusy={isSaving}
      onSelect={saveLocation}
      onClose={onClose}
    />
  );
}
