import { useAdapters } from '@adapters/AdaptersContext';
import type { Trip } from '@core/trip/trip';
import { getShareEndMs } from '@data/share/share';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { Share } from '@state/share/types';
import { router } from 'expo-router';
import { useStore } from 'zustand';

interface TripShare {
  share: Share | undefined;
  /** False once the trip has been finished for so long that the server ends its link. */
  canShare: boolean;
  /** Creates the link if the trip has none, and opens the share screen. */
  openShare: () => void;
}

export function useShare(trip: Trip): TripShare {
  const { clock } = useAdapters();
  const { shares } = useServices();
  const runAction = useRunAction();
  const share = useStore(shares.store, (state) => state.sharesByTripId[trip.id]);
  const canShare = clock.getNowMs() < (getShareEndMs(trip) ?? Infinity);
  return {
    share: canShare ? share : undefined,
    canShare,
    openShare: () =>
      runAction(async () => {
        if (canShare) await shares.startShare(trip.id);
        router.navigate(`/trips/${trip.id}/share`);
      }),
  };
}
