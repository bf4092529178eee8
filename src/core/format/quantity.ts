import type { Position } from '@core/position';
import type { Units } from '@core/units';

/** A formatted number and its unit, apart so that the unit can be set smaller. */
export interface Quantity {
  value: string;
  /** Empty when the value is missing. */
  unit: string;
}

export const METRES_PER_UNIT = { km: 1000, mi: 1609.344, m: 1, ft: 0.3048 };
export const SHORT_UNITS = { km: 'm', mi: 'ft' } as const;
const MISSING_QUANTITY: Quantity = { value: '–', unit: '' };

const INTEGER_FORMAT = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

/** "1,204" */
export function formatCount(count: number): string {
  // Adding 0 turns -0 into 0, which is printed without a sign.
  return INTEGER_FORMAT.format(Math.round(count) + 0).replace('-', '−');
}

/** "1 day", "1,204 points" */
export function formatCountWithNoun(count: number, singular: string, plural?: string): string {
  return `${formatCount(count)} ${count === 1 ? singular : (plural ?? `${singular}s`)}`;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return unit === '' || unit === '%' ? value + unit : `${value} ${unit}`;
}

/** "12.4 km", and without the decimal from 1,000. */
export function getDistanceParts(distanceM: number, units: Units): Quantity {
  const distance = distanceM / METRES_PER_UNIT[units];
  return { value: distance < 999.95 ? distance.toFixed(1) : formatCount(distance), unit: units };
}

/** "150 m" or "490 ft", to the nearest 10; from 1,000 of those, as `getDistanceParts`. */
function getShortDistanceParts(distanceM: number, units: Units): Quantity {
  const unit = SHORT_UNITS[units];
  const distance = Math.round(distanceM / METRES_PER_UNIT[unit] / 10) * 10;
  return distance < 1000
    ? { value: formatCount(distance), unit }
    : getDistanceParts(distanceM, units);
}

/** An altitude or a climb: "3,843 m", "12,608 ft", or a dash for null. */
export function getAltitudeParts(altM: number | null, units: Units): Quantity {
  if (altM === null) return MISSING_QUANTITY;
  const unit = SHORT_UNITS[units];
  return { value: formatCount(altM / METRES_PER_UNIT[unit]), unit };
}

/** "+8%", "−3%", "0%", or a dash for null. */
function getGradeParts(gradePercent: number | null): Quantity {
  if (gradePercent === null) return MISSING_QUANTITY;
  const sign = Math.round(gradePercent) > 0 ? '+' : '';
  return { value: sign + formatCount(gradePercent), unit: '%' };
}

/** "42 min" as one part, "3 h 21" as two, and "128 h" from 100 hours. */
export function getDurationParts(durationS: number): Quantity[] {
  const totalMinutes = Math.floor(Math.max(0, durationS) / 60);
  const hours = Math.floor(totalMinutes / 60);
  if (hours === 0) return [{ value: String(totalMinutes), unit: 'min' }];
  const hoursPart = { value: formatCount(hours), unit: 'h' };
  if (hours >= 100) return [hoursPart];
  return [hoursPart, { value: String(totalMinutes % 60).padStart(2, '0'), unit: '' }];
}

export function formatDistance(distanceM: number, units: Units): string {
  return formatQuantity(getDistanceParts(distanceM, units));
}

export function formatShortDistance(distanceM: number, units: Units): string {
  return formatQuantity(getShortDistanceParts(distanceM, units));
}

export function formatAltitude(altM: number | null, units: Units): string {
  return formatQuantity(getAltitudeParts(altM, units));
}

export function formatGrade(gradePercent: number | null): string {
  return formatQuantity(getGradeParts(gradePercent));
}

export function formatDuration(durationS: number): string {
  return getDurationParts(durationS).map(formatQuantity).join(' ');
}

/** "28.21160, 85.56690": signed decimal degrees, which any map application accepts when pasted. */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
