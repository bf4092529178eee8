import type { Day, Trip } from '@core/trip/trip';
import { useIsPro } from '@features/pro/usePro';
import { useServices } from '@features/shell/ServicesContext';
import { useUnits } from '@features/shell/useSession';
import { classifyReelError, type PreparedReel, type ReelProblem } from '@state/reel/reelService';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

export type ReelState =
  | { phase: 'uploading' }
  | { phase: 'rendering'; progress: number }
  | { phase: 'ready'; reel: PreparedReel }
  | { phase: 'problem'; problem: ReelProblem };

/**
 * The reel of `day`, or of the whole trip for null. It waits for this phone's uploads, so that no
 * day or photo is missing; `startNow` skips that wait, and retries after a problem.
 */
export function useReel(trip: Trip, day: Day | null): { state: ReelState; startNow(): void } {
  const { reels, sync } = useServices();
  const [units, isPro] = [useUnits(), useIsPro()];
  const syncStatus = useStore(sync.store, (state) => state.status);
  const [hasStarted, setHasStarted] = useState(false);
  const [progress, setProgress] = useState(0);
  if (!hasStarted && syncStatus === 'saved') setHasStarted(true);

  const dayId = day?.id ?? null;
  const title = day ? `${trip.name} day ${day.dayNumber}` : trip.name;
  const query = useQuery({
    queryKey: ['reel', trip.id, dayId, title, units, isPro],
    queryFn: ({ signal }) => {
      setProgress(0);
      return reels.prepareReel({
        tripId: trip.id,
        dayId,
        title,
        units,
        signal,
        onProgress: setProgress,
      });
    },
    enabled: hasStarted,
    // Another reel replaces this one's file, so the result is valid only while it is shown.
    gcTime: 0,
    staleTime: Infinity,
    retry: false,
  });

  function getState(): ReelState {
    if (!hasStarted) {
      return syncStatus === 'offline'
        ? { phase: 'problem', problem: 'offline' }
        : { phase: 'uploading' };
    }
    if (query.data) return { phase: 'ready', reel: query.data };
    if (query.isError && !query.isFetching) {
      return { phase: 'problem', problem: classifyReelError(query.error) };
    }
    return { phase: 'rendering', progress };
  }

  return {
    state: getState(),
    startNow: () => (hasStarted ? void query.refetch() : setHasStarted(true)),
  };
}
