import type { MapMarker, MapOverlay } from '@adapters/map';
import { createRouteOverlay } from '@core/route/routeOverlay';
import { createClosureMarker } from '@features/closures/closureMarker';
import { useServices } from '@features/shell/ServicesContext';
import { mapColors } from '@ui/tokens';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRouteContent, useUnexpiredClosures } from './useRouteContent';

/** The dashed line and the closures of the active trip's route, for the Record map. */
export function useFollowedRouteLayers(): { overlays: MapOverlay[]; markers: MapMarker[] } {
  const routeId = useStore(useServices().following.store, (state) => state.routeId);
  const content = useRouteContent(routeId);
  const lines = content?.lines;
  // The overlay exists without a route too, so that it is added to the map below the track.
  const overlays = useMemo(() => [createRouteOverlay(lines ?? [], mapColors, true)], [lines]);
  const markers = useUnexpiredClosures(content).map((closure) =>
    createClosureMarker(closure, () => router.navigate(`/routes/${routeId}`)),
  );
  return { overlays, markers };
}
