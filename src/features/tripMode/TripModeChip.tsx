import { useServices } from '@features/shell/ServicesContext';
import { Chip } from '@ui/Chip';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { openTripMode } from './openTripMode';

/** Says on Record that location is in use between days, or that trip mode cannot run. */
export function TripModeChip(): ReactElement | null {
  const { tracking, tripMode, trips } = useServices();
  const status = useStore(tripMode.store, (state) => state.status);
  const tripId = useStore(trips.store, (state) => state.activeTrip?.id);
  const hasError = useStore(tracking.store, (state) => state.hasError);
  if (!tripId || !['tracking', 'needsPermission', 'needsPro'].includes(status)) return null;
  const isRunning = status === 'tracking' && !hasError;
  return (
    <Chip
      isFloating
      icon={isRunning ? 'map-marker-path' : 'pause-circle-outline'}
      tone={isRunning ? 'accent' : 'warning'}
      label={isRunning ? 'Trip mode on' : 'Trip mode paused'}
      onPress={() =>
        status === 'tracking' && hasError
          ? router.navigate('/recording-checklist')
          : openTripMode(tripId)
      }
    />
  );
}
