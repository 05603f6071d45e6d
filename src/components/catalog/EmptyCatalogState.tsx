import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogKind } from '../../domain/catalogLists';
import { EmptyState } from '../layout/EmptyState';

const ICONS = {
  filament: 'color-palette-outline',
  vendor: 'business-outline',
  location: 'location-outline',
} as const;

interface EmptyCatalogStateProps {
  kind: CatalogKind;
  /** Says that nothing matches, instead of that there are no records. */
  isSearching: boolean;
  children?: ReactNode;
}

export function EmptyCatalogState({
  kind,
  isSearching,
  children,
}: EmptyCatalogStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isSearching ? 'search' : ICONS[kind]}
      title={t(isSearching ? `catalog.${kind}.noResults` : `catalog.${kind}.emptyTitle`)}
      message={t(isSearching ? 'catalog.noResultsMessage' : `catalog.${kind}.emptyMessage`)}
    >
      {children}
    </EmptyState>
  );
}
