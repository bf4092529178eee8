import {
  getAltitudeParts,
  getDistanceParts,
  getDurationParts,
  type Quantity,
} from '@core/format/quantity';
import type { TripTotals } from '@core/trip/trip';
import type { Units } from '@core/units';
import type { IconName } from '@ui/Icon';

export type TotalName = 'distance' | 'movingTime' | 'climb' | 'maxAltitude';

export interface TotalField {
  label: string;
  icon: IconName;
  parts: Quantity[];
}

export const MAIN_TOTALS: readonly TotalName[] = ['distance', 'movingTime', 'climb'];

export function getTotalField(name: TotalName, totals: TripTotals, units: Units): TotalField {
  switch (name) {
    case 'distance':
      return {
        label: 'Distance',
        icon: 'arrow-left-right',
        parts: [getDistanceParts(totals.distanceM, units)],
      };
    case 'movingTime':
      return {
        label: 'Moving',
        icon: 'timer-outline',
        parts: getDurationParts(totals.movingTimeS),
      };
    case 'climb':
      return {
        label: 'Climb',
        icon: 'arrow-top-right',
        parts: [getAltitudeParts(totals.climbM, units)],
      };
    case 'maxAltitude':
      return {
        label: 'Highest',
        icon: 'image-filter-hdr',
        parts: [getAltitudeParts(totals.maxAltM, units)],
      };
  }
}
