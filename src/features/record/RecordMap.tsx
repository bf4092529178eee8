import type { RailAction } from '@features/map/MapRail';
import { TrackMap } from '@features/map/TrackMap';
import { useTripPhotos } from '@features/photos/useTripPhotos';
import { useFollowedRouteLayers } from '@features/routes/useFollowedRouteLayers';
import { useServices } from '@features/shell/ServicesContext';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

interface RecordMapProps {
  topInset: number;
  bottomInset: number;
  hasMapKindSwitch: boolean;
  fullScreenAction: RailAction;
}

export function RecordMap({ fullScreenAction, ...mapProps }: RecordMapProps): ReactElement {
  const { permissions, recording, trips } = useServices();
  const tripId = useStore(trips.store, (state) => state.activeTrip?.id);
  const days = useTripDays(tripId);
  const photos = useTripPhotos(tripId);
  const canRecord = useStore(permissions.store, (state) => state.canRecord);
  const routeLayers = useFollowedRouteLayers();
  useFocusEffect(
    useCallback(() => (canRecord ? recording.watchPosition() : undefined), [canRecord, recording]),
  );
  return (
    <TrackMap
      {...mapProps}
      {...routeLayers}
      days={days ?? NO_DAYS}
      photos={photos}
      mode="follow"
      railActions={[fullScreenAction]}
    />
  );
}
