import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { TextButton } from '../../../components/controls/TextButton';
import { ArchiveScopeControl } from '../../../components/inventory/ArchiveScopeControl';
import { SectionTitle } from '../../../components/layout/Card';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { EMPTY_SPOOL_FILTER, type SpoolFilter } from '../../../domain/spoolFilter';
import { spacing } from '../../../theme/metrics';
import type { FilterSection } from '../hooks/useFilterSections';

const COLLAPSED_OPTION_COUNT = 12;

function OptionChips({
  section,
  onChange,
}: {
  section: FilterSection;
  onChange(filter: SpoolFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const options = section.options.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || option.isChecked,
  );
  const hiddenCount = section.options.length - options.length;

  return (
    <View>
      <SectionTitle>{section.title}</SectionTitle>
      <ChipGroup>
        {options.map(({ key, label, isChecked, toggledFilter }) => (
          <Chip
            key={key}
            label={label}
            isChecked={isChecked}
            onPress={() => onChange(toggledFilter)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            icon="add"
            label={t('spoolList.moreOptions', { total: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

interface FilterSheetProps {
  filter: SpoolFilter;
  sections: FilterSection[];
  resultCount: number;
  onChange(filter: SpoolFilter): void;
  onClose(): void;
}

/** Changes apply at once, so the result count is always that of the list behind the sheet. */
export function FilterSheet({
  filter,
  sections,
  resultCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('spoolList.filters')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('spoolList.showResults', { count: resultCount })} onPress={onClose} />
          <TextButton
            label={t('spoolList.resetFilters')}
            onPress={() => onChange(EMPTY_SPOOL_FILTER)}
          />
        </>
      }
    >
      {sections
        .filter(({ options }) => options.length > 0)
        .map((section) => (
          <OptionChips key={section.title} section={section} onChange={onChange} />
        ))}
      <View style={styles.scope}>
        <SectionTitle>{t('spoolList.archiveScope.title')}</SectionTitle>
        <ArchiveScopeControl
          value={filter.archiveScope}
          onChange={(archiveScope) => onChange({ ...filter, archiveScope })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ scope: { gap: spacing.sm } });
