export interface Entitlement {
  isPro: boolean;
  /** Epoch milliseconds. */
  expiresAt: number | null;
  productId: string | null;
}

export const NO_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null, productId: null };

export type SubscriptionStatus = 'free' | 'active' | 'expired';

export function getSubscriptionStatus(entitlement: Entitlement, now: number): SubscriptionStatus {
  if (entitlement.expiresAt !== null && entitlement.expiresAt <= now) return 'expired';
  return entitlement.isPro ? 'active' : 'free';
}
