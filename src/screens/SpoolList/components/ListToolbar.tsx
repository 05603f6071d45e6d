import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { SearchField } from '../../../components/forms/SearchField';
import type { SpoolFilter } from '../../../domain/spoolFilter';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';
import {
  useFilterSections,
  type FilterFacet,
  type FilterOption,
  type FilterSection,
} from '../hooks/useFilterSections';
import type { SpoolList } from '../hooks/useSpoolList';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';

const QUICK_MATERIAL_COUNT = 3;

/** The active filters, then a few common ones. */
function listChipOptions(
  filter: SpoolFilter,
  sections: Record<FilterFacet, FilterSection>,
  t: TFunction,
): FilterOption[] {
  const activeOptions: FilterOption[] = Object.values(sections)
    .flatMap(({ options }) => options)
    .filter(({ isChecked }) => isChecked);
  if (filter.archiveScope !== 'active') {
    activeOptions.push({
      key: 'archiveScope',
      value: filter.archiveScope,
      label: t(filter.archiveScope === 'all' ? 'spoolList.includingArchived' : 'records.archived'),
      isChecked: true,
      toggledFilter: { ...filter, archiveScope: 'active' },
    });
  }
  const quickOptions = [
    ...sections.materialKeys.options.slice(0, QUICK_MATERIAL_COUNT),
    ...sections.statuses.options.filter(({ value }) => value === 'low'),
  ].filter(({ isChecked }) => !isChecked);
  return [...activeOptions, ...quickOptions];
}

export function ListToolbar({ list }: { list: SpoolList }): ReactElement {
  const { t } = useTranslation();
  const { filter, setFilter } = list;
  const sections = useFilterSections(filter);
  const [isFiltering, setIsFiltering] = useState(false);

  const chipOptions = useMemo(() => listChipOptions(filter, sections, t), [filter, sections, t]);
  const activeCount = chipOptions.filter(({ isChecked }) => isChecked).length;

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchLine}>
        <SearchField
          label={t('spoolList.search')}
          placeholder={t('spoolList.searchPlaceholder')}
          value={list.query}
          onChangeText={list.setQuery}
          frameStyle={styles.search}
        />
        <IconButton
          icon="options-outline"
          label={
            activeCount > 0
              ? t('spoolList.activeFilters', { total: activeCount })
              : t('spoolList.filters')
          }
          onPress={() => setIsFiltering(true)}
          style={styles.filterButton}
        />
      </View>
      <FilterChips options={chipOptions} onChange={setFilter} />
      {isFiltering && (
        <FilterSheet
          filter={filter}
          sections={Object.values(sections)}
          resultCount={list.results.length}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, marginBottom: -spacing.xs },
  searchLine: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  filterButton: { width: MIN_TOUCH_SIZE + 2, height: 'auto', borderRadius: radii.control },
});
