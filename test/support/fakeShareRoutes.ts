import { randomUUID } from 'node:crypto';

import type { RouteHandler } from './fakeServer';

export interface FakeShare {
  id: string;
  tripId: string;
  ownerId: string;
  url: string;
  anonymous: boolean;
}

/** `shares` is keyed by trip id. */
export function createShareRoutes(shares: Map<string, FakeShare>) {
  const endedIds = new Set<unknown>();
  const getTripShare = (tripId: string) => ({ tripId, share: shares.get(tripId) ?? null });

  const routes: Record<string, RouteHandler> = {
    'GET /shares': ({ user }) => ({
      shares: [...shares.values()].filter(({ ownerId }) => ownerId === user.id),
    }),
    'POST /trips/{id}/share': ({ id: tripId, body: { id, anonymous }, user }) => {
      const url = `https://api.test/live-map/${randomUUID()}`;
      const share = shares.get(tripId) ?? { id, tripId, ownerId: user.id, url };
      if (!endedIds.has(id)) shares.set(tripId, { ...share, anonymous });
      return getTripShare(tripId);
    },
    'DELETE /trips/{id}/share': ({ id: tripId, query }) => {
      endedIds.add(query?.shareId);
      if (shares.get(tripId)?.id === query?.shareId) shares.delete(tripId);
      return getTripShare(tripId);
    },
  };
  return routes;
}
