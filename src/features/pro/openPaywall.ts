import { router } from 'expo-router';

/** The benefit that the traveller asked for. */
export type PaywallReason = 'photos' | 'tripMode' | 'reel' | 'stats';

/** Opens above the current screen, which keeps its state. */
export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: '/pro', params: reason && { reason } });
}
