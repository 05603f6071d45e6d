import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import type { Billing, SubscriptionPlan } from '../services/billing';
import type { ValueStorage } from './valueStorage';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = z.object({
  isPro: z.boolean(),
  expiresAt: z.number().nullable(),
  productId: z.string().nullable(),
});

export type TransactionKind = 'purchase' | 'restore';

export interface EntitlementState {
  entitlement: Entitlement;
  /** The transaction in progress. It outlives the screen that started it. */
  transaction: TransactionKind | null;
  /** Keeps the cached entitlement when the store cannot be reached. */
  refresh(): Promise<void>;
  /** Rejects with a `BillingError` and leaves the entitlement unchanged. */
  purchase(plan: SubscriptionPlan): Promise<Entitlement>;
  /** Rejects with a `BillingError` and leaves the entitlement unchanged. */
  restore(): Promise<Entitlement>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export async function loadEntitlementStore(
  values: ValueStorage,
  billing: Billing,
): Promise<EntitlementStore> {
  const cachedEntitlement = await values.read(ENTITLEMENT_KEY, entitlementSchema);

  return createStore<EntitlementState>((set, get) => {
    function saveEntitlement(entitlement: Entitlement): Entitlement {
      set({ entitlement });
      values.write(ENTITLEMENT_KEY, entitlement);
      return entitlement;
    }

    async function runTransaction(
      transaction: TransactionKind,
      request: () => Promise<Entitlement>,
    ): Promise<Entitlement> {
      set({ transaction });
      try {
        return saveEntitlement(await request());
      } finally {
        set({ transaction: null });
      }
    }

    return {
      entitlement: cachedEntitlement ?? NO_ENTITLEMENT,
      transaction: null,
      async refresh() {
        const entitlementBefore = get().entitlement;
        const status = await billing.getStatus().catch(() => null);
        // A purchase that finished meanwhile is newer than this status.
        if (status && get().entitlement === entitlementBefore) saveEntitlement(status);
      },
      purchase: (plan) => runTransaction('purchase', () => billing.purchase(plan)),
      restore: () => runTransaction('restore', () => billing.restore()),
    };
  });
}
