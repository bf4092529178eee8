import type { Trip } from '@core/trip/trip';
import { useStartDay } from '@features/record/useStartDay';
import { useServices } from '@features/shell/ServicesContext';
import { Button } from '@ui/Button';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface NextActionButtonProps {
  /** The active trip. */
  trip: Trip;
  onOpenRecord: () => void;
}

/** Starts the trip's next day, or returns to the day that is open. */
export function NextActionButton({ trip, onOpenRecord }: NextActionButtonProps): ReactElement {
  const startDay = useStartDay();
  const openDayNumber = useStore(
    useServices().recording.store,
    (state) => (state.openDay ?? state.otherPhoneDay)?.dayNumber,
  );
  if (openDayNumber !== undefined) {
    return (
      <Button
        label={`Go to day ${openDayNumber}`}
        icon="record-circle-outline"
        size="medium"
        onPress={onOpenRecord}
      />
    );
  }
  return (
    <Button
      label={`Start day ${trip.dayCount + 1}`}
      icon="play"
      size="medium"
      onPress={() => {
        onOpenRecord();
        startDay();
      }}
    />
  );
}
