import { useAdapters } from '@adapters/AdaptersContext';
import { filterUnexpiredClosures } from '@core/route/closures';
import type { Closure } from '@core/route/route';
import { usePals } from '@features/pals/usePals';
import { useServices } from '@features/shell/ServicesContext';
import type { RouteContent } from '@state/routes/types';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** The route's content if it is in memory. */
export function useRouteContent(routeId: string | null): RouteContent | undefined {
  return useStore(useServices().routes.store, (state) =>
    routeId === null ? undefined : state.contentByRouteId[routeId],
  );
}

/** Loads the route from the phone and the server, and again after a block or an outage. */
export function useLoadedRouteContent(routeId: string): RouteContent | undefined {
  const { events, routes } = useServices();
  const visibilityVersion = usePals((state) => state.visibilityVersion);
  useEffect(() => {
    const loadRoute = (): void => void routes.loadRoute(routeId);
    loadRoute();
    return events.retryRequested.subscribe(loadRoute);
  }, [events, routes, routeId, visibilityVersion]);
  return useRouteContent(routeId);
}

export function useUnexpiredClosures(content: RouteContent | undefined): Closure[] {
  const nowMs = useAdapters().clock.getNowMs();
  return filterUnexpiredClosures(content?.closures ?? [], nowMs);
}
