import type { Adapters } from '@adapters/adapters';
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

/** Returns a function that makes the one Are-you-OK notification match the state. */
export function createPromptNotifier({
  crashReporter,
  notifications,
}: Adapters): (openAlert: Alert | undefined, promptTimeMs: number | null) => Promise<void> {
  let applied: { alertKey: string | null; promptTimeMs: number | null } | null = null;

  return (openAlert, promptTimeMs) =>
    reportFailure(crashReporter, async () => {
      const alert = openAlert?.kind === 'inactivity' ? openAlert : null;
      const alertKey = alert && `${alert.id} ${alert.state}`;
      if (applied?.alertKey === alertKey && applied.promptTimeMs === promptTimeMs) return;
      const mayBeShown = applied?.alertKey !== null;
      applied = { alertKey, promptTimeMs };

      if (alert) {
        const isPending = alert.state === 'pending';
        const create = isPending ? createPromptNotification : createEscalationNotification;
        return notifications.presentNotification(create(alert));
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
