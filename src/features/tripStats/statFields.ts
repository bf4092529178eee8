import {
  getAltitudeParts,
  getDistanceParts,
  getDurationParts,
  type Quantity,
} from '@core/format/quantity';
import type { DayRecord, TripStats } from '@core/tripStats/tripStats';
import type { Units } from '@core/units';

const SECONDS_PER_HOUR = 3600;
const SPEED_UNITS = { km: 'km/h', mi: 'mph' };

export interface StatField {
  label: string;
  parts: Quantity | Quantity[];
}

export function listRecordFields({ days, records }: TripStats, units: Units): StatField[] {
  function listField(
    label: string,
    record: DayRecord | null,
    getParts: (value: number, units: Units) => StatField['parts'],
  ): StatField[] {
    if (!record) return [];
    const day = days.length > 1 ? ` · day ${record.dayNumber}` : '';
    return [{ label: label + day, parts: getParts(record.value, units) }];
  }
  return [
    ...listField('Farthest', records.distanceM, getDistanceParts),
    ...listField('Most climb', records.climbM, getAltitudeParts),
    ...listField('Longest', records.movingTimeS, getDurationParts),
    ...listField('Highest', records.maxAltM, getAltitudeParts),
  ];
}

export function listAverageFields({ averages }: TripStats, units: Units): StatField[] {
  if (!averages) return [];
  const { distanceM, climbM, movingTimeS, movingSpeedMps } = averages;
  const { value } = getDistanceParts((movingSpeedMps ?? 0) * SECONDS_PER_HOUR, units);
  return [
    { label: 'Distance a day', parts: getDistanceParts(distanceM, units) },
    { label: 'Climb a day', parts: getAltitudeParts(climbM, units) },
    { label: 'Moving a day', parts: getDurationParts(movingTimeS) },
    ...(movingSpeedMps === null
      ? []
      : [{ label: 'Moving speed', parts: { value, unit: SPEED_UNITS[units] } }]),
  ];
}
