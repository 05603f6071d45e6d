import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorStrip } from '../../../components/catalog/ColorStrip';
import { FilamentRow } from '../../../components/catalog/FilamentRow';
import { StockRow } from '../../../components/catalog/StockRow';
import { type IconName } from '../../../components/controls/Icon';
import { IconCircle } from '../../../components/controls/IconCircle';
import type { CatalogItem, LocationItem, VendorItem } from '../../../domain/catalogLists';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { getVendorName } from '../../../i18n/recordLabels';
import { useLayoutMode } from '../../../theme/useLayoutMode';

interface GroupRowProps {
  item: VendorItem | LocationItem;
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

function GroupRow({ item: { colors, stock }, icon, ...row }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayoutMode();
  return (
    <StockRow
      {...row}
      leading={<IconCircle name={icon} size={40} color="textSecondary" />}
      footnote={<ColorStrip colors={colors} size={16} maxCount={isNarrow ? 4 : 7} />}
      spokenDetails={[
        row.subtitle,
        colors.length > 0 && t('catalog.colorCount', { count: colors.length }),
      ]}
      stock={stock}
    />
  );
}

export const CatalogRow = memo(function CatalogRow({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();

  switch (item.kind) {
    case 'filament':
      return <FilamentRow item={item} />;
    case 'vendor':
      return (
        <GroupRow
          item={item}
          icon="business-outline"
          title={getVendorName(item.vendor, t)}
          subtitle={t('common.filamentCount', { count: item.filamentCount })}
          onPress={() => pushScreen('VendorDetail', { vendorId: item.vendor.id })}
        />
      );
    case 'location':
      return (
        <GroupRow
          item={item}
          icon="location-outline"
          title={item.name}
          subtitle={
            item.materialKeys.join(', ') ||
            t(item.stock.spoolCount > 0 ? 'records.noMaterial' : 'records.status.empty')
          }
          onPress={() => pushScreen('LocationDetail', { name: item.name })}
        />
      );
  }
});

export function getItemKey(item: CatalogItem): string | number {
  if (item.kind === 'location') return item.name;
  return item.kind === 'filament' ? item.filament.id : item.vendor.id;
}
