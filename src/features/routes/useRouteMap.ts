import type { Line } from '@core/geometry/line';
import { computeCameraBounds } from '@core/map/cameraBounds';
import { createRouteOverlay } from '@core/route/routeOverlay';
import type { MapContent } from '@features/map/FullScreenMap';
import { NO_DAYS } from '@features/trips/useTripDays';
import { mapColors } from '@ui/tokens';
import { useMemo } from 'react';

import { createRouteEndMarkers } from './routeMarkers';

/** A map of the whole of `lines`, with their ends marked. */
export function useRouteMap(
  lines: readonly Line[],
  isFollowed: boolean,
): Required<Pick<MapContent, 'days' | 'bounds' | 'overlays' | 'markers'>> {
  return useMemo(
    () => ({
      days: NO_DAYS,
      bounds: computeCameraBounds(lines),
      overlays: [createRouteOverlay(lines, mapColors, isFollowed)],
      markers: createRouteEndMarkers(lines),
    }),
    [lines, isFollowed],
  );
}
