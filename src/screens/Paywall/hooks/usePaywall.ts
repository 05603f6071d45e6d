import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession, useStores } from '../../../hooks/appContext';
import {
  useSubscription,
  type Subscription,
  type TransactionOutcome,
} from '../../../hooks/useSubscription';
import { useToast } from '../../../hooks/useToast';
import type { SubscriptionPlan } from '../../../services/billing';

const SLOW_TRANSACTION_MS = 5000;

export interface Paywall extends Pick<Subscription, 'status' | 'statusDetail' | 'transaction'> {
  isSlow: boolean;
  isStoreUnavailable: boolean;
  offersDemoTrial: boolean;
  purchase(plan: SubscriptionPlan): void;
  restore(): void;
  startDemoTrial(): void;
  /** Closes the Paywall and continues the write that opened it. */
  resumeWrite(): void;
}

export function usePaywall(): Paywall {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { overlay } = useStores();
  const { isDemo, demoTrial } = useSession();
  const hasDemoTrial = useStore(demoTrial, (trial) => trial.isActive);
  const { purchase, restore, ...subscription } = useSubscription();
  const { transaction } = subscription;
  const [isSlow, setIsSlow] = useState(false);
  const [isStoreUnavailable, setIsStoreUnavailable] = useState(false);

  useEffect(() => () => overlay.setState({ pendingWrite: null }), [overlay]);
  useEffect(() => {
    if (!transaction) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_TRANSACTION_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [transaction]);

  function resumeWrite(): void {
    // A slow transaction can end after the user has left.
    if (!navigation.isFocused()) return;
    const { pendingWrite } = overlay.getState();
    overlay.setState({ pendingWrite: null });
    navigation.goBack();
    pendingWrite?.();
  }

  function handleOutcome(outcome: TransactionOutcome | null): void {
    setIsStoreUnavailable(outcome === 'unavailable');
    if (outcome === 'purchased' || outcome === 'restored') resumeWrite();
  }

  return {
    ...subscription,
    isSlow,
    isStoreUnavailable,
    offersDemoTrial: isDemo && !hasDemoTrial,
    purchase: (plan) => void purchase(plan).then(handleOutcome),
    restore: () => void restore().then(handleOutcome),
    startDemoTrial() {
      demoTrial.setState({ isActive: true });
      showToast({ kind: 'success', title: t('paywall.demoTrialStarted') });
      resumeWrite();
    },
    resumeWrite,
  };
}
