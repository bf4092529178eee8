import { computeDistanceM } from '@core/geometry/geodesic';
import type { Position } from '@core/position';

const ANNOUNCEMENT_DISTANCE_M = 2_000;

export interface ClosurePosition extends Position {
  id: string;
  expiresAtMs: number;
}

export interface ClosureAnnouncement<Closure> {
  closure: Closure;
  distanceM: number;
}

export function filterUnexpiredClosures<Closure extends ClosurePosition>(
  closures: readonly Closure[],
  nowMs: number,
): Closure[] {
  return closures.filter(({ expiresAtMs }) => expiresAtMs > nowMs);
}

/**
 * The unexpired closures within 2 km in a straight line, nearest first, except `announcedIds`.
 * The caller stores the ids of those that it announces.
 */
export function findClosuresToAnnounce<Closure extends ClosurePosition>(
  closures: readonly Closure[],
  announcedIds: readonly string[],
  position: Position,
  nowMs: number,
): ClosureAnnouncement<Closure>[] {
  return filterUnexpiredClosures(closures, nowMs)
    .filter(({ id }) => !announcedIds.includes(id))
    .map((closure) => ({ closure, distanceM: computeDistanceM(position, closure) }))
    .filter(({ distanceM }) => distanceM <= ANNOUNCEMENT_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}
