import { simplifyItems } from '@core/geometry/simplify';

import { addTrackPoint, INITIAL_DAY_STATS } from './dayStats';
import type { ProfileSample } from './grade';
import type { TrackPoint } from './trackPoint';

const TOLERANCE_M = 2;

/** Altitude against the day's counted distance. */
export type Profile = ProfileSample[];

/** Missing and rejected altitudes are left out. */
export function buildProfile(points: readonly TrackPoint[]): Profile {
  const profile: Profile = [];
  let stats = INITIAL_DAY_STATS;
  let segmentStartIndex = 0;
  points.forEach((point, index) => {
    stats = addTrackPoint(stats, point);
    if (!stats.segment) return;
    const { pointCount, lastPoint, distanceM, uncountedDistanceM, altitude } = stats.segment;
    if (pointCount === 1) segmentStartIndex = profile.length;
    if (lastPoint.altM === null) return;
    // An unconfirmed altitude replaces the segment's first one, which was an outlier.
    if (!altitude.isConfirmed) profile.length = segmentStartIndex;
    const isSegmentEnd = points[index + 1]?.segmentIndex !== point.segmentIndex;
    if (uncountedDistanceM === 0 || isSegmentEnd) {
      const dayDistanceM = stats.endedSegmentTotals.distanceM + distanceM + uncountedDistanceM;
      profile.push([dayDistanceM, lastPoint.altM]);
    }
  });
  return simplifyItems(profile, ([x, y]) => ({ x, y }), TOLERANCE_M);
}
