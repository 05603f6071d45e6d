import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/controls/TextButton';
import { SpoolRow } from '../../../components/inventory/SpoolRow';
import { RowGroup } from '../../../components/layout/Card';
import type { Spool } from '../../../domain/records';
import { sortSpools } from '../../../domain/spoolSort';
import { listActiveSpools } from '../../../domain/stockSummary';
import { useInventoryState } from '../../../hooks/appContext';
import { useOpenSpool } from '../../../hooks/useOpenSpool';

const MAX_ROW_COUNT = 5;

export function OtherSpoolsCard({
  spool: { id, filamentId },
}: {
  spool: Spool;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSpool = useOpenSpool();
  const spools = useInventoryState((state) => state.inventory.spools);
  const others = useMemo(() => {
    const siblings = listActiveSpools(spools.values()).filter(
      ({ spool }) => spool.filamentId === filamentId && spool.id !== id,
    );
    return sortSpools(siblings, 'remaining');
  }, [spools, id, filamentId]);
  if (others.length === 0) return null;

  return (
    <RowGroup title={t('spoolDetail.otherSpools')}>
      {others.slice(0, MAX_ROW_COUNT).map((entry) => (
        <SpoolRow key={entry.spool.id} entry={entry} onPress={openSpool} />
      ))}
      {others.length > MAX_ROW_COUNT && (
        <TextButton
          label={t('common.showAll', { total: others.length })}
          onPress={() => navigation.navigate('FilamentDetail', { filamentId })}
        />
      )}
    </RowGroup>
  );
}
