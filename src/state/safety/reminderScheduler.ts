import { listReminders, type Reminder, REMINDER_IDS } from '@core/safety/reminders';
import { reportFailure } from '@data/async/reportFailure';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceContext } from '../context';
import type { TripsService } from '../trips/types';
import type { GuardianService } from './types';

/** Keeps the scheduled return-time and no-contact reminders in step with the server's deadlines. */
export function createReminderScheduler(
  { adapters }: ServiceContext,
  trips: TripsService,
  guardians: GuardianService,
): { start(): void } {
  const { clock, crashReporter, notifications } = adapters;
  /** Null until `start`. Undefined values are reminders that were cancelled. */
  let applied: Map<string, Reminder | undefined> | null = null;

  function updateReminders(): void {
    if (!applied) return;
    const { finishingTripId } = guardians.store.getState();
    const tripId = finishingTripId ?? trips.store.getState().activeTrip?.id;
    const guardian = guardians.getTripGuardian(tripId);
    const nowMs = clock.getNowMs();
    const reminders = listReminders(
      finishingTripId ? { ...guardian, current: null } : guardian,
      nowMs,
      clock.getTimeZone(),
    );
    for (const id of REMINDER_IDS) {
      const reminder = reminders.find((candidate) => candidate.id === id);
      const isKnown = applied.has(id);
      if (isKnown && shallow(applied.get(id), reminder)) continue;
      applied.set(id, reminder);
      void reportFailure(crashReporter, async () => {
        if (reminder && reminder.triggerAtMs > nowMs) {
          const { title, body, triggerAtMs } = reminder;
          const link = `/trips/${tripId}/check-in`;
          const notification = { id, title, body, link, priority: 'normal' } as const;
          await notifications.scheduleNotification(notification, triggerAtMs);
        } else if (!reminder || isKnown) {
          // A reminder that came due before this launch stays in the tray.
          await notifications.cancelNotification(id);
        }
      });
    }
  }

  guardians.store.subscribe(updateReminders);
  trips.store.subscribe((state, previousState) => {
    if (state.activeTrip?.id !== previousState.activeTrip?.id) updateReminders();
  });

  return {
    start() {
      applied ??= new Map();
      updateReminders();
    },
  };
}
