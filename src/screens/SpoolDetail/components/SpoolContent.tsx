import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionTiles, type ActionTile } from '../../../components/controls/ActionTiles';
import { PrintSettingsCard } from '../../../components/inventory/PrintSettingsCard';
import { RecordHeading } from '../../../components/inventory/RecordHeading';
import { SyncBanner } from '../../../components/inventory/SyncBanner';
import { Notice } from '../../../components/layout/Notice';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { LinkedTagsCard } from '../../../components/nfc/LinkedTagsCard';
import type { SpoolEntry } from '../../../domain/entries';
import { useSession } from '../../../hooks/appContext';
import { useNfcAvailability } from '../../../hooks/useNfcAvailability';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { getFilamentName, getVendorName, joinDetails } from '../../../i18n/recordLabels';
import { useArchiveSpool } from '../hooks/useArchiveSpool';
import { useSpoolHistory } from '../hooks/useSpoolHistory';
import { DeleteSheet } from './DeleteSheet';
import { DuplicateSheet } from './DuplicateSheet';
import { FilamentCard } from './FilamentCard';
import { HistoryCard } from './HistoryCard';
import { ManageCard } from './ManageCard';
import { MoveSheet } from './MoveSheet';
import { OtherSpoolsCard } from './OtherSpoolsCard';
import { PrinterSheet } from './PrinterSheet';
import { SpoolFieldsCard } from './SpoolFieldsCard';
import { MeasureSheet } from './weighing/MeasureSheet';
import { UsageSheet } from './weighing/UsageSheet';
import { WeightCard } from './WeightCard';

const SHEETS = {
  usage: UsageSheet,
  measure: MeasureSheet,
  move: MoveSheet,
  printer: PrinterSheet,
  duplicate: DuplicateSheet,
  delete: DeleteSheet,
};

export function SpoolContent({ entry }: { entry: SpoolEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const guardWrite = useWriteGuard();
  const refreshControl = usePullToRefresh();
  const { isDemo } = useSession();
  const nfcAvailability = useNfcAvailability();
  const { spool, filament, vendor } = entry;
  const history = useSpoolHistory(spool);
  const archive = useArchiveSpool(spool);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const Sheet = sheetName && SHEETS[sheetName];

  const tiles: ActionTile[] = [
    {
      icon: 'remove-circle-outline',
      label: t('weighing.usage.title'),
      ...guardWrite(() => setSheetName('usage')),
    },
    {
      icon: 'scale-outline',
      label: t('weighing.measure.title'),
      ...guardWrite(() => setSheetName('measure')),
    },
    {
      icon: 'swap-horizontal',
      label: t('spoolDetail.move.action'),
      ...guardWrite(() => setSheetName('move')),
    },
  ];
  if (!isDemo && (nfcAvailability === 'ready' || nfcAvailability === 'disabled')) {
    tiles.push({
      icon: 'radio-outline',
      label: t('nfc.write.title'),
      text: t('spoolDetail.writeTagShort'),
      ...guardWrite(() => navigation.navigate('WriteTag', { spoolId: spool.id })),
    });
  }

  return (
    <>
      <ScrollContent bottomInset={insets.bottom} refreshControl={refreshControl}>
        <RecordHeading
          title={getFilamentName(filament, t)}
          badge={filament.material}
          subtitle={joinDetails(
            getVendorName(vendor, t),
            spool.location ?? t('records.noLocation'),
          )}
        />
        <SyncBanner />
        {(spool.archived || spool.remainingWeightG === 0) && (
          <Notice
            icon="archive-outline"
            title={t(spool.archived ? 'spoolDetail.archivedNotice' : 'spoolDetail.emptyNotice')}
            action={archive}
          />
        )}
        <WeightCard entry={entry} />
        <ActionTiles tiles={tiles} />
        <HistoryCard spool={spool} history={history} />
        <PrintSettingsCard filament={filament} />
        <SpoolFieldsCard details={entry} />
        <ManageCard spool={spool} onOpenSheet={setSheetName} />
        <LinkedTagsCard details={entry} />
        <OtherSpoolsCard spool={spool} />
        <FilamentCard details={entry} />
      </ScrollContent>
      {Sheet && <Sheet details={entry} history={history} onClose={() => setSheetName(null)} />}
    </>
  );
}
