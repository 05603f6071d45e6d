import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';

/** Rows within this many points of the viewport are rendered, again on each search keystroke. */
const OFFSCREEN_DISTANCE = 150;

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  getKey(item: Item): string | number;
  renderRow(item: Item): ReactElement;
  /** Extra space under the last row, such as the safe area of a stack screen. */
  bottomInset?: number;
}

/** A virtualised list whose rows form one card. Rows are recycled, so they hold no state. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  bottomInset = 0,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      drawDistance={OFFSCREEN_DISTANCE}
      keyExtractor={(item) => String(getKey(item))}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      // Following a row that a new sort order or a write moved would scroll the list away.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg + bottomInset,
      }}
      {...listProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
