import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/layout/Card';
import { renderDetailRows } from '../../../components/layout/DetailRow';
import { useSubscription } from '../../../hooks/useSubscription';
import { renderListRows, type SettingsRow } from './renderListRows';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, statusDetail, transaction, restore } = useSubscription();

  const planName = t(status === 'free' ? 'settings.subscription.free' : 'paywall.productName');
  const rows: SettingsRow[] = [
    {
      icon: 'sparkles-outline',
      label: t(`settings.subscription.actions.${status}`),
      onPress: () => navigation.navigate('Paywall'),
    },
    {
      icon: 'refresh-outline',
      label: t('paywall.restore'),
      trailing: null,
      isBusy: transaction === 'restore',
      isDisabled: transaction === 'purchase',
      onPress: restore,
    },
  ];

  return (
    <RowGroup title={t('settings.subscription.title')}>
      {renderDetailRows([{ label: planName, value: statusDetail }])}
      {renderListRows(rows)}
    </RowGroup>
  );
}
