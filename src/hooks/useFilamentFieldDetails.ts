import { useTranslation } from 'react-i18next';
import type { Detail } from '../components/layout/DetailRow';
import type { Filament } from '../domain/records';
import { joinDetails } from '../i18n/recordLabels';
import { useInventoryState } from './appContext';
import { useExtraDetails } from './useExtraDetails';
import { useFormatters } from './useFormatters';

/** The fields of a filament that its heading and its print settings do not show. */
export function useFilamentFieldDetails(filament: Filament): Detail[] {
  const { t } = useTranslation();
  const { formatGrams, formatPrice } = useFormatters();
  const currency = useInventoryState((state) => state.inventory.metadata.currency);
  const extraDetails = useExtraDetails('filament', filament.extra);
  const { color, netWeightG, spoolWeightG, price } = filament;
  const hexList = color.hexes.map((hex) => `#${hex}`).join(', ');

  return [
    {
      label: t('records.field.color'),
      value:
        joinDetails(hexList, color.direction && t(`records.direction.${color.direction}`)) || null,
    },
    {
      label: t('records.field.netWeightG'),
      value: netWeightG === null ? null : formatGrams(netWeightG),
    },
    {
      label: t('records.field.spoolWeightG'),
      value: spoolWeightG === null ? null : formatGrams(spoolWeightG),
    },
    {
      label: t('records.field.price'),
      value: price === null ? null : formatPrice(price, currency),
    },
    { label: t('records.field.articleNumber'), value: filament.articleNumber },
    { label: t('records.field.externalId'), value: filament.externalId },
    { label: t('records.field.comment'), value: filament.comment },
    ...extraDetails,
  ];
}
