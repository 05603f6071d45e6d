import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import type { SpoolFilter } from '../../../domain/spoolFilter';
import { useSetting } from '../../../hooks/appContext';
import type { FilterOption } from '../hooks/useFilterSections';
import { SortSheet } from './SortSheet';

interface FilterChipsProps {
  options: FilterOption[];
  onChange(filter: SpoolFilter): void;
}

/** The sort order, then one chip per option. Memoised, so that typing a search skips it. */
export const FilterChips = memo(function FilterChips({
  options,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const sortLabel = t(`spoolList.sort.${useSetting('spoolSort')}`);
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);

  return (
    <>
      <ChipRow>
        <Chip
          icon="swap-vertical"
          text={sortLabel}
          label={t('spoolList.sortedBy', { order: sortLabel })}
          onPress={() => setIsChoosingOrder(true)}
        />
        {options.map(({ key, label, isChecked, toggledFilter }) => (
          <Chip
            key={key}
            text={label}
            label={t(isChecked ? 'spoolList.removeFilter' : 'spoolList.addFilter', { name: label })}
            isRemovable={isChecked}
            onPress={() => onChange(toggledFilter)}
          />
        ))}
      </ChipRow>
      {isChoosingOrder && <SortSheet onClose={() => setIsChoosingOrder(false)} />}
    </>
  );
});
