import { randomUUID } from 'node:crypto';

import { toCoordinate } from '@core/geometry/line';
import { encodePolyline } from '@core/geometry/polyline';
import type { Position } from '@core/position';
import { createImportedRoute } from '@core/route/importedRoute';
import { CLOSURE_LIFETIME_MS } from '@core/route/route';
import type { Schemas } from '@data/api/apiTypes';

import { createPosition } from '../fixtures/fixes';
import { START_TIME_MS } from './fakeClock';
import type { FakeServer } from './fakeServer';
import { createError } from './fakeTripRoutes';

/** A straight line of `lengthM` north from `start`. */
export function createNorthwardLine(start: Position, lengthM: number) {
  return [start, createPosition(lengthM, 0, start)].map(toCoordinate);
}

/** Adds the route and closure endpoints to `server`, and returns their tables. */
export function addRouteEndpoints(server: FakeServer) {
  const routes = new Map<string, Schemas['RouteDetail']>();
  const closures = new Map<string, Schemas['Closure'] & { routeId: string }>();
  const deletedIds = new Set<string>();

  function storeRoute(id: string, fields: object) {
    const defaults = createImportedRoute(id, { name: 'Ridge Way', lengthM: 0, lines: [] });
    routes.set(id, { ...defaults, slug: null, version: '1', lines: [], ...fields });
    return routes.get(id)!;
  }

  function storeClosure(fields: { id: string; routeId: string; createdAt: string }) {
    const expiresAt = new Date(Date.parse(fields.createdAt) + CLOSURE_LIFETIME_MS).toISOString();
    const defaults = { lat: 0, lon: 0, note: '', widthPx: 4, heightPx: 3, isMine: false };
    closures.set(fields.id, { ...defaults, expiresAt, ...fields });
    return closures.get(fields.id)!;
  }

  function requireRoute(id: string) {
    if (deletedIds.has(id)) throw createError(410, 'deleted');
    if (!routes.has(id)) throw createError(404, 'not_found');
    return routes.get(id)!;
  }

  function deleteRow(rows: Map<string, unknown>, id: string) {
    if (!rows.delete(id) && !deletedIds.has(id)) throw createError(404, 'not_found');
    deletedIds.add(id);
    return { id };
  }

  const listClosures = (id: string) =>
    [...closures.values()].filter(({ routeId }) => routeId === id);

  Object.assign(server.routes, {
    'GET /routes': () => ({
      routes: [...routes.values()].map((route) => ({
        ...route,
        thumbnailLines: route.lines,
        closureCount: listClosures(route.id).length,
      })),
      nextOffset: null,
      networks: [],
      countries: [],
      deletedRouteIds: [...deletedIds],
    }),
    'GET /routes/{id}': ({ id }) => requireRoute(id),
    'PUT /routes/{id}': ({ id, body }) => routes.get(id) ?? storeRoute(id, body),
    'DELETE /routes/{id}': ({ id }) => deleteRow(routes, id),
    'GET /routes/{id}/closures': ({ id }) => ({
      routeId: requireRoute(id).id,
      closures: listClosures(id),
    }),
    'POST /closures': ({ body }) => {
      const fields = Object.fromEntries(body);
      requireRoute(fields.routeId);
      const position = { lat: Number(fields.lat), lon: Number(fields.lon) };
      return storeClosure({ ...fields, ...position, isMine: true });
    },
    'DELETE /closures/{id}': ({ id }) => deleteRow(closures, id),
  } satisfies FakeServer['routes']);

  return {
    routes,
    closures,
    deleteRoute: (id: string) => deleteRow(routes, id),
    /** A library route of 10 km north from `start`. Returns its id. */
    addLibraryRoute(start: Position, overrides: Partial<Schemas['RouteDetail']> = {}) {
      const lines = [encodePolyline(createNorthwardLine(start, 10_000))];
      const fields = { source: 'library', countries: ['ES'], lengthM: 10_000, lines };
      return storeRoute(randomUUID(), { ...fields, ...overrides }).id;
    },
    /** Another traveller's closure. */
    addClosure(routeId: string, fields: Position & { note: string }) {
      const createdAt = new Date(START_TIME_MS).toISOString();
      return storeClosure({ id: randomUUID(), routeId, createdAt, ...fields });
    },
  };
}
