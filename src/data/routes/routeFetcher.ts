import { decodePolyline } from '@core/geometry/polyline';
import { createThumbnailLines } from '@core/route/importedRoute';
import type { Route } from '@core/route/route';
import type { RouteFilter } from '@core/route/routeFilter';

import type { ApiClient } from '../api/apiClient';
import { ApiError, isDeletedError } from '../api/apiError';
import type { Schemas } from '../api/apiTypes';
import type { ClosurePhotos } from './closurePhotos';
import { isRouteDeletionPending, type RouteQueue } from './routeQueue';
import type { RouteRepository } from './routeRepository';
import { parseClosure, parseRoute } from './routeResponses';

/** The lines of a surveyed national trail are several megabytes. */
const LINES_TIMEOUT_MS = 120_000;

export type RouteFacet = Schemas['RouteFacet'];

export interface ListedRoute extends Route {
  closureCount: number;
}

export interface RoutePage {
  routes: ListedRoute[];
  nextOffset: number | null;
  networks: RouteFacet[];
  countries: RouteFacet[];
}

/** Keeps the stored routes equal to the server's. */
export interface RouteFetcher {
  /** Does not apply `isMineOnly`: the account's own routes come first in the list. */
  fetchPage(filter: RouteFilter, offset: number): Promise<RoutePage>;
  /** Stores the route's closures, and its lines unless the stored ones are current. */
  fetchRoute(routeId: string): Promise<void>;
  fetchClosures(routeId: string): Promise<void>;
}

interface RouteFetcherOptions {
  api: ApiClient;
  photos: ClosurePhotos;
  queue: RouteQueue;
  repository: RouteRepository;
}

export function createRouteFetcher(options: RouteFetcherOptions): RouteFetcher {
  const { api, photos, queue, repository } = options;
  const listedVersions = new Map<string, string>();

  async function fetchPage(filter: RouteFilter, offset: number): Promise<RoutePage> {
    const { routes, nextOffset, networks, countries, deletedRouteIds } = await api.send({
      endpoint: 'GET /routes',
      query: {
        search: filter.search,
        network: filter.network ?? undefined,
        country: filter.country ?? undefined,
        offset,
      },
      acknowledgement: { field: 'routes' },
    });
    for (const routeId of deletedRouteIds) await repository.removeRoute(routeId);
    for (const { id, version } of routes) listedVersions.set(id, version);
    const listedRoutes = routes.map((route) => ({
      ...parseRoute(route, route.thumbnailLines),
      closureCount: route.closureCount,
    }));
    return { routes: listedRoutes, nextOffset, networks, countries };
  }

  /** An imported route never changes, and the list reports a library route's new version. */
  function hasCurrentLines(routeId: string): boolean {
    const route = repository.findRoute(routeId);
    if (!route || !repository.getLines(routeId)) return false;
    const listedVersion = listedVersions.get(routeId) ?? route.version;
    return route.source === 'gpx' || listedVersion === route.version;
  }

  async function fetchLines(id: string): Promise<void> {
    const response = await api.send(
      { endpoint: 'GET /routes/{id}', params: { id }, acknowledgement: { field: 'id', value: id } },
      { timeoutMs: LINES_TIMEOUT_MS },
    );
    if (isRouteDeletionPending(queue.getPending(), id)) return;
    const { lines, lengthM, version } = response;
    const thumbnailLines = createThumbnailLines(lines.map(decodePolyline), lengthM);
    await repository.saveRoute(parseRoute(response, thumbnailLines), lines);
    listedVersions.set(id, version);
  }

  async function fetchClosures(id: string): Promise<void> {
    const closuresAtRequest = repository.getClosures(id);
    const response = await api.send({
      endpoint: 'GET /routes/{id}/closures',
      params: { id },
      acknowledgement: { field: 'routeId', value: id },
    });
    // A write acknowledged since the request may be missing from the response.
    if (repository.getClosures(id) !== closuresAtRequest || !repository.findRoute(id)) return;
    const closures = response.closures.map(parseClosure);
    await repository.saveClosures(id, closures);
    await photos.removePhotosExcept(id, closures);
  }

  async function fetchRoute(routeId: string): Promise<void> {
    await repository.loadContent(routeId);
    const isUploadPending = queue
      .getPending()
      .some((write) => write.kind === 'routeUpload' && write.routeId === routeId);
    if (isUploadPending) return;
    try {
      if (!hasCurrentLines(routeId)) await fetchLines(routeId);
      await fetchClosures(routeId);
    } catch (error) {
      // A kill between storing an imported route and queueing it leaves the route unsent.
      const isUnknown = error instanceof ApiError && error.status === 404;
      if (isUnknown && repository.findRoute(routeId)?.source === 'gpx') {
        return queue.enqueue({ kind: 'routeUpload', routeId });
      }
      if (isDeletedError(error)) await repository.removeRoute(routeId);
      throw error;
    }
  }

  return { fetchPage, fetchRoute, fetchClosures };
}
