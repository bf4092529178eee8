import { formatCompassDirection } from '@core/format/compass';
import {
  formatCount,
  formatCountWithNoun,
  formatQuantity,
  formatShortDistance,
  getDistanceParts,
  METRES_PER_UNIT,
  type Quantity,
} from '@core/format/quantity';
import type { Units } from '@core/units';
import { countries } from 'countries-list';

import type { Route } from './route';
import type { RouteMatch } from './routeMatch';

const COUNTRIES_BY_CODE: Record<string, { name: string } | undefined> = countries;

export const OFF_ROUTE_TITLE = 'You’re off the route';

/** The way from the traveller to the nearest point of the route. */
export type RouteOffset = Pick<RouteMatch, 'distanceM' | 'bearingDeg'>;

export interface DistanceLeft {
  distanceM: number;
  /** The part of the route that is behind the traveller, from 0 to 1. */
  fraction: number;
  /** True on an overview line, whose distances are scaled to the published length. */
  isApproximate: boolean;
}

export function getCountryName(code: string): string {
  return COUNTRIES_BY_CODE[code]?.name ?? code;
}

/** "Caminos de Santiago · France, Spain" or "EuroVelo · 10 countries". */
export function formatRouteOrigin(
  { source, network, countries: codes }: Route,
  maxNamedCountryCount = 3,
): string {
  if (source === 'gpx') return 'Imported · Only you can see it';
  const countryText =
    codes.length > maxNamedCountryCount
      ? formatCountWithNoun(codes.length, 'country', 'countries')
      : codes.map(getCountryName).join(', ');
  return [network, countryText].filter(Boolean).join(' · ');
}

/** "Syabru Bensi to Kyanjin Gompa", or null unless both ends are named. */
export function formatRouteEnds({ startPlace, endPlace }: Route): string | null {
  if (!startPlace || !endPlace) return null;
  return startPlace === endPlace ? `A loop from ${startPlace}` : `${startPlace} to ${endPlace}`;
}

/** "It’s 150 m to the south-east." */
export function formatRouteOffset({ distanceM, bearingDeg }: RouteOffset, units: Units): string {
  const distance = formatShortDistance(distanceM, units);
  return `It’s ${distance} to the ${formatCompassDirection(bearingDeg)}.`;
}

/** An approximate distance, such as a published length, has no decimal. */
export function getRouteDistanceParts(
  distanceM: number,
  isApproximate: boolean,
  units: Units,
): Quantity {
  if (!isApproximate) return getDistanceParts(distanceM, units);
  return { value: formatCount(distanceM / METRES_PER_UNIT[units]), unit: units };
}

/** "13.9 km", or "~412 km" on an overview line. */
export function formatDistanceLeft(
  { distanceM, isApproximate }: DistanceLeft,
  units: Units,
): string {
  const distance = formatQuantity(getRouteDistanceParts(distanceM, isApproximate, units));
  return isApproximate ? `~${distance}` : distance;
}
