import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { Notice } from '../../../components/layout/Notice';
import type { SubscriptionPlan } from '../../../services/billing';
import type { Paywall } from '../hooks/usePaywall';
import { PlanPicker } from './PlanPicker';

function StoreNotice({ paywall }: { paywall: Paywall }): ReactElement | null {
  const { t } = useTranslation();
  if (paywall.isSlow) {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title={t('paywall.slow')}
        detail={t('paywall.slowDetail')}
      />
    );
  }
  if (paywall.isStoreUnavailable) {
    return <Notice icon="storefront-outline" title={t('paywall.unavailable')} />;
  }
  if (paywall.status !== 'expired') return null;
  return <Notice tone="warning" title={t('paywall.expired')} detail={paywall.statusDetail} />;
}

export function PurchaseControls({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const [plan, setPlan] = useState<SubscriptionPlan>('yearly');
  const { transaction } = paywall;

  return (
    <>
      <StoreNotice paywall={paywall} />
      <PlanPicker value={plan} isDisabled={transaction !== null} onChange={setPlan} />
      <Button
        label={t(transaction === 'purchase' ? 'paywall.progress.purchase' : 'paywall.continue')}
        isBusy={transaction === 'purchase'}
        isDisabled={transaction === 'restore'}
        onPress={() => paywall.purchase(plan)}
      />
      {paywall.offersDemoTrial && (
        <Button
          variant="secondary"
          icon="flask-outline"
          label={t('paywall.demoTrial')}
          onPress={paywall.startDemoTrial}
        />
      )}
      <View>
        <TextButton
          label={t(transaction === 'restore' ? 'paywall.progress.restore' : 'paywall.restore')}
          isBusy={transaction === 'restore'}
          isDisabled={transaction === 'purchase'}
          onPress={paywall.restore}
        />
        <AppText preset="caption" color="textMuted" style={styles.footnote}>
          {t('paywall.alwaysFree')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
});
