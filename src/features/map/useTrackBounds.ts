import type { MapBounds } from '@adapters/map';
import type { Line } from '@core/geometry/line';
import { computeCameraBounds } from '@core/map/cameraBounds';
import { useMemo } from 'react';

import type { TrackGeometry } from './useTrackGeometry';

/** The area of the whole track, or null when it has no point. */
export function useTrackBounds(geometry: TrackGeometry): MapBounds | null {
  const { storedDays, stableLines, tailLine } = geometry;
  const stableBounds = useMemo(
    () => computeCameraBounds([...storedDays.flatMap(({ lines }) => lines), ...stableLines]),
    [storedDays, stableLines],
  );
  return useMemo(() => {
    if (!stableBounds) return computeCameraBounds([tailLine]);
    // The corners and centre stand for the stable lines, so a fix costs the same on any trip.
    const [west, south, east, north] = stableBounds;
    const outline: Line = [
      [west, south],
      [(west + east) / 2, south],
      [east, north],
    ];
    return computeCameraBounds([outline, tailLine]);
  }, [stableBounds, tailLine]);
}
