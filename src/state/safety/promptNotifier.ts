import type { Adapters } from '@adapters/adapters';
import { MINUTE_MS } from '@core/durations';
import type { Alert } from '@core/safety/alert';
import { reportFailure } from '@data/async/reportFailure';

import {
  createEscalationNotification,
  createPromptNotification,
  FALLBACK_PROMPT,
  PROMPT_NOTIFICATION_ID,
} from './notifications';

/** Lets the location task post the prompt first, so that the traveller is not asked twice. */
export const FALLBACK_DELAY_MS = 60_000;

/** The prompt sounds again at this interval, since one sound from a rucksack is easily missed. */
const REPEAT_INTERVAL_MIN = 2;

/** Returns a function that makes the one Are-you-OK notification match the state. */
export function createPromptNotifier({
  clock,
  crashReporter,
  notifications,
}: Adapters): (openAlert: Alert | undefined, promptTimeMs: number | null) => Promise<void> {
  let applied: { alertKey: string | null; promptTimeMs: number | null } | null = null;

  return (openAlert, promptTimeMs) =>
    reportFailure(crashReporter, async () => {
      const alert = openAlert?.kind === 'inactivity' ? openAlert : null;
      const remainingMs = alert?.state === 'pending' ? alert.deadlineMs - clock.getNowMs() : 0;
      const remainingMin = Math.ceil(remainingMs / MINUTE_MS);
      const remainingRepeatCount = Math.floor(remainingMin / REPEAT_INTERVAL_MIN);
      const alertKey = alert && `${alert.id} ${alert.state} ${remainingRepeatCount}`;
      if (applied?.alertKey === alertKey && applied.promptTimeMs === promptTimeMs) return;
      const mayBeShown = applied?.alertKey !== null;
      applied = { alertKey, promptTimeMs };

      if (alert) {
        return notifications.presentNotification(
          alert.state === 'pending'
            ? createPromptNotification(alert, remainingMin)
            : createEscalationNotification(alert),
        );
      }
      // Not awaited one by one, so that a later update cannot come between the two calls.
      await Promise.all([
        (mayBeShown || promptTimeMs === null) &&
          notifications.cancelNotification(PROMPT_NOTIFICATION_ID),
        promptTimeMs !== null &&
          notifications.scheduleNotification(FALLBACK_PROMPT, promptTimeMs + FALLBACK_DELAY_MS),
      ]);
    });
}
