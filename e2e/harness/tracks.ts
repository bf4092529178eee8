import { computeDestination } from '@core/geometry/geodesic';

import { createWalkingTrack } from '../../dev/simulator/playbackTrack';

const SYABRU_BENSI = { lat: 28.165953, lon: 85.343181, altM: 1445 };

/** A straight walk east at a constant grade. */
export function createSteadyAscent(distanceM: number, climbM: number) {
  const end = {
    ...computeDestination(SYABRU_BENSI, 90, distanceM),
    altM: SYABRU_BENSI.altM + climbM,
  };
  return createWalkingTrack('Steady ascent', [SYABRU_BENSI, end]);
}
