import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createFreeEntitlement } from '../domain/entitlement';

const SUBSCRIPTION_PAGE_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

/** The Billing (docs/billing.md) of a build without store billing: no plans, and no Pro. */
export const unconnectedBilling = {
  getPlans: async () => [],
  purchase: async (planId) => {
    throw new Error(`Plan ${planId} is not for sale: store billing is not connected`);
  },
  restore: async () => createFreeEntitlement(),
  getEntitlement: async () => createFreeEntitlement(),
  manage: () => openURL(SUBSCRIPTION_PAGE_URL),
};
