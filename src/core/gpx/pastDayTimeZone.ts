import { formatDateTime, isSupportedTimeZone } from '@core/format/dateTime';
import { wrapLongitude } from '@core/geometry/antimeridian';
import { computeDestination } from '@core/geometry/geodesic';
import type { Position } from '@core/position';
import type { Day } from '@core/trip/trip';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { least, range } from 'd3-array';

/** The library's borders are coarse: it puts valleys 25 km inside Nepal in China's zone. */
const SAMPLE_DISTANCES_M = [10_000, 20_000, 30_000];
const SAMPLE_BEARINGS_DEG = range(0, 360, 45);

/** The zones at and around `position` that this engine supports, nearest first. */
export function listNearbyTimeZones(position: Position): string[] {
  const samples = SAMPLE_DISTANCES_M.flatMap((distanceM) =>
    SAMPLE_BEARINGS_DEG.map((bearingDeg) => computeDestination(position, bearingDeg, distanceM)),
  );
  const timeZones = [position, ...samples].map(({ lat, lon }) =>
    lookUpTimeZone(lat, wrapLongitude(lon)),
  );
  return [...new Set(timeZones)].filter(isSupportedTimeZone);
}

/**
 * GPX holds no time zone. Of `nearbyTimeZones`, prefers one that agrees with the trip's nearest day,
 * then with the phone. Zones are compared by local time, since a phone can report an alias.
 */
export function selectTimeZone(
  { startedAtMs, nearbyTimeZones }: { startedAtMs: number; nearbyTimeZones: readonly string[] },
  days: readonly Pick<Day, 'startedAtMs' | 'timeZone'>[],
  phoneTimeZone: string,
): string {
  const nearestDay = least(days, (day) => Math.abs(day.startedAtMs - startedAtMs));
  const knownTimeZone = nearestDay?.timeZone ?? phoneTimeZone;
  const formatStart = (timeZone: string): string => formatDateTime(startedAtMs, timeZone);
  const findEquivalent = (timeZone: string): string | undefined =>
    nearbyTimeZones.find((nearby) => formatStart(nearby) === formatStart(timeZone));
  return (
    findEquivalent(knownTimeZone) ??
    findEquivalent(phoneTimeZone) ??
    nearbyTimeZones[0] ??
    knownTimeZone
  );
}
