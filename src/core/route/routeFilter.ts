import type { Route } from './route';

export interface RouteFilter {
  search: string;
  network: string | null;
  country: string | null;
  isMineOnly: boolean;
}

export const EMPTY_ROUTE_FILTER: RouteFilter = {
  search: '',
  network: null,
  country: null,
  isMineOnly: false,
};

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** The server's search, for routes stored on the phone: every word, ignoring case and accents. */
export function matchesRouteFilter(route: Route, filter: RouteFilter): boolean {
  const text = normalizeText(
    [route.name, route.network, route.startPlace, route.endPlace].join(' '),
  );
  const words = normalizeText(filter.search).split(/\s+/);
  return (
    words.every((word) => text.includes(word)) &&
    (filter.network === null || route.network === filter.network) &&
    (filter.country === null || route.countries.includes(filter.country)) &&
    (!filter.isMineOnly || route.source === 'gpx')
  );
}
