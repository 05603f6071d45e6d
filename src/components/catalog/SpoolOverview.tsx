import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { SpoolEntry } from '../../domain/entries';
import { EMPTY_SPOOL_FILTER, filterSpools, type ArchiveScope } from '../../domain/spoolFilter';
import { useSetting } from '../../hooks/appContext';
import { useOpenSpool } from '../../hooks/useOpenSpool';
import { ArchiveScopeControl } from '../inventory/ArchiveScopeControl';
import { SpoolRow } from '../inventory/SpoolRow';
import { RecordOverview, type OverviewHandle } from './RecordOverview';

export interface SpoolOverviewHandle {
  /** Includes the archived spools in the list and scrolls to it. */
  showAllSpools(): void;
}

interface SpoolOverviewProps {
  ref?: Ref<SpoolOverviewHandle>;
  /** Active and archived. */
  spools: SpoolEntry[];
  emptyMessage: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The overview of a record that has spools, with a switch to the archived ones if there are any. */
export function SpoolOverview({
  ref,
  spools,
  emptyMessage,
  ...overview
}: SpoolOverviewProps): ReactElement {
  const { t } = useTranslation();
  const openSpool = useOpenSpool();
  const lowThresholdG = useSetting('lowThresholdG');
  const [chosenScope, setChosenScope] = useState<ArchiveScope>('active');
  const hasArchivedSpools = spools.some(({ spool }) => spool.archived);
  const archiveScope = hasArchivedSpools ? chosenScope : 'active';
  const items = useMemo(
    () => filterSpools(spools, { ...EMPTY_SPOOL_FILTER, archiveScope }, lowThresholdG),
    [spools, archiveScope, lowThresholdG],
  );

  const overviewRef = useRef<OverviewHandle>(null);
  useImperativeHandle(ref, () => ({
    showAllSpools() {
      setChosenScope('all');
      overviewRef.current?.scrollToList();
    },
  }));

  return (
    <RecordOverview
      {...overview}
      ref={overviewRef}
      listTitle={t('common.tabs.Spools')}
      listFilter={
        hasArchivedSpools && <ArchiveScopeControl value={archiveScope} onChange={setChosenScope} />
      }
      items={items}
      getKey={(entry) => entry.spool.id}
      renderRow={(entry) => <SpoolRow entry={entry} onPress={openSpool} />}
      emptyMessage={hasArchivedSpools ? t('catalog.onlyArchived') : emptyMessage}
    />
  );
}
