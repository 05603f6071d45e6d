import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRecordSheet, type Refusal } from '../../../components/catalog/DeleteRecordSheet';
import type { InventoryRepository } from '../../../domain/inventoryRepository';
import type { Vendor } from '../../../domain/records';
import { getVendorName } from '../../../i18n/recordLabels';
import { deleteVendor } from '../../../operations/vendors';

interface DeleteVendorSheetProps {
  vendor: Vendor;
  onShowFilaments(): void;
  onClose(): void;
}

export function DeleteVendorSheet({
  vendor,
  onShowFilaments,
  onClose,
}: DeleteVendorSheetProps): ReactElement {
  const { t } = useTranslation();

  async function sendDelete(repository: InventoryRepository): Promise<Refusal | null> {
    const outcome = await deleteVendor(repository, vendor);
    if (outcome.kind === 'deleted') return null;
    const count = outcome.filaments.length;
    return {
      message: t('catalog.vendor.inUse', { count }),
      showLabel: t('catalog.vendor.showFilaments', { count }),
      serverMessage: null,
    };
  }

  return (
    <DeleteRecordSheet
      kind="vendor"
      name={getVendorName(vendor, t)}
      sendDelete={sendDelete}
      onShowReferences={onShowFilaments}
      onClose={onClose}
    />
  );
}
