import type { ProPlan, SubscriptionStatus } from '@core/pro/subscription';
import type { StoreApi } from 'zustand/vanilla';

export interface ProState {
  /** Follows the phone's clock, so Pro also ends while the phone is offline. */
  status: SubscriptionStatus;
  proExpiresAtMs: number | null;
  plan: ProPlan | null;
  /** The trip that has trip mode without Pro, including one that is not uploaded yet. */
  freeTripId: string | null;
  /** A receipt is waiting for the server. It is retried, also after a restart. */
  hasPendingPurchase: boolean;
}

export type PurchaseOutcome =
  | 'activated'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'unavailable'
  | 'notFound'
  | 'expired'
  | 'inUse'
  | 'invalid';

export interface ProService {
  store: StoreApi<ProState>;
  /** `offeringId` is from `Billing.offerings`. A store's failure is an outcome too. */
  purchasePlan(offeringId: string): Promise<PurchaseOutcome>;
  restorePurchase(): Promise<PurchaseOutcome>;
}
