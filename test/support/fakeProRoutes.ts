import type { Receipt } from '@adapters/billing';
import type { Schemas } from '@data/api/apiTypes';

import type { RouteHandler } from './fakeServer';
import type { createTripTables } from './fakeTripRoutes';

/** A receipt that the fake server accepts. */
export function createReceipt(expiresAtMs: number): Receipt {
  return { store: 'appStore', token: new Date(expiresAtMs).toISOString() };
}

/** Entitlements and passive points. The free trip is the user's oldest. */
export function createFakePro({ trips }: ReturnType<typeof createTripTables>) {
  const passivePoints = new Map<string, Schemas['TrackPoint']>();

  const getEntitlements: RouteHandler = ({ user }) => ({
    isPro: user.isPro,
    proExpiresAt: user.proExpiresAt,
    plan: user.proExpiresAt ? 'monthly' : null,
    freeTripId: [...trips.values()].find(({ ownerId }) => ownerId === user.id)?.id ?? null,
  });

  const routes: Record<string, RouteHandler> = {
    'GET /entitlements': getEntitlements,
    'POST /entitlements/verify': (input) => {
      Object.assign(input.user, { isPro: true, proExpiresAt: input.body.token });
      return getEntitlements(input);
    },
    'POST /trips/{id}/passive-points': ({ id, body }) => {
      for (const point of body.points) passivePoints.set(`${id}/${point.sequence}`, point);
      return { tripId: id, acknowledgedSequence: body.points.at(-1).sequence, rejectedPoints: [] };
    },
  };
  return { passivePoints, routes };
}
