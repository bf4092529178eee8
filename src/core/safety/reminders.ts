import { HOUR_MS } from '../durations';
import { formatDateTime, formatTime } from '../format/dateTime';
import { getActiveGuardian, OVERDUE_DELAY_MS, type TripGuardian } from './guardian';

export const REMINDER_IDS = ['return-soon', 'return-due', 'no-contact'] as const;

const NO_CONTACT_NOTICE_MS = 2 * HOUR_MS;
const WAKING_HOURS = { start: '08:00', end: '20:00' };

export interface Reminder {
  id: (typeof REMINDER_IDS)[number];
  triggerAtMs: number;
  title: string;
  body: string;
}

/** The latest waking hour that leaves time to find signal before `deadlineMs`. */
function getNoContactReminderMs(deadlineMs: number, timeZone: string): number {
  for (let timeMs = deadlineMs - NO_CONTACT_NOTICE_MS; ; timeMs -= HOUR_MS) {
    const time = formatTime(timeMs, timeZone);
    if (time >= WAKING_HOURS.start && time <= WAKING_HOURS.end) return timeMs;
  }
}

/** The reminders of a trip that is under way, including those whose time has passed. */
export function listReminders(
  tripGuardian: TripGuardian,
  nowMs: number,
  timeZone: string,
): Reminder[] {
  const { current, confirmed } = tripGuardian;
  const guardian = getActiveGuardian(tripGuardian);
  // Until an extension or a removal is confirmed, the server acts on the earlier return time.
  const isServerEarlier =
    confirmed !== null &&
    confirmed.invitationState !== 'declined' &&
    confirmed.returnAtMs < (current?.returnAtMs ?? Infinity) &&
    confirmed.returnAtMs + OVERDUE_DELAY_MS > nowMs;
  const effective = isServerEarlier ? confirmed : guardian;
  if (!effective) return [];

  const { name, returnAtMs } = effective;
  const overdueTime = formatTime(returnAtMs + OVERDUE_DELAY_MS, timeZone);
  const body = isServerEarlier
    ? `Your change hasn’t reached us. Find signal, or ${name} is alerted at ${overdueTime}.`
    : `Extend or finish your trip, or ${name} is alerted at ${overdueTime}.`;
  const reminders: Reminder[] = [
    { id: 'return-soon', triggerAtMs: returnAtMs - HOUR_MS, title: 'Due back in an hour', body },
    { id: 'return-due', triggerAtMs: returnAtMs, title: 'You’re due back now', body },
  ];
  const deadlineMs = confirmed?.noContactDeadlineMs ?? null;
  if (deadlineMs !== null) {
    reminders.push({
      id: 'no-contact',
      triggerAtMs: getNoContactReminderMs(deadlineMs, timeZone),
      title: 'Time to check in',
      body: `Open Daymark with signal by ${formatDateTime(deadlineMs, timeZone)}, or ${name} is alerted.`,
    });
  }
  return reminders;
}
