import type { Trip } from '@core/trip/trip';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { TripLoader } from '@features/trips/TripLoader';
import { useTripDays } from '@features/trips/useTripDays';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { REEL_SCREEN_TITLE, ReelEditor } from './ReelEditor';
import { ReelPlaceholder } from './ReelPlaceholder';
import { ReelProblemState } from './ReelProblemState';

export function ReelScreen({ tripId }: { tripId: string }): ReactElement {
  return <TripLoader tripId={tripId}>{(trip) => <TripReel trip={trip} />}</TripLoader>;
}

function TripReel({ trip }: { trip: Trip }): ReactElement {
  const days = useTripDays(trip.id);
  const endedDays = days?.filter(({ state }) => state === 'ended').reverse();
  if (endedDays?.length) return <ReelEditor trip={trip} days={endedDays} />;
  return (
    <Screen title={REEL_SCREEN_TITLE} onClose={navigateBack}>
      {days ? (
        <EmptyState
          title="Nothing to show yet"
          message="End your first day, and Daymark turns it into a video to share."
          action={{ label: 'Back to the trip', onPress: navigateBack }}
        />
      ) : (
        <UnknownDays tripId={trip.id} />
      )}
    </Screen>
  );
}

function UnknownDays({ tripId }: { tripId: string }): ReactElement {
  const { trips } = useServices();
  const status = useStore(trips.store, (state) => state.statusByTripId[tripId]);
  if (status === 'offline' || status === 'failed') {
    return <ReelProblemState problem={status} onRetry={() => void trips.loadTrip(tripId)} />;
  }
  return <ReelPlaceholder />;
}
