import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import type { PressProps } from '../../../components/controls/Touchable';
import { FirstSyncState } from '../../../components/inventory/FirstSyncState';
import { EmptyState } from '../../../components/layout/EmptyState';
import { SkeletonRows } from '../../../components/layout/Skeleton';
import type { Catalog } from '../hooks/useCatalog';

const ICONS = {
  filament: 'color-palette-outline',
  vendor: 'business-outline',
  location: 'location-outline',
} as const;

interface EmptyCatalogProps {
  catalog: Catalog;
  add: PressProps;
}

/** What a list without rows shows: the first sync, no search results, or no records. */
export function EmptyCatalog({ catalog, add }: EmptyCatalogProps): ReactElement {
  const { t } = useTranslation();
  const { kind } = catalog;

  if (!catalog.isComplete) return <FirstSyncState skeleton={<SkeletonRows rowCount={7} />} />;
  if (catalog.hasItems) {
    return (
      <EmptyState
        icon="search"
        title={t(`catalog.${kind}.noResults`)}
        message={t('catalog.noResultsMessage')}
      >
        <Button
          variant="secondary"
          label={t('catalog.showAll')}
          onPress={() => catalog.setQuery('')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`catalog.${kind}.emptyTitle`)}
      message={t(`catalog.${kind}.emptyMessage`)}
    >
      <Button icon="add" {...add} />
    </EmptyState>
  );
}
