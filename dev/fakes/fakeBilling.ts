import { NO_ENTITLEMENT, type Entitlement } from '../../src/domain/entitlement';
import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type SubscriptionPlan,
} from '../../src/services/billing';

const DAY_MS = 86_400_000;
const PLAN_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

export interface FakeBilling extends Billing {
  setEntitlement(entitlement: Entitlement): void;
  /** What `restore` finds, as after a purchase on another phone. */
  setRestorableEntitlement(entitlement: Entitlement | null): void;
  /** How purchases and restores end. `unavailable` also fails `getStatus`. */
  setOutcome(outcome: 'success' | BillingErrorCode): void;
  setDelay(milliseconds: number): void;
  expireSubscription(): void;
}

export function createProEntitlement(plan: SubscriptionPlan): Entitlement {
  return { isPro: true, expiresAt: Date.now() + PLAN_DURATIONS_MS[plan], productId: `pro.${plan}` };
}

export function createFakeBilling(): FakeBilling {
  let entitlement = NO_ENTITLEMENT;
  let restorableEntitlement: Entitlement | null = null;
  let outcome: 'success' | BillingErrorCode = 'success';
  let delayMs = 0;

  async function completeTransaction(result: Entitlement): Promise<Entitlement> {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome !== 'success') throw new BillingError(outcome);
    entitlement = result;
    return entitlement;
  }

  return {
    async getStatus() {
      if (outcome === 'unavailable') throw new BillingError(outcome);
      return entitlement;
    },
    purchase: (plan) => completeTransaction(createProEntitlement(plan)),
    restore: () => completeTransaction(restorableEntitlement ?? entitlement),
    setEntitlement(value) {
      entitlement = value;
    },
    setRestorableEntitlement(value) {
      restorableEntitlement = value;
    },
    setOutcome(value) {
      outcome = value;
    },
    setDelay(milliseconds) {
      delayMs = milliseconds;
    },
    expireSubscription() {
      entitlement = { ...entitlement, isPro: false, expiresAt: Date.now() - DAY_MS };
    },
  };
}
