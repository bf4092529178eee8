import type { MapOverlay } from '@core/map/overlay';
import {
  createDaysOverlay,
  createOpenDayOverlay,
  createTailOverlay,
} from '@core/map/trackOverlays';
import { mapColors } from '@ui/tokens';
import { useMemo } from 'react';

import type { TrackGeometry } from './useTrackGeometry';

/** Each overlay keeps its identity until its own lines change, so a fix resends only the tail. */
export function useTrackOverlays(geometry: TrackGeometry, openDayColor: string): MapOverlay[] {
  const { storedDays, stableLines, tailLine } = geometry;
  return [
    useMemo(() => createDaysOverlay(storedDays, mapColors), [storedDays]),
    useMemo(
      () => createOpenDayOverlay(stableLines, openDayColor, mapColors.trackCasing),
      [stableLines, openDayColor],
    ),
    useMemo(
      () => createTailOverlay(tailLine, openDayColor, mapColors.trackCasing),
      [tailLine, openDayColor],
    ),
  ];
}
