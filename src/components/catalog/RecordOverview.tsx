import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInventoryState } from '../../hooks/appContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { FirstSyncState } from '../inventory/FirstSyncState';
import { SyncBanner } from '../inventory/SyncBanner';
import { Card, SectionTitle } from '../layout/Card';
import { CardList } from '../layout/CardList';
import { SkeletonRows } from '../layout/Skeleton';

export interface OverviewHandle {
  scrollToList(): void;
}

interface RecordOverviewProps<Item> {
  ref?: Ref<OverviewHandle>;
  /** The cards above the list. */
  children: ReactNode;
  listTitle: string;
  /** Shown between the list's title and its rows. */
  listFilter?: ReactNode;
  items: Item[];
  getKey(item: Item): number;
  renderRow(item: Item): ReactElement;
  emptyMessage: string;
  /** The cards under the list. */
  footer?: ReactNode;
}

/** The screen of a catalog record: its cards around a virtualised list of what belongs to it. */
export function RecordOverview<Item>({
  ref,
  children,
  listTitle,
  listFilter,
  emptyMessage,
  footer,
  ...list
}: RecordOverviewProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const isComplete = useInventoryState((state) => state.syncedAt !== null);

  const listRef = useRef<FlashListRef<Item>>(null);
  const cardsHeight = useRef(0);
  const [scrollRequestCount, setScrollRequestCount] = useState(0);
  useImperativeHandle(ref, () => ({
    scrollToList: () => setScrollRequestCount((count) => count + 1),
  }));
  // Runs after the render that closes the requesting sheet and adds rows to scroll to.
  useEffect(() => {
    if (scrollRequestCount === 0) return;
    listRef.current?.scrollToOffset({ offset: cardsHeight.current, animated: false });
  }, [scrollRequestCount]);

  return (
    <CardList
      {...list}
      ref={listRef}
      refreshControl={refreshControl}
      bottomInset={insets.bottom}
      ListHeaderComponent={
        <>
          <View
            style={styles.cards}
            onLayout={({ nativeEvent }) => (cardsHeight.current = nativeEvent.layout.height)}
          >
            <SyncBanner />
            {children}
          </View>
          <View style={styles.listHeader}>
            <SectionTitle>{listTitle}</SectionTitle>
            {listFilter}
          </View>
        </>
      }
      ListEmptyComponent={
        isComplete ? (
          <Card>
            <AppText color="textMuted">{emptyMessage}</AppText>
          </Card>
        ) : (
          <FirstSyncState skeleton={<SkeletonRows rowCount={2} />} />
        )
      }
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  listHeader: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
