import type { Profile } from './profile';
import { extent } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';

/** A smaller range would draw the GPS noise of a flat day as mountains. */
const MIN_ALTITUDE_RANGE_M = 100;
const BASE_RATIO = 0.15;

export interface ProfileScales {
  /** Distance in metres to pixels. */
  x: ScaleLinear<number, number>;
  /** Altitude in metres to pixels. */
  y: ScaleLinear<number, number>;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function createProfileScales(profile: Profile, area: PlotArea): ProfileScales {
  const [minAltM = 0, maxAltM = 0] = extent(profile, ([, altM]) => altM);
  const rangeM = Math.max(maxAltM - minAltM, MIN_ALTITUDE_RANGE_M);
  return {
    x: scaleLinear([0, profile.at(-1)?.[0] ?? 0], [area.left, area.right]).clamp(true),
    y: scaleLinear([minAltM - rangeM * BASE_RATIO, minAltM + rangeM], [area.bottom, area.top]),
  };
}
