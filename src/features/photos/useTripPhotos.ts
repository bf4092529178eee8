import type { Photo } from '@core/photo/photo';
import type { DayKey } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useFocusedStore } from '@features/shell/useFocusedStore';
import type { LoadStatus } from '@state/loadStatus';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

const NO_PHOTOS: readonly Photo[] = [];

/** The trip's photos, oldest first, under a screen that has already loaded them. */
export function useLoadedPhotos(tripId: string | undefined): readonly Photo[] {
  return useFocusedStore(useServices().photos.store, (state) =>
    tripId === undefined ? NO_PHOTOS : (state.photosByTripId[tripId] ?? NO_PHOTOS),
  );
}

/** The trip's photos, oldest first. They are fetched unless another screen has done that. */
export function useTripPhotos(tripId: string | undefined): readonly Photo[] {
  const { photos } = useServices();
  useEffect(() => {
    if (tripId === undefined || photos.store.getState().statusByTripId[tripId] === 'loaded') return;
    void photos.loadPhotos(tripId);
  }, [photos, tripId]);
  return useLoadedPhotos(tripId);
}

/** Fetches the trip's photos on each mount, since another phone may have changed them. */
export function useRefreshedPhotos(tripId: string): readonly Photo[] {
  const { photos } = useServices();
  useEffect(() => void photos.loadPhotos(tripId), [photos, tripId]);
  return useLoadedPhotos(tripId);
}

/** Loads the day's trip's photos and returns those of the day. */
export function useDayPhotos({ id, tripId }: DayKey): readonly Photo[] {
  const photos = useTripPhotos(tripId);
  return useMemo(() => photos.filter(({ dayId }) => dayId === id), [photos, id]);
}

export function usePhotosStatus(tripId: string): LoadStatus {
  return useStore(useServices().photos.store, (state) => state.statusByTripId[tripId] ?? 'loading');
}
