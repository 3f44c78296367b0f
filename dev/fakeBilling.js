import { createFreeEntitlement, PurchaseCancelledError } from '../domain/entitlement';
import { HOUR_MS } from '../constants/limits';
import { waitForDelay } from '../utils/delay';

// Outside the app's prefix, so that it survives "Delete all data" as a store account does.
const STORAGE_KEY = 'fakeBilling:entitlement';
const SLOW_DELAY_MS = 30000;
const TRIAL_DAYS = 7;

const PLANS = [
  { id: 'yearly', priceText: '$29.99', weeklyPriceText: '$0.58', trialDays: TRIAL_DAYS },
  { id: 'weekly', priceText: '$1.99', weeklyPriceText: null, trialDays: 0 },
];

export const BILLING_BEHAVIORS = ['normal', 'cancelled', 'networkError', 'slow', 'noPlans'];

/** A Billing that keeps its Entitlement in `keyValueStore`. Set `behavior` to simulate a failure. */
export function createFakeBilling(keyValueStore, onManage) {
  async function simulateRequest() {
    if (billing.behavior === 'slow') await waitForDelay(SLOW_DELAY_MS);
    if (billing.behavior === 'networkError') throw new Error('Simulated billing network error');
  }

  async function readEntitlement() {
    await simulateRequest();
    return JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) ?? createFreeEntitlement();
  }

  const billing = {
    behavior: 'normal',

    async getPlans() {
      await simulateRequest();
      return billing.behavior === 'noPlans' ? [] : PLANS;
    },

    async purchase(planId) {
      await simulateRequest();
      if (billing.behavior === 'cancelled') throw new PurchaseCancelledError();
      return billing.grantPlan(planId);
    },

    restore: readEntitlement,
    getEntitlement: readEntitlement,
    manage: async () => onManage(),

    /** The yearly trial and the weekly period both last seven days. */
    async grantPlan(planId) {
      const entitlement = {
        ...createFreeEntitlement(),
        isPro: true,
        plan: planId,
        inTrial: planId === 'yearly',
        expiresAt: new Date(Date.now() + TRIAL_DAYS * 24 * HOUR_MS).toISOString(),
      };
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entitlement));
      return entitlement;
    },

    lapseSubscription: () => keyValueStore.removeItem(STORAGE_KEY),
  };
  return billing;
}
