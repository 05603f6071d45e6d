import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/catalog/MissingRecord';
import { SpoolOverview, type SpoolOverviewHandle } from '../../components/catalog/SpoolOverview';
import { ActionTiles } from '../../components/controls/ActionTiles';
import { PrintSettingsCard } from '../../components/inventory/PrintSettingsCard';
import { RecordHeading } from '../../components/inventory/RecordHeading';
import { StackHeader } from '../../components/layout/StackHeader';
import type { FilamentEntry, SpoolEntry } from '../../domain/entries';
import { useInventoryState } from '../../hooks/appContext';
import { useAddSpool } from '../../hooks/useAddSpool';
import { useMatchingSpools } from '../../hooks/useMatchingSpools';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { getFilamentName, getVendorName } from '../../i18n/recordLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteFilamentSheet } from './components/DeleteFilamentSheet';
import { FilamentFieldsCard } from './components/FilamentFieldsCard';
import { FilamentSummaryCard } from './components/FilamentSummaryCard';

export function FilamentDetailScreen({
  route,
  navigation,
}: StackScreenProps<'FilamentDetail'>): ReactElement {
  const { filamentId } = route.params;
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const addSpool = useAddSpool({ filamentId });
  const overviewRef = useRef<SpoolOverviewHandle>(null);
  const storedEntry = useInventoryState((state) => state.inventory.filaments.get(filamentId));
  const spools = useMatchingSpools(
    useCallback(({ filament }: SpoolEntry) => filament.id === filamentId, [filamentId]),
  );
  // Keeps the filament on screen between its removal from the store and leaving the screen.
  const [entryToDelete, setEntryToDelete] = useState<FilamentEntry | null>(null);

  const entry = entryToDelete ?? storedEntry;
  if (!entry) return <MissingRecord kind="filament" />;
  const { filament, vendor } = entry;

  return (
    <>
      <StackHeader
        title={t('catalog.filament.number', { id: filamentId })}
        action={{
          label: t('common.edit'),
          ...guardWrite(() => navigation.navigate('FilamentForm', { filamentId })),
        }}
      />
      <SpoolOverview
        ref={overviewRef}
        spools={spools}
        emptyMessage={t('catalog.filament.noSpools')}
        footer={<FilamentFieldsCard filament={filament} vendor={vendor} />}
      >
        <RecordHeading
          title={getFilamentName(filament, t)}
          badge={filament.material}
          subtitle={getVendorName(vendor, t)}
        />
        <FilamentSummaryCard filament={filament} spools={spools} />
        <ActionTiles
          tiles={[
            { icon: 'add-circle-outline', ...addSpool, label: t('catalog.addSpoolTile') },
            {
              icon: 'copy-outline',
              label: t('catalog.filament.duplicate'),
              ...guardWrite(() => navigation.navigate('FilamentForm', { templateId: filamentId })),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              ...guardWrite(() => setEntryToDelete(entry)),
            },
          ]}
        />
        <PrintSettingsCard filament={filament} />
      </SpoolOverview>
      {entryToDelete && (
        <DeleteFilamentSheet
          filament={filament}
          onShowSpools={() => overviewRef.current?.showAllSpools()}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </>
  );
}
