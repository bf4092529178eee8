import { decodePolyline } from '@core/geometry/polyline';
import type { MapOverlay } from '@core/map/overlay';
import { buildPassiveLines } from '@core/tripMode/passiveLines';
import { createPassiveOverlay } from '@core/tripMode/passiveOverlay';
import { useServices } from '@features/shell/ServicesContext';
import { mapColors } from '@ui/tokens';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

/** Trip mode's thin line, from the server's copy and from this phone's points. */
export function usePassiveOverlay(tripId: string | undefined): MapOverlay {
  const { tripMode, trips } = useServices();
  const key = tripId ?? '';
  const serverLines = useStore(tripMode.store, (state) => state.serverLinesByTripId[key]);
  const points = useStore(tripMode.store, (state) => state.pointsByTripId[key]);
  const days = useStore(trips.store, (state) =>
    points?.length ? state.daysByTripId[key] : undefined,
  );
  useEffect(() => {
    if (tripId !== undefined) void tripMode.loadPoints(tripId);
  }, [tripMode, tripId]);
  return useMemo(() => {
    const localLines = points && days ? buildPassiveLines(points, days) : [];
    return createPassiveOverlay(
      [...(serverLines ?? []).map(decodePolyline), ...localLines],
      mapColors.track,
    );
  }, [serverLines, points, days]);
}
