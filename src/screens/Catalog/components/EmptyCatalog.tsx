import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCatalogState } from '../../../components/catalog/EmptyCatalogState';
import { Button } from '../../../components/controls/Button';
import type { PressProps } from '../../../components/controls/Touchable';
import { FirstSyncState } from '../../../components/inventory/FirstSyncState';
import { SkeletonRows } from '../../../components/layout/Skeleton';
import type { Catalog } from '../hooks/useCatalog';

interface EmptyCatalogProps {
  catalog: Catalog;
  add: PressProps;
}

/** What a list without rows shows: the first sync, no search results, or no records. */
export function EmptyCatalog({ catalog, add }: EmptyCatalogProps): ReactElement {
  const { t } = useTranslation();

  if (!catalog.isComplete) return <FirstSyncState skeleton={<SkeletonRows rowCount={7} />} />;
  return (
    <EmptyCatalogState kind={catalog.kind} isSearching={catalog.hasItems}>
      {catalog.hasItems ? (
        <Button
          variant="secondary"
          label={t('catalog.showAll')}
          onPress={() => catalog.setQuery('')}
        />
      ) : (
        <Button icon="add" {...add} />
      )}
    </EmptyCatalogState>
  );
}
