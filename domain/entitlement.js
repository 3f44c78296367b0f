import { getCurrentTimestamp } from '../utils/dates';

export const createFreeEntitlement = () => ({
  isPro: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  verifiedAt: getCurrentTimestamp(),
});

/** What Billing's `purchase` rejects with when the user closes the store's dialog. */
export class PurchaseCancelledError extends Error {}
