import type { Entitlement } from '../domain/entitlement';

export type SubscriptionPlan = 'monthly' | 'yearly';

export type BillingErrorCode = 'cancelled' | 'failed' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The seam for a store-billing adapter. Every method rejects with a `BillingError`. */
export interface Billing {
  getStatus(): Promise<Entitlement>;
  purchase(plan: SubscriptionPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
