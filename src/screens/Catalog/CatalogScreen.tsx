import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SearchField } from '../../components/forms/SearchField';
import { SyncBanner } from '../../components/inventory/SyncBanner';
import { CardList } from '../../components/layout/CardList';
import { TabScreen } from '../../components/layout/TabScreen';
import { CATALOG_KINDS, type CatalogItem } from '../../domain/catalogLists';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { AddLocationSheet } from './components/AddLocationSheet';
import { CatalogRow, getItemKey } from './components/CatalogRow';
import { EmptyCatalog } from './components/EmptyCatalog';
import { useCatalog } from './hooks/useCatalog';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const refreshControl = usePullToRefresh();
  const catalog = useCatalog();
  const { kind, query } = catalog;
  const [isAddingLocation, setIsAddingLocation] = useState(false);

  const listRef = useRef<FlashListRef<CatalogItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function startAdding(): void {
    Keyboard.dismiss();
    // The search could hide the new record.
    catalog.setQuery('');
    if (kind === 'location') setIsAddingLocation(true);
    else navigation.navigate(kind === 'filament' ? 'FilamentForm' : 'VendorForm');
  }
  const add = { label: t(`catalog.${kind}.add`), ...guardWrite(startAdding) };

  return (
    <TabScreen
      overline={catalog.overline}
      title={t('common.tabs.Catalog')}
      action={catalog.hasItems && <IconButton icon="add" variant="primary" {...add} />}
      toolbar={
        <>
          <SyncBanner />
          <SegmentedControl
            label={t('common.tabs.Catalog')}
            segments={CATALOG_KINDS.map((value) => ({
              value,
              label: t(`catalog.${value}.plural`),
            }))}
            value={kind}
            onChange={catalog.selectKind}
          />
          {catalog.hasItems && (
            <SearchField
              label={t(`catalog.${kind}.search`)}
              placeholder={t(`catalog.${kind}.searchPlaceholder`)}
              value={query}
              onChangeText={catalog.setQuery}
            />
          )}
        </>
      }
    >
      <CardList
        key={kind}
        ref={listRef}
        items={catalog.results}
        getKey={getItemKey}
        renderRow={(item) => <CatalogRow item={item} />}
        ListEmptyComponent={<EmptyCatalog catalog={catalog} add={add} />}
        refreshControl={refreshControl}
      />
      {isAddingLocation && <AddLocationSheet onClose={() => setIsAddingLocation(false)} />}
    </TabScreen>
  );
}
