import { NO_ENTITLEMENT } from '../../domain/entitlement';
import { BillingError, type Billing } from '../billing';

/** The `Billing` of a build that has no store adapter. It never grants Pro. */
export const unavailableBilling: Billing = {
  getStatus: () => Promise.resolve(NO_ENTITLEMENT),
  purchase: () => Promise.reject(new BillingError('unavailable')),
  restore: () => Promise.reject(new BillingError('unavailable')),
};
