import type { Billing } from '@adapters/billing';

/** The app links no store billing library, so a release build cannot sell or restore Pro. */
export const unavailableBilling: Billing = {
  offerings: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
