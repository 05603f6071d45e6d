import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { SearchField } from '../../../components/forms/SearchField';
import { spacing } from '../../../theme/metrics';
import type { TagCandidates } from '../hooks/useTagCandidates';

/** Search, and the filters taken from the tag as removable chips. */
export function CandidateToolbar({ candidates }: { candidates: TagCandidates }): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, filter, setFilter } = candidates;
  const chips = [
    { key: 'type', name: filter.type },
    { key: 'hex', name: filter.hex && t('scan.candidates.nearestColor') },
  ];
  return (
    <View style={styles.toolbar}>
      <SearchField
        label={t('scan.candidates.search')}
        placeholder={t('scan.candidates.search')}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' && (
        <ChipGroup>
          {chips.map(
            ({ key, name }) =>
              name && (
                <Chip
                  key={key}
                  isRemovable
                  text={name}
                  label={t('spoolList.removeFilter', { name })}
                  onPress={() => setFilter({ ...filter, [key]: null })}
                />
              ),
          )}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { gap: spacing.xs } });
