import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { spacing } from '../../theme/metrics';
import { EmptyCatalogState } from '../catalog/EmptyCatalogState';
import { Button } from '../controls/Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { SearchField } from './SearchField';

interface RecordPickerSheetProps<Item> {
  title: string;
  searchLabel: string;
  searchPlaceholder: string;
  /** Selects the texts of the empty states. */
  kind: 'filament' | 'vendor';
  createLabel: string;
  searchItems(query: string): Item[];
  getId(item: Item): number;
  renderRow(item: Item): ReactElement;
  /** The row that selects no record. */
  noneRow?: ReactElement;
  onCreate(query: string): void;
  onClose(): void;
}

/** A searchable, virtualised list of records, with a button for a new one. */
export function RecordPickerSheet<Item>({
  title,
  searchLabel,
  searchPlaceholder,
  kind,
  createLabel,
  searchItems,
  getId,
  renderRow,
  noneRow,
  onCreate,
  onClose,
}: RecordPickerSheetProps<Item>): ReactElement {
  const guardWrite = useWriteGuard();
  const [text, setText] = useState('');
  const query = text.trim();
  const items = searchItems(query);

  return (
    <BottomSheet
      hasList
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon="add"
          label={createLabel}
          variant={items.length === 0 ? 'primary' : 'secondary'}
          {...guardWrite(() => {
            onClose();
            onCreate(query);
          })}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          placeholder={searchPlaceholder}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FlashList
        data={items}
        keyExtractor={(item) => String(getId(item))}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={query === '' && items.length > 0 ? noneRow : null}
        ListEmptyComponent={<EmptyCatalogState kind={kind} isSearching={query !== ''} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
