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
  // An open day's totals keep growing after its line and profile were drawn.
  const lengthM = day.state === 'ended' ? day.totals.distanceM : day.profile.at(-1)?.[0];
  if (distanceM === null || !interpolate || !lengthM) return [];
  // The drawn line is simplified and so a little shorter than the day; a fraction fits both.
  const position = interpolate(distanceM / lengthM);
  return [createSelectionMarker(position)];
}
