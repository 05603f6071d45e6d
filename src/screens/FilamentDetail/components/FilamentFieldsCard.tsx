import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { renderDetailRows } from '../../../components/layout/DetailRow';
import type { FilamentDetails } from '../../../domain/records';
import { useFilamentFieldDetails } from '../../../hooks/useFilamentFieldDetails';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { getVendorName } from '../../../i18n/recordLabels';

/** The fields that the print settings do not show, and the link to the manufacturer. */
export function FilamentFieldsCard({ filament, vendor }: FilamentDetails): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const pushScreen = usePushScreen();
  const fieldDetails = useFilamentFieldDetails(filament);

  return (
    <RowGroup title={t('catalog.details')}>
      {vendor && (
        <ListRow
          icon="business-outline"
          label={getVendorName(vendor, t)}
          detail={t('records.field.vendorId')}
          onPress={() => pushScreen('VendorDetail', { vendorId: vendor.id })}
        />
      )}
      {renderDetailRows([
        { label: t('records.field.material'), value: filament.material },
        ...fieldDetails,
        { label: t('records.field.registeredAt'), value: formatDate(filament.registeredAt) },
      ])}
    </RowGroup>
  );
}
