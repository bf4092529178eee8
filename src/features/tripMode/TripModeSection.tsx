import type { Trip } from '@core/trip/trip';
import type { TripModeStatus } from '@core/tripMode/tripModeStatus';
import { openPaywall } from '@features/pro/openPaywall';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TripModeSwitch } from './TripModeSwitch';

const SUBTITLES: Partial<Record<TripModeStatus, string>> = {
  waiting: 'Draws a thin line from the end of each day to the next start',
  tracking: 'Drawing a thin line until your next day starts',
  otherPhone: 'Runs on the phone that recorded the latest day',
};

/** The switch of the active trip, with what keeps trip mode from running. */
export function TripModeSection({ trip }: { trip: Trip }): ReactElement {
  const { tripMode } = useServices();
  const status = useStore(tripMode.store, (state) => state.status);
  const runAction = useRunAction();
  return (
    <>
      <TripModeSwitch
        tripId={trip.id}
        value={trip.tripMode}
        subtitle={SUBTITLES[status]}
        onChange={(isOn) => runAction(() => tripMode.setTripMode(trip.id, isOn))}
      />
      {status === 'needsPro' && (
        <Banner
          icon="pause-circle-outline"
          tone="warning"
          message="Trip mode is paused because Pro has ended. The line so far is kept."
          action={{ label: 'Renew', onPress: () => openPaywall('tripMode') }}
        />
      )}
    </>
  );
}
