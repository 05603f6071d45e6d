import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import {
  getSubscriptionStatus,
  type Entitlement,
  type SubscriptionStatus,
} from '../domain/entitlement';
import { BillingError, type BillingErrorCode, type SubscriptionPlan } from '../services/billing';
import type { TransactionKind } from '../stores/entitlementStore';
import type { ToastMessage } from '../stores/overlayStore';
import { useStores } from './appContext';
import { useFormatters } from './useFormatters';
import { useToast } from './useToast';

export type TransactionOutcome = 'purchased' | 'restored' | 'nothingToRestore' | BillingErrorCode;

const TOAST_KINDS: Record<TransactionOutcome, ToastMessage['kind']> = {
  purchased: 'success',
  restored: 'success',
  nothingToRestore: 'info',
  cancelled: 'info',
  failed: 'error',
  unavailable: 'error',
};

export interface Subscription {
  status: SubscriptionStatus;
  /** The status in a sentence, with the expiry date if there is one. */
  statusDetail: string;
  transaction: TransactionKind | null;
  /** Shows the outcome as a toast. Resolves to `null` if another transaction is in progress. */
  purchase(plan: SubscriptionPlan): Promise<TransactionOutcome | null>;
  /** Shows the outcome as a toast. Resolves to `null` if another transaction is in progress. */
  restore(): Promise<TransactionOutcome | null>;
}

export function useSubscription(): Subscription {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const store = useStores().entitlement;
  const { entitlement, transaction, purchase, restore } = useStore(store);
  const status = useStore(store, (state) => getSubscriptionStatus(state.entitlement, Date.now()));

  async function runTransaction(
    kind: TransactionKind,
    request: () => Promise<Entitlement>,
    outcomes: { active: TransactionOutcome; inactive: TransactionOutcome },
  ): Promise<TransactionOutcome | null> {
    if (store.getState().transaction) return null;
    AccessibilityInfo.announceForAccessibility(t(`paywall.progress.${kind}`));
    const outcome = await request().then(
      (result) =>
        getSubscriptionStatus(result, Date.now()) === 'active'
          ? outcomes.active
          : outcomes.inactive,
      (error: unknown) => (error instanceof BillingError ? error.code : 'failed'),
    );
    showToast({
      kind: TOAST_KINDS[outcome],
      title: t(`paywall.outcomes.${outcome}.title`),
      detail: t(`paywall.outcomes.${outcome}.detail`),
    });
    return outcome;
  }

  function describeStatus(): string {
    if (status === 'free') return t('paywall.status.free');
    if (entitlement.expiresAt === null) return t('paywall.status.activeWithoutExpiry');
    return t(`paywall.status.${status}`, { date: formatDate(entitlement.expiresAt) });
  }

  return {
    status,
    statusDetail: describeStatus(),
    transaction,
    purchase: (plan) =>
      runTransaction('purchase', () => purchase(plan), { active: 'purchased', inactive: 'failed' }),
    restore: () =>
      runTransaction('restore', restore, { active: 'restored', inactive: 'nothingToRestore' }),
  };
}
