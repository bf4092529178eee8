import type { MapOverlay } from '@core/map/overlay';
import {
  createDaysOverlay,
  createOpenDayOverlay,
  createTailOverlay,
  getDayColor,
} from '@core/map/trackOverlays';
import { mapColors } from '@ui/tokens';
import { useMemo } from 'react';

import type { TrackGeometry } from './useTrackGeometry';

const EARLIER_DAY_COLORS = { ...mapColors, track: mapColors.trackAlternate };

/**
 * Each overlay keeps its identity until its own lines change, so a fix resends only the tail.
 * `isOpenDayEmphasised` reserves the main colour for the open day, so that it stands out where it
 * retraces an earlier one.
 */
export function useTrackOverlays(
  { storedDays, openDayNumber, stableLines, tailLine }: TrackGeometry,
  isOpenDayEmphasised: boolean,
): MapOverlay[] {
  const hasEmphasis = isOpenDayEmphasised && openDayNumber !== null;
  const dayColors = hasEmphasis ? EARLIER_DAY_COLORS : mapColors;
  const openDayColor = hasEmphasis ? mapColors.track : getDayColor(openDayNumber ?? 1, mapColors);
  return [
    useMemo(() => createDaysOverlay(storedDays, dayColors), [storedDays, dayColors]),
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
