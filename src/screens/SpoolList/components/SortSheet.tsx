import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SPOOL_SORT_ORDERS } from '../../../domain/spoolSort';
import { useSetting, useStores } from '../../../hooks/appContext';

export function SortSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const selectedOrder = useSetting('spoolSort');
  return (
    <BottomSheet title={t('spoolList.sortTitle')} onClose={onClose}>
      <RowGroup>
        {SPOOL_SORT_ORDERS.map((order) => (
          <ChoiceRow
            key={order}
            label={t(`spoolList.sort.${order}`)}
            detail={t(`spoolList.sortDetail.${order}`)}
            isChecked={order === selectedOrder}
            onPress={() => {
              settings.setState({ spoolSort: order });
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
