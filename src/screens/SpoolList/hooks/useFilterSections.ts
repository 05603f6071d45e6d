import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listLocationNames } from '../../../domain/inventory';
import { sortByName } from '../../../domain/searchText';
import type { SpoolFilter } from '../../../domain/spoolFilter';
import { SPOOL_STATUSES } from '../../../domain/spoolStatus';
import { groupStock } from '../../../domain/stockSummary';
import { useInventoryState } from '../../../hooks/appContext';
import { getVendorName } from '../../../i18n/recordLabels';

export type FilterFacet = Exclude<keyof SpoolFilter, 'archiveScope'>;

export interface FilterOption {
  key: string;
  value: string | number | null;
  label: string;
  isChecked: boolean;
  /** The filter with this option switched over. */
  toggledFilter: SpoolFilter;
}

export interface FilterSection {
  title: string;
  options: FilterOption[];
}

/** The options of each facet: what the inventory holds, plus whatever `filter` still selects. */
export function useFilterSections(filter: SpoolFilter): Record<FilterFacet, FilterSection> {
  const { t } = useTranslation();
  const inventory = useInventoryState((state) => state.inventory);

  const values = useMemo(() => {
    const entries = [...inventory.spools.values()];
    const vendors = sortByName(inventory.vendors.values(), ({ name }) => name);
    const hasSpoolWithoutVendor = entries.some(({ vendor }) => vendor === null);
    const hasSpoolWithoutLocation = entries.some(({ spool }) => spool.location === null);
    return {
      materialKeys: groupStock(entries, (entry) => entry.materialKey).map(({ key }) => key),
      vendorIds: [...vendors.map(({ id }) => id), ...(hasSpoolWithoutVendor ? [null] : [])],
      locations: [...listLocationNames(inventory), ...(hasSpoolWithoutLocation ? [null] : [])],
      statuses: [...SPOOL_STATUSES],
    };
  }, [inventory]);

  return useMemo(() => {
    function createSection<Facet extends FilterFacet>(
      facet: Facet,
      title: string,
      getLabel: (value: SpoolFilter[Facet][number]) => string,
    ): FilterSection {
      const selected: SpoolFilter[Facet][number][] = filter[facet];
      const options = [...new Set([...values[facet], ...selected])].map((value) => {
        const isChecked = selected.includes(value);
        const toggled = isChecked
          ? selected.filter((other) => other !== value)
          : [...selected, value];
        return {
          key: `${facet}:${JSON.stringify(value)}`,
          value,
          label: getLabel(value),
          isChecked,
          toggledFilter: { ...filter, [facet]: toggled },
        };
      });
      return { title, options };
    }

    return {
      statuses: createSection('statuses', t('spoolList.status'), (status) =>
        t(`records.status.${status}`),
      ),
      materialKeys: createSection(
        'materialKeys',
        t('records.field.material'),
        (key) => key ?? t('records.noMaterial'),
      ),
      vendorIds: createSection('vendorIds', t('records.field.vendorId'), (id) =>
        getVendorName(id === null ? null : inventory.vendors.get(id), t),
      ),
      locations: createSection(
        'locations',
        t('records.field.location'),
        (name) => name ?? t('records.noLocation'),
      ),
    };
  }, [values, filter, inventory.vendors, t]);
}
