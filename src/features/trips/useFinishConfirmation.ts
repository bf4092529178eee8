import type { Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useConfirm } from '@ui/useConfirm';

interface FinishQuestion {
  /** Why the question is asked, when finishing is not what the traveller chose. */
  reason?: string;
  confirmLabel: string;
}

export const SINGLE_TRIP_REASON = 'Daymark records one trip at a time.';

/** Returns a function that asks whether to finish `trip`, and names a day that would end. */
export function useFinishConfirmation(): (
  trip: Trip,
  question: FinishQuestion,
) => Promise<boolean> {
  const { trips } = useServices();
  const confirm = useConfirm();
  return (trip, { reason, confirmLabel }) => {
    const openDay = trips.store
      .getState()
      .daysByTripId[trip.id]?.find((day) => day.state !== 'ended');
    const sentences = [
      reason,
      openDay && `Day ${openDay.dayNumber} will end now.`,
      'Everything you recorded is kept, and you can reopen the trip later.',
    ];
    return confirm({
      title: `Finish “${trip.name}”?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel,
    });
  };
}
