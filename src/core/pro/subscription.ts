import { DAY_MS } from '@core/durations';

export type ProPlan = 'monthly' | 'yearly';

/**
 * `renewalDue`: the paid period is over and the store has not been asked about a renewal since,
 * as on a trail without signal.
 */
export type SubscriptionStatus = 'free' | 'active' | 'renewalDue' | 'lapsed';

export interface SubscriptionTimes {
  /** Null if the account never had Pro. */
  proExpiresAtMs: number | null;
  /** When the store's current receipt was last compared with the server. */
  renewalCheckedAtMs: number | null;
}

const RENEWAL_CHECK_INTERVAL_MS = DAY_MS;

export function getSubscriptionStatus(
  { proExpiresAtMs, renewalCheckedAtMs }: SubscriptionTimes,
  nowMs: number,
): SubscriptionStatus {
  if (proExpiresAtMs === null) return 'free';
  if (proExpiresAtMs > nowMs) return 'active';
  return (renewalCheckedAtMs ?? 0) < proExpiresAtMs ? 'renewalDue' : 'lapsed';
}

/** The server learns of a renewal or a refund only from a receipt that the app sends again. */
export function isRenewalCheckDue(times: SubscriptionTimes, nowMs: number): boolean {
  const status = getSubscriptionStatus(times, nowMs);
  if (status === 'free') return false;
  const elapsedMs = Math.abs(nowMs - (times.renewalCheckedAtMs ?? 0));
  return status === 'renewalDue' || elapsedMs >= RENEWAL_CHECK_INTERVAL_MS;
}

/** Rounded down, so that the saving is never overstated. */
export function computeYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  return Math.floor((1 - yearlyPrice / (monthlyPrice * 12)) * 100);
}
