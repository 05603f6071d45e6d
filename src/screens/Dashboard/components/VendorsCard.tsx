import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { LevelBar } from '../../../components/drawings/LevelBar';
import { Card } from '../../../components/layout/Card';
import type { StockGroup } from '../../../domain/stockSummary';
import { useInventoryState } from '../../../hooks/appContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenSpoolList } from '../../../hooks/useOpenSpoolList';
import { getVendorName } from '../../../i18n/recordLabels';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { useCollapsedList } from '../../../components/layout/useCollapsedList';
import { ShareLine } from './ShareLine';

const COLLAPSED_ROW_COUNT = 8;

/** `vendors` is ordered heaviest first. */
export function VendorsCard({ vendors }: { vendors: StockGroup<number | null>[] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const openSpoolList = useOpenSpoolList();
  const vendorsById = useInventoryState((state) => state.inventory.vendors);
  const { visibleItems, toggle } = useCollapsedList(vendors, COLLAPSED_ROW_COUNT);
  const maxWeightG = vendors[0]?.weightG ?? 0;

  return (
    <Card title={t('dashboard.vendors')} style={styles.card}>
      {visibleItems.map(({ key: vendorId, spoolCount, weightG }) => {
        const name = getVendorName(vendorId === null ? null : vendorsById.get(vendorId), t);
        const count = t('common.spoolCount', { count: spoolCount });
        return (
          <Touchable
            key={String(vendorId)}
            label={`${name}, ${count}, ${formatWeight(weightG)}`}
            hint={t('dashboard.openListHint')}
            onPress={() => openSpoolList({ vendorIds: [vendorId] })}
            style={styles.row}
          >
            <ShareLine name={name} detail={count} weight={formatWeight(weightG)} />
            <LevelBar fraction={maxWeightG > 0 ? weightG / maxWeightG : 0} color="textMuted" />
          </Touchable>
        );
      })}
      {toggle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs, paddingVertical: 6 },
});
