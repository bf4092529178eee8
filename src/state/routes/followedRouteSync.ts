import { MINUTE_MS } from '@core/durations';
import { hasElapsed } from '@data/async/deadline';
import { createRetryLoop } from '@data/async/retryLoop';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { PalsService } from '../pals/types';
import type { FollowingState, RoutesService } from './types';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_DELAY_MS = 60_000;

/** Keeps the followed route's lines, closures and photos on the phone and current. */
export function connectFollowedRouteSync(
  { adapters: { clock }, events }: ServiceContext,
  { pals, routes }: { pals: PalsService; routes: RoutesService },
  store: StoreApi<FollowingState>,
): void {
  let lastRefresh: { routeId: string; atMs: number } | null = null;

  async function refreshRoute(): Promise<void> {
    const { routeId } = store.getState();
    if (routeId === null) return;
    if (lastRefresh?.routeId === routeId) {
      if (!hasElapsed(clock, lastRefresh.atMs, REFRESH_INTERVAL_MS)) return;
    }
    const status = await routes.loadRoute(routeId);
    if (status === 'offline' || status === 'failed') {
      throw new Error(`The followed route could not be loaded, status: ${status}`);
    }
    lastRefresh = { routeId, atMs: clock.getNowMs() };
    const closures = routes.store.getState().contentByRouteId[routeId]?.closures ?? [];
    // A photo that fails is downloaded at the next refresh, or when it is shown.
    await Promise.allSettled(
      closures.map((closure) => routes.fetchClosurePhotoUri(routeId, closure)),
    );
  }

  const loop = createRetryLoop({
    clock,
    attempt: refreshRoute,
    getRetryDelayMs: () => RETRY_DELAY_MS,
  });

  function refreshNow(): void {
    lastRefresh = null;
    void loop.runNow();
  }

  store.subscribe((state, previousState) => {
    if (state.routeId !== previousState.routeId) refreshNow();
  });
  // Only the server knows which other closures a block covers.
  pals.store.subscribe((state, previousState) => {
    if (state.visibilityVersion !== previousState.visibilityVersion) refreshNow();
  });
  events.retryRequested.subscribe(refreshNow);
  events.fixReceived.subscribe(() => void loop.runIfDue());
}
