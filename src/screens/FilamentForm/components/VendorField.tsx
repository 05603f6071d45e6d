import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/controls/ListRow';
import { PickerField } from '../../../components/forms/PickerField';
import { RecordPickerSheet } from '../../../components/forms/RecordPickerSheet';
import type { Vendor } from '../../../domain/records';
import { foldText, sortByName } from '../../../domain/searchText';
import { useInventoryState } from '../../../hooks/appContext';
import { useCreatedRecord } from '../../../hooks/useCreatedRecord';
import { useFormField } from '../../../hooks/useFormField';
import { getVendorName } from '../../../i18n/recordLabels';

interface VendorFieldProps {
  createdVendorId?: number;
  onSelect?(vendor: Vendor | undefined): void;
}

export function VendorField({ createdVendorId, onSelect }: VendorFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vendors = useInventoryState((state) => state.inventory.vendors);
  const sortedVendors = useMemo(() => sortByName(vendors.values(), ({ name }) => name), [vendors]);
  const {
    value: vendorId,
    error,
    onChange,
    containerRef,
  } = useFormField<number | null>('vendorId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectVendor(id: number | null): void {
    setIsPickerOpen(false);
    onChange(id);
    onSelect?.(id === null ? undefined : vendors.get(id));
  }
  useCreatedRecord(createdVendorId, selectVendor);

  return (
    <>
      <PickerField
        ref={containerRef}
        label={t('records.field.vendorId')}
        text={vendorId === null ? null : getVendorName(vendors.get(vendorId), t)}
        placeholder={t('records.noVendor')}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RecordPickerSheet
          title={t('records.field.vendorId')}
          searchLabel={t('catalog.vendor.search')}
          searchPlaceholder={t('records.field.name')}
          kind="vendor"
          createLabel={t('forms.vendor.addTitle')}
          searchItems={(query) =>
            sortedVendors.filter(({ name }) => foldText(name).includes(foldText(query)))
          }
          getId={({ id }) => id}
          renderRow={(vendor) => (
            <ChoiceRow
              icon="business-outline"
              label={getVendorName(vendor, t)}
              isChecked={vendor.id === vendorId}
              onPress={() => selectVendor(vendor.id)}
            />
          )}
          noneRow={
            <ChoiceRow
              icon="remove-circle-outline"
              label={t('records.noVendor')}
              isChecked={vendorId === null}
              onPress={() => selectVendor(null)}
            />
          }
          onCreate={(name) => navigation.navigate('VendorForm', { name, isNested: true })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
