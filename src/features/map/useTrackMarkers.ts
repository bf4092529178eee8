import type { MapMarker } from '@adapters/map';
import { toPosition } from '@core/geometry/line';
import { thinDayEnds } from '@core/map/markerThinning';
import { useMemo } from 'react';

import { createDayEndMarker, createStartMarker, DAY_MARKER_SIZE } from './markers';
import type { TrackGeometry } from './useTrackGeometry';

const MIN_MARKER_GAP_PX = DAY_MARKER_SIZE + 12;

/** The start of the track, and the numbered day ends that fit at `zoom`. */
export function useTrackMarkers(geometry: TrackGeometry, zoom: number): MapMarker[] {
  const { storedDays, stableLines, tailLine } = geometry;
  const start =
    storedDays.find(({ lines }) => lines.length > 0)?.lines[0]?.[0] ??
    stableLines[0]?.[0] ??
    tailLine[0];
  return useMemo(() => {
    const dayEnds = storedDays.flatMap(({ dayNumber, isEnded, lines }) => {
      const end = lines.at(-1)?.at(-1);
      return isEnded && end ? [{ dayNumber, position: toPosition(end) }] : [];
    });
    return [
      ...(start ? [createStartMarker(toPosition(start))] : []),
      ...thinDayEnds(dayEnds, zoom, MIN_MARKER_GAP_PX).map(({ dayNumber, position }) =>
        createDayEndMarker(dayNumber, position),
      ),
    ];
  }, [storedDays, start, zoom]);
}
