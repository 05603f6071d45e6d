import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/layout/Card';
import { renderDetailRows } from '../../../components/layout/DetailRow';
import type { Vendor } from '../../../domain/records';
import { useExtraDetails } from '../../../hooks/useExtraDetails';
import { useFormatters } from '../../../hooks/useFormatters';

export function VendorFieldsCard({ vendor }: { vendor: Vendor }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatGrams } = useFormatters();
  const extraDetails = useExtraDetails('vendor', vendor.extra);
  const { emptySpoolWeightG } = vendor;

  return (
    <RowGroup title={t('catalog.details')}>
      {renderDetailRows([
        {
          label: t('records.field.emptySpoolWeightG'),
          value: emptySpoolWeightG === null ? null : formatGrams(emptySpoolWeightG),
        },
        { label: t('records.field.externalId'), value: vendor.externalId },
        ...extraDetails,
        { label: t('records.field.comment'), value: vendor.comment },
        { label: t('records.field.registeredAt'), value: formatDate(vendor.registeredAt) },
      ])}
    </RowGroup>
  );
}
