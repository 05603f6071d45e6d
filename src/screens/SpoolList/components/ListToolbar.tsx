import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { SearchField } from '../../../components/forms/SearchField';
import { useSetting } from '../../../hooks/appContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';
import { useFilterSections, type FilterOption } from '../hooks/useFilterSections';
import type { SpoolList } from '../hooks/useSpoolList';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

const QUICK_MATERIAL_COUNT = 3;

/** Search, the sort order, active filters as removable chips, and one-tap common filters. */
export function ListToolbar({ list }: { list: SpoolList }): ReactElement {
  const { t } = useTranslation();
  const { filter, setFilter } = list;
  const sections = useFilterSections(filter);
  const sortLabel = t(`spoolList.sort.${useSetting('spoolSort')}`);
  const [openSheet, setOpenSheet] = useState<'filter' | 'sort' | null>(null);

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
            activeOptions.length > 0
              ? t('spoolList.activeFilters', { total: activeOptions.length })
              : t('spoolList.filters')
          }
          onPress={() => setOpenSheet('filter')}
          style={styles.filterButton}
        />
      </View>
      <ChipRow>
        <Chip
          icon="swap-vertical"
          text={sortLabel}
          label={t('spoolList.sortedBy', { order: sortLabel })}
          onPress={() => setOpenSheet('sort')}
        />
        {[...activeOptions, ...quickOptions].map(({ key, label, isChecked, toggledFilter }) => (
          <Chip
            key={key}
            text={label}
            label={t(isChecked ? 'spoolList.removeFilter' : 'spoolList.addFilter', { name: label })}
            isRemovable={isChecked}
            onPress={() => setFilter(toggledFilter)}
          />
        ))}
      </ChipRow>
      {openSheet === 'sort' && <SortSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'filter' && (
        <FilterSheet
          filter={filter}
          sections={Object.values(sections)}
          resultCount={list.results.length}
          onChange={setFilter}
          onClose={() => setOpenSheet(null)}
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
