import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilamentRow } from '../../components/catalog/FilamentRow';
import { GroupSummaryCard } from '../../components/catalog/GroupSummaryCard';
import { MissingRecord } from '../../components/catalog/MissingRecord';
import { RecordOverview, type OverviewHandle } from '../../components/catalog/RecordOverview';
import { ActionTiles } from '../../components/controls/ActionTiles';
import { RecordHeading } from '../../components/inventory/RecordHeading';
import { StackHeader } from '../../components/layout/StackHeader';
import type { Vendor } from '../../domain/records';
import { useInventoryState } from '../../hooks/appContext';
import { useOpenSpoolList } from '../../hooks/useOpenSpoolList';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { getVendorName } from '../../i18n/recordLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteVendorSheet } from './components/DeleteVendorSheet';
import { VendorFieldsCard } from './components/VendorFieldsCard';
import { useVendorStock } from './hooks/useVendorStock';

export function VendorDetailScreen({
  route,
  navigation,
}: StackScreenProps<'VendorDetail'>): ReactElement {
  const { vendorId } = route.params;
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const openSpoolList = useOpenSpoolList();
  const overviewRef = useRef<OverviewHandle>(null);
  const storedVendor = useInventoryState((state) => state.inventory.vendors.get(vendorId));
  const isComplete = useInventoryState((state) => state.syncedAt !== null);
  const { activeSpools, filamentItems } = useVendorStock(vendorId);
  // Keeps the vendor on screen between its removal from the store and leaving the screen.
  const [vendorToDelete, setVendorToDelete] = useState<Vendor | null>(null);

  const vendor = vendorToDelete ?? storedVendor;
  if (!vendor) return <MissingRecord kind="vendor" />;

  return (
    <>
      <StackHeader
        title={t('catalog.vendor.title')}
        action={{
          label: t('common.edit'),
          ...guardWrite(() => navigation.navigate('VendorForm', { vendorId })),
        }}
      />
      <RecordOverview
        ref={overviewRef}
        listTitle={t('catalog.filament.plural')}
        items={filamentItems}
        getKey={(item) => item.filament.id}
        renderRow={(item) => <FilamentRow item={item} />}
        emptyMessage={t('catalog.vendor.noFilaments')}
      >
        <RecordHeading
          title={getVendorName(vendor, t)}
          subtitle={
            isComplete
              ? t('common.filamentCount', { count: filamentItems.length })
              : t('sync.notSynced')
          }
        />
        <GroupSummaryCard activeSpools={activeSpools} />
        <ActionTiles
          tiles={[
            {
              icon: 'add-circle-outline',
              label: t('catalog.addFilamentTile'),
              ...guardWrite(() => navigation.navigate('FilamentForm', { vendorId })),
            },
            {
              icon: 'disc-outline',
              label: t('catalog.vendor.showSpools'),
              onPress: () => openSpoolList({ vendorIds: [vendorId] }),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              ...guardWrite(() => setVendorToDelete(vendor)),
            },
          ]}
        />
        <VendorFieldsCard vendor={vendor} />
      </RecordOverview>
      {vendorToDelete && (
        <DeleteVendorSheet
          vendor={vendor}
          onShowFilaments={() => overviewRef.current?.scrollToList()}
          onClose={() => setVendorToDelete(null)}
        />
      )}
    </>
  );
}
