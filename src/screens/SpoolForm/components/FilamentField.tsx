import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/controls/Icon';
import { ColorSwatch } from '../../../components/drawings/ColorSwatch';
import { PickerField } from '../../../components/forms/PickerField';
import { RecordPickerSheet } from '../../../components/forms/RecordPickerSheet';
import { RecordRow } from '../../../components/inventory/RecordRow';
import type { FilamentEntry } from '../../../domain/entries';
import { searchFilaments } from '../../../domain/entrySearch';
import type { FilamentDetails } from '../../../domain/records';
import { sortByName } from '../../../domain/searchText';
import { useInventoryState } from '../../../hooks/appContext';
import { useCreatedRecord } from '../../../hooks/useCreatedRecord';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormField } from '../../../hooks/useFormField';
import { getFilamentName, getVendorName, joinDetails } from '../../../i18n/recordLabels';

interface FilamentFieldProps {
  createdFilamentId?: number;
  onSelect?(details: FilamentDetails | null): void;
}

export function FilamentField({ createdFilamentId, onSelect }: FilamentFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatGrams } = useFormatters();
  const filaments = useInventoryState((state) => state.inventory.filaments);
  const sortedEntries = useMemo(
    () => sortByName(filaments.values(), ({ nameKey }) => nameKey),
    [filaments],
  );
  const {
    value: filamentId,
    error,
    onChange,
    containerRef,
  } = useFormField<number | null>('filamentId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selected = filamentId === null ? undefined : filaments.get(filamentId);

  function selectFilament(id: number): void {
    setIsPickerOpen(false);
    onChange(id);
    onSelect?.(filaments.get(id) ?? null);
  }
  useCreatedRecord(createdFilamentId, selectFilament);

  function renderRow({ filament, vendor }: FilamentEntry): ReactElement {
    const name = getFilamentName(filament, t);
    const vendorName = getVendorName(vendor, t);
    const weight = filament.netWeightG === null ? null : formatGrams(filament.netWeightG);
    const isSelected = filament.id === filamentId;
    return (
      <RecordRow
        label={[name, filament.material, vendorName, weight].filter(Boolean).join(', ')}
        leading={<ColorSwatch color={filament.color} />}
        title={name}
        badge={filament.material}
        subtitle={joinDetails(vendorName, weight)}
        trailing={isSelected && <Icon name="checkmark" color="accentText" />}
        role="radio"
        isChecked={isSelected}
        onPress={() => selectFilament(filament.id)}
      />
    );
  }

  return (
    <>
      <PickerField
        ref={containerRef}
        label={t('records.field.filamentId')}
        text={selected ? getFilamentName(selected.filament, t) : null}
        placeholder={t('forms.spool.chooseFilament')}
        detail={
          selected && joinDetails(selected.filament.material, getVendorName(selected.vendor, t))
        }
        error={error}
        leading={
          selected ? (
            <ColorSwatch color={selected.filament.color} />
          ) : (
            <Icon name="search" color="textMuted" />
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RecordPickerSheet
          title={t('forms.spool.chooseFilament')}
          searchLabel={t('catalog.filament.search')}
          searchPlaceholder={t('catalog.filament.searchPlaceholder')}
          kind="filament"
          createLabel={t('forms.filament.addTitle')}
          searchItems={(query) => searchFilaments(sortedEntries, query)}
          getId={({ filament }) => filament.id}
          renderRow={renderRow}
          onCreate={() => navigation.navigate('FilamentForm', { isNested: true })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
