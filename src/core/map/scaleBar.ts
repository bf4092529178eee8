import { formatCount, METRES_PER_UNIT, SHORT_UNITS } from '../format/quantity';
import type { Units } from '../units';
import { getMetresPerPixel } from './projection';

export interface ScaleBar {
  widthPx: number;
  label: string;
}

/** The largest of 1, 2, 5, 10, 20, 50 and so on that does not exceed `limit`. */
function floorToRoundNumber(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((multiple) => multiple * magnitude <= limit) ?? 1);
}

/** The longest round distance that fits in `maxWidthPx` at latitude `lat`. */
export function computeScaleBar(
  lat: number,
  zoom: number,
  units: Units,
  maxWidthPx: number,
): ScaleBar {
  const metresPerPixel = getMetresPerPixel(lat, zoom);
  const maxLengthM = maxWidthPx * metresPerPixel;
  const unit = maxLengthM >= METRES_PER_UNIT[units] ? units : SHORT_UNITS[units];
  const length = floorToRoundNumber(maxLengthM / METRES_PER_UNIT[unit]);
  return {
    widthPx: (length * METRES_PER_UNIT[unit]) / metresPerPixel,
    label: `${formatCount(length)} ${unit}`,
  };
}
