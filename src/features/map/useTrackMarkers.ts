import type { MapMarker } from '@adapters/map';
import { toPosition } from '@core/geometry/line';
import { thinDayEnds } from '@core/map/markerThinning';
import { computePixelDistance } from '@core/map/projection';
import type { Position } from '@core/position';
import { useMemo } from 'react';

import { createDayEndMarker, createStartMarker, DAY_MARKER_SIZE } from './markers';
import type { TrackGeometry } from './useTrackGeometry';

const MIN_MARKER_GAP_PX = DAY_MARKER_SIZE + 12;
/** On a long trip, markers at the minimum gap would hide the whole line. */
const LONG_TRIP_MARKER_GAP_PX = DAY_MARKER_SIZE * 3;
const LONG_TRIP_DAY_COUNT = 10;
/** Beyond the edge of any phone's screen. Each native marker is a view, so distant ones are omitted. */
const MAX_CENTER_DISTANCE_PX = 1000;

/** The start of the track and the day ends near `center` that fit without covering `ownPosition`. */
export function useTrackMarkers(
  geometry: TrackGeometry,
  zoom: number,
  center: Position | null,
  ownPosition: Position | null,
): MapMarker[] {
  const { storedDays, stableLines, tailLine } = geometry;
  const start =
    storedDays.find(({ lines }) => lines.length > 0)?.lines[0]?.[0] ??
    stableLines[0]?.[0] ??
    tailLine[0];
  const markers = useMemo(() => {
    const dayEnds = storedDays.flatMap(({ dayNumber, isEnded, lines }) => {
      const end = lines.at(-1)?.at(-1);
      return isEnded && end ? [{ dayNumber, position: toPosition(end) }] : [];
    });
    const gapPx =
      dayEnds.length >= LONG_TRIP_DAY_COUNT ? LONG_TRIP_MARKER_GAP_PX : MIN_MARKER_GAP_PX;
    const nearbyEnds = dayEnds.filter(
      ({ position }) =>
        !center || computePixelDistance(position, center, zoom) < MAX_CENTER_DISTANCE_PX,
    );
    return [
      ...(start ? [createStartMarker(toPosition(start))] : []),
      ...thinDayEnds(nearbyEnds, zoom, gapPx).map(({ dayNumber, position }) =>
        createDayEndMarker(dayNumber, position),
      ),
    ];
  }, [storedDays, start, zoom, center]);
  if (!ownPosition) return markers;
  return markers.filter(
    ({ position }) => computePixelDistance(position, ownPosition, zoom) >= DAY_MARKER_SIZE,
  );
}
