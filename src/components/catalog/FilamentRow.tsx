import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilamentItem } from '../../domain/catalogLists';
import { useFormatters } from '../../hooks/useFormatters';
import { usePushScreen } from '../../hooks/usePushScreen';
import { getFilamentName, getVendorName, joinDetails } from '../../i18n/recordLabels';
import { ColorSwatch } from '../drawings/ColorSwatch';
import { StockRow } from './StockRow';

export const FilamentRow = memo(function FilamentRow({
  item: { filament, vendor, stock },
}: {
  item: FilamentItem;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const pushScreen = usePushScreen();
  const vendorName = getVendorName(vendor, t);
  const diameter = filament.diameterMm !== null && `${formatNumber(filament.diameterMm)}\u00A0mm`;

  return (
    <StockRow
      leading={<ColorSwatch color={filament.color} />}
      title={getFilamentName(filament, t)}
      badge={filament.material}
      subtitle={joinDetails(vendorName, diameter)}
      spokenDetails={[filament.material, vendorName, diameter]}
      stock={stock}
      onPress={() => pushScreen('FilamentDetail', { filamentId: filament.id })}
    />
  );
});
