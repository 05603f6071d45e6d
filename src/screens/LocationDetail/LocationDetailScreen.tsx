import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupSummaryCard } from '../../components/catalog/GroupSummaryCard';
import { MissingRecord } from '../../components/catalog/MissingRecord';
import { MoveSpoolsSheet } from '../../components/catalog/MoveSpoolsSheet';
import { SpoolOverview } from '../../components/catalog/SpoolOverview';
import { ActionTiles } from '../../components/controls/ActionTiles';
import { RecordHeading } from '../../components/inventory/RecordHeading';
import { StackHeader } from '../../components/layout/StackHeader';
import type { SpoolEntry } from '../../domain/entries';
import { listActiveSpools } from '../../domain/stockSummary';
import { useInventoryState } from '../../hooks/appContext';
import { useAddSpool } from '../../hooks/useAddSpool';
import { useMatchingSpools } from '../../hooks/useMatchingSpools';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { joinDetails } from '../../i18n/recordLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteLocationSheet } from './components/DeleteLocationSheet';
import { RenameLocationSheet } from './components/RenameLocationSheet';

export function LocationDetailScreen({
  route,
  navigation,
}: StackScreenProps<'LocationDetail'>): ReactElement {
  const { name } = route.params;
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const addSpool = useAddSpool({ location: name });
  const isListed = useInventoryState((state) => state.inventory.metadata.locations.includes(name));
  const isComplete = useInventoryState((state) => state.syncedAt !== null);
  const spools = useMatchingSpools(
    useCallback(({ spool }: SpoolEntry) => spool.location === name, [name]),
  );
  const [openSheet, setOpenSheet] = useState<'rename' | 'move' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // A rename or delete removes `name` from the store before its sheet has finished.
  if (!isListed && spools.length === 0 && openSheet === null)
    return <MissingRecord kind="location" />;

  const activeSpools = listActiveSpools(spools);
  const archivedCount = spools.length - activeSpools.length;
  const filamentCount = new Set(activeSpools.map(({ filament }) => filament.id)).size;
  const contents = joinDetails(
    filamentCount > 0
      ? t('common.filamentCount', { count: filamentCount })
      : t('records.status.empty'),
    archivedCount > 0 && t('catalog.archivedSpoolCount', { count: archivedCount }),
  );

  return (
    <>
      <StackHeader
        title={t('catalog.location.title')}
        action={{
          label: t('catalog.location.rename'),
          ...guardWrite(() => setOpenSheet('rename')),
        }}
      />
      <SpoolOverview spools={spools} emptyMessage={t('catalog.location.noSpools')}>
        <RecordHeading title={name} subtitle={isComplete ? contents : t('sync.notSynced')} />
        <GroupSummaryCard activeSpools={activeSpools} />
        <ActionTiles
          tiles={[
            { icon: 'add-circle-outline', ...addSpool, label: t('catalog.addSpoolTile') },
            {
              icon: 'swap-horizontal',
              label: t('catalog.move.open'),
              ...guardWrite(() => setOpenSheet('move')),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              ...guardWrite(() => setOpenSheet('delete')),
            },
          ]}
        />
      </SpoolOverview>
      {openSheet === 'rename' && (
        <RenameLocationSheet
          name={name}
          onRenamed={(newName) => navigation.setParams({ name: newName })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && <MoveSpoolsSheet location={name} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteLocationSheet name={name} onDeleted={navigation.goBack} onClose={closeSheet} />
      )}
    </>
  );
}
