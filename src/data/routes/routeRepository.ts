import type { FileStorage } from '@adapters/storage';
import type { Line } from '@core/geometry/line';
import { decodePolyline } from '@core/geometry/polyline';
import type { Closure, Route } from '@core/route/route';

import type { AccountStorage } from '../storage/accountStorage';
import { type JsonDocument, readCache } from '../storage/jsonDocument';
import { loadPersistedValue } from '../storage/persistedValue';

/** The routes that are stored on the phone, with their lines and closures. */
export interface RouteRepository {
  getRoutes(): Route[];
  findRoute(routeId: string): Route | undefined;
  /** Undefined until `loadContent` has found them, or they have been saved. */
  getLines(routeId: string): Line[] | undefined;
  getClosures(routeId: string): Closure[] | undefined;
  /** Reads the route's stored lines and closures into memory. */
  loadContent(routeId: string): Promise<void>;
  readEncodedLines(routeId: string): Promise<string[] | null>;
  saveRoute(route: Route, encodedLines: string[]): Promise<void>;
  saveClosures(routeId: string, closures: Closure[]): Promise<void>;
  removeRoute(routeId: string): Promise<void>;
}

/** The account's directory for a route's files. It is removed with the route. */
export function getRouteDirectoryName(routeId: string): string {
  return `routes/${encodeURIComponent(routeId)}`;
}

export async function loadRouteRepository(
  files: FileStorage,
  storage: AccountStorage,
  onChange: () => void,
): Promise<RouteRepository> {
  const routes = await loadPersistedValue(storage.getFile<Route[]>('routes.json'), []);
  const linesByRouteId = new Map<string, Line[]>();
  const closuresByRouteId = new Map<string, Closure[]>();

  const getLinesDocument = (routeId: string): JsonDocument<string[]> =>
    storage.getFile(`${getRouteDirectoryName(routeId)}/lines.json`);
  const getClosuresDocument = (routeId: string): JsonDocument<Closure[]> =>
    storage.getFile(`${getRouteDirectoryName(routeId)}/closures.json`);
  const findRoute = (routeId: string): Route | undefined =>
    routes.get().find(({ id }) => id === routeId);
  const readEncodedLines = (routeId: string): Promise<string[] | null> =>
    readCache(getLinesDocument(routeId));

  async function loadContent(routeId: string): Promise<void> {
    if (linesByRouteId.has(routeId) || !findRoute(routeId)) return;
    const encodedLines = await readEncodedLines(routeId);
    const closures = await readCache(getClosuresDocument(routeId));
    // A save during the reads is newer than what they returned.
    if (encodedLines && !linesByRouteId.has(routeId)) {
      linesByRouteId.set(routeId, encodedLines.map(decodePolyline));
    }
    if (closures && !closuresByRouteId.has(routeId)) closuresByRouteId.set(routeId, closures);
    onChange();
  }

  return {
    getRoutes: routes.get,
    findRoute,
    getLines: (routeId) => linesByRouteId.get(routeId),
    getClosures: (routeId) => closuresByRouteId.get(routeId),
    loadContent,
    readEncodedLines,
    async saveRoute(route, encodedLines) {
      await getLinesDocument(route.id).write(encodedLines);
      await routes.update((current) => [...current.filter(({ id }) => id !== route.id), route]);
      linesByRouteId.set(route.id, encodedLines.map(decodePolyline));
      onChange();
    },
    async saveClosures(routeId, closures) {
      await getClosuresDocument(routeId).write(closures);
      closuresByRouteId.set(routeId, closures);
      onChange();
    },
    async removeRoute(routeId) {
      if (!findRoute(routeId)) return;
      await routes.update((current) => current.filter(({ id }) => id !== routeId));
      linesByRouteId.delete(routeId);
      closuresByRouteId.delete(routeId);
      onChange();
      await files.deletePath(storage.getPath(getRouteDirectoryName(routeId)));
    },
  };
}
