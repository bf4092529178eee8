import { getClosurePath } from '@core/route/closurePath';
import { createFollowedRouteOverlays } from '@core/route/routeOverlay';
import { createClosureMarker } from '@features/closures/closureMarker';
import type { TrackMapProps } from '@features/map/TrackMap';
import { useServices } from '@features/shell/ServicesContext';
import { mapColors } from '@ui/tokens';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRouteContent, useUnexpiredClosures } from './useRouteContent';

type RouteLayers = Required<Pick<TrackMapProps, 'overlays' | 'upperOverlays' | 'markers'>>;

/** The dashed line and the closures of the active trip's route. */
export function useFollowedRouteLayers(): RouteLayers {
  const routeId = useStore(useServices().following.store, (state) => state.routeId);
  const content = useRouteContent(routeId);
  const lines = content?.lines;
  // The overlays exist without a route too, so that they are added to the map below the track.
  const { casing, dashes } = useMemo(
    () => createFollowedRouteOverlays(lines ?? [], mapColors),
    [lines],
  );
  const closures = useUnexpiredClosures(content);
  const markers =
    routeId === null
      ? []
      : closures.map((closure) =>
          createClosureMarker(closure, () => router.navigate(getClosurePath(routeId, closure.id))),
        );
  return { overlays: [casing], upperOverlays: [dashes], markers };
}
