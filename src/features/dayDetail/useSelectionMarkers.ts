import type { MapMarker } from '@adapters/map';
import { decodePolyline } from '@core/geometry/polyline';
import { createLineInterpolator } from '@core/map/lineInterpolation';
import type { Day } from '@core/trip/trip';
import { createSelectionMarker } from '@features/map/markers';
import { useMemo } from 'react';

/** The marker at `distanceM` along the day's track, if a distance is selected. */
export function useSelectionMarkers(day: Day, distanceM: number | null): MapMarker[] {
  const interpolate = useMemo(
    () => createLineInterpolator(day.lines.map(decodePolyline)),
    [day.lines],
  );
  if (distanceM === null || !interpolate || day.totals.distanceM === 0) return [];
  // The drawn line is simplified and so a little shorter than the day; a fraction fits both.
  const position = interpolate(distanceM / day.totals.distanceM);
  return [createSelectionMarker(position)];
}
