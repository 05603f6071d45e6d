import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/layout/Card';
import { renderDetailRows } from '../../../components/layout/DetailRow';
import { getCommentText, getPrinterLabel } from '../../../domain/printerTag';
import type { SpoolDetails } from '../../../domain/records';
import { convertWeightToLength } from '../../../domain/spoolWeights';
import { useInventoryState } from '../../../hooks/appContext';
import { useExtraDetails } from '../../../hooks/useExtraDetails';
import { useFormatters } from '../../../hooks/useFormatters';

export function SpoolFieldsCard({
  details: { spool, filament },
}: {
  details: SpoolDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLength, formatPrice, formatRecency } = useFormatters();
  const currency = useInventoryState((state) => state.inventory.metadata.currency);
  const extraDetails = useExtraDetails('spool', spool.extra);
  const { lastUsedAt, firstUsedAt, price } = spool;
  const usedLengthMm = convertWeightToLength(spool.usedWeightG, filament);

  return (
    <RowGroup title={t('spoolDetail.spoolSection')}>
      {renderDetailRows([
        { label: t('spoolDetail.loadedIn'), value: getPrinterLabel(spool.comment) },
        {
          label: t('records.field.lastUsedAt'),
          value: lastUsedAt === null ? t('records.neverUsed') : formatRecency(lastUsedAt),
        },
        {
          label: t('records.field.firstUsedAt'),
          value: firstUsedAt === null ? null : formatDate(firstUsedAt),
        },
        { label: t('records.field.registeredAt'), value: formatDate(spool.registeredAt) },
        {
          label: t('spoolDetail.usedLength'),
          value: usedLengthMm ? formatLength(usedLengthMm) : null,
        },
        { label: t('records.field.lotNr'), value: spool.lotNr },
        {
          label: t('records.field.price'),
          value: price === null ? null : formatPrice(price, currency),
        },
        { label: t('records.field.comment'), value: getCommentText(spool.comment) },
        ...extraDetails,
      ])}
    </RowGroup>
  );
}
