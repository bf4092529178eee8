import { useAdapters } from '@adapters/AdaptersContext';
import { filterUnexpiredClosures } from '@core/route/closures';
import { matchesRouteFilter, type RouteFilter } from '@core/route/routeFilter';
import { useServices } from '@features/shell/ServicesContext';
import { getFailureStatus } from '@state/loadStatus';
import type { ListedRoute, RouteFacet } from '@state/routes/types';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

const SEARCH_DELAY_MS = 250;

export interface RouteList {
  /** Without the server's list, these are the stored routes. */
  routes: ListedRoute[];
  status: 'loading' | 'loaded' | 'offline' | 'failed';
  networks: RouteFacet[];
  countries: RouteFacet[];
  refresh: () => Promise<unknown>;
  loadNextPage: () => void;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}

function getListStatus(error: Error | null, isLoading: boolean): RouteList['status'] {
  if (error) return getFailureStatus(error);
  return isLoading ? 'loading' : 'loaded';
}

/** The server's and this phone's routes that match `filter`, with `firstRouteId` at the top. */
export function useRouteList(filter: RouteFilter, firstRouteId: string | null): RouteList {
  const { routes: service } = useServices();
  const storedRoutes = useStore(service.store, (state) => state.storedRoutes);
  const deletedRouteIds = useStore(service.store, (state) => state.deletedRouteIds);
  const contentByRouteId = useStore(service.store, (state) => state.contentByRouteId);
  const nowMs = useAdapters().clock.getNowMs();
  const search = useDebouncedText(filter.search.trim());
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['routes', search, filter.network, filter.country],
      queryFn: ({ pageParam }) => service.fetchPage({ ...filter, search }, pageParam),
      initialPageParam: 0,
      getNextPageParam: (page) => page.nextOffset,
      placeholderData: keepPreviousData,
    });

  const listedRoutes = data?.pages.flatMap((page) => page.routes) ?? [];
  const unlistedRoutes = storedRoutes
    .filter((route) => !data || route.source === 'gpx' || route.id === firstRouteId)
    .filter((route) => matchesRouteFilter(route, filter))
    .filter((route) => !listedRoutes.some(({ id }) => id === route.id))
    .map((route) => ({
      ...route,
      closureCount: filterUnexpiredClosures(contentByRouteId[route.id]?.closures ?? [], nowMs)
        .length,
    }));
  const routes = [...unlistedRoutes, ...listedRoutes].filter(
    ({ id, source }) => !deletedRouteIds.includes(id) && (!filter.isMineOnly || source === 'gpx'),
  );
  return {
    routes: [
      ...routes.filter(({ id }) => id === firstRouteId),
      ...routes.filter(({ id }) => id !== firstRouteId),
    ],
    status: getListStatus(error, isPending),
    networks: data?.pages[0]?.networks ?? [],
    countries: data?.pages[0]?.countries ?? [],
    refresh: useCallback(() => refetch({ cancelRefetch: false }), [refetch]),
    loadNextPage() {
      const hasReachedLibrary = listedRoutes.at(-1)?.source === 'library';
      const isComplete = !hasNextPage || (filter.isMineOnly && hasReachedLibrary);
      if (!isComplete && !isFetching) void fetchNextPage();
    },
  };
}
