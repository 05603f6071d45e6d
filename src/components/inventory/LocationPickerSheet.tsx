import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listLocationNames } from '../../domain/inventory';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useInventoryState } from '../../hooks/appContext';
import { NamePickerSheet, type NamePickerSheetProps } from '../overlays/NamePickerSheet';

type LocationPickerSheetProps = Pick<
  NamePickerSheetProps,
  'title' | 'subtitle' | 'selectedName' | 'isBusy' | 'onSelect' | 'onClose'
>;

export function LocationPickerSheet(props: LocationPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventoryState((state) => state.inventory);
  const names = useMemo(() => listLocationNames(inventory), [inventory]);
  return (
    <NamePickerSheet
      {...props}
      fieldLabel={t('records.findLocation')}
      icon="location-outline"
      names={names}
      noneLabel={t('records.noLocation')}
      validateName={(name) =>
        name.length > MAX_NAME_LENGTH ? t('errors.tooLong', { limit: MAX_NAME_LENGTH }) : null
      }
    />
  );
}
