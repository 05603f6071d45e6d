import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CatalogKind } from '../../domain/catalogLists';
import { useInventoryState } from '../../hooks/appContext';
import { FirstSyncState } from '../inventory/FirstSyncState';
import { MissingState } from '../layout/MissingState';
import { ScrollContent } from '../layout/ScrollContent';
import { SkeletonRows } from '../layout/Skeleton';
import { StackHeader } from '../layout/StackHeader';

/** The screen of a record that the store lacks: it is gone, or the first sync has not ended. */
export function MissingRecord({ kind }: { kind: CatalogKind }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isComplete = useInventoryState((state) => state.syncedAt !== null);

  return (
    <ScrollContent bottomInset={insets.bottom}>
      <StackHeader title={t(`catalog.${kind}.title`)} />
      {isComplete ? (
        <MissingState
          title={t(`catalog.${kind}.missing`)}
          message={t(`catalog.${kind}.missingMessage`)}
        />
      ) : (
        <FirstSyncState skeleton={<SkeletonRows rowCount={5} />} />
      )}
    </ScrollContent>
  );
}
