import type { Closure, Route } from '@core/route/route';

import type { Schemas } from '../api/apiTypes';

export function parseRoute(route: Schemas['Route'], thumbnailLines: string[]): Route {
  return {
    id: route.id,
    name: route.name,
    source: route.source,
    network: route.network,
    countries: route.countries,
    activity: route.activity,
    startPlace: route.startPlace,
    endPlace: route.endPlace,
    attribution: route.attribution,
    lengthM: route.lengthM,
    isOverview: route.isOverview,
    isPartial: route.isPartial,
    closureRangeM: route.closureRangeM,
    version: route.version,
    thumbnailLines,
  };
}

export function parseClosure(closure: Schemas['Closure']): Closure {
  const { id, lat, lon, note, isMine } = closure;
  const createdAtMs = Date.parse(closure.createdAt);
  const expiresAtMs = Date.parse(closure.expiresAt);
  return { id, lat, lon, note, isMine, isPending: false, createdAtMs, expiresAtMs };
}
