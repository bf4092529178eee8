import { computeDistanceM, isValidPosition } from '../geometry/geodesic';
import type { Fix } from '../position';
import type { TrackPoint } from '../track/trackPoint';

const MAX_ACCURACY_M = 500;
/** Half the requested spacing. Another feature can have the phone deliver a fix every few seconds. */
const MIN_SPACING_M = 250;

/** The point to store for `fix`, or null if the fix is too coarse, too old or too close. */
export function createPassivePoint(
  fix: Fix,
  previous: TrackPoint | undefined,
  sequence: number,
): TrackPoint | null {
  const { lat, lon, timeMs, accuracyM } = fix;
  if (accuracyM === null || !(accuracyM > 0 && accuracyM <= MAX_ACCURACY_M)) return null;
  if (!isValidPosition(fix) || (lat === 0 && lon === 0)) return null;
  if (previous) {
    const minDistanceM = Math.max(MIN_SPACING_M, accuracyM);
    if (timeMs <= previous.timeMs || computeDistanceM(previous, fix) < minDistanceM) return null;
  }
  return { sequence, segmentIndex: 0, lat, lon, altM: null, timeMs, accuracyM };
}
