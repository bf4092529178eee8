import type { LocalNotification } from '@adapters/notifications';
import { formatCountWithNoun } from '@core/format/quantity';
import type { Alert } from '@core/safety/alert';
import { formatRecipients, type InvitationState, type Recipients } from '@core/safety/guardian';
import { formatNearbyHeadline, type NearbyAlert } from '@core/safety/nearbyAlert';
import type { ServerAlert } from '@data/safety/alertApi';

export const PROMPT_NOTIFICATION_ID = 'are-you-ok';
export const ALERT_NOTIFICATION_ID = 'alert';

const PROMPT = {
  id: PROMPT_NOTIFICATION_ID,
  title: 'Are you OK?',
  priority: 'urgent',
  link: '/record',
  hasCheckInActions: true,
} as const;

/** Shown by the operating system if none of the app's code runs at the prompt's time. */
export const FALLBACK_PROMPT: LocalNotification = {
  ...PROMPT,
  body: 'We haven’t seen you move for a while. Let us know you’re all right.',
};

export function createPromptNotification(
  recipients: Recipients,
  remainingMin: number,
): LocalNotification {
  const body = `Answer within ${formatCountWithNoun(remainingMin, 'minute')}, or we’ll tell ${formatRecipients(recipients)} where you are.`;
  return { ...PROMPT, body };
}

export function createEscalationNotification(recipients: Recipients): LocalNotification {
  const title = `Alerting ${formatRecipients(recipients)}`;
  return { ...PROMPT, title, body: 'You didn’t answer. If all is well, choose I’m OK.' };
}

function createAlertNotice(title: string, body: string): LocalNotification {
  return { id: ALERT_NOTIFICATION_ID, title, body, priority: 'normal', link: '/record' };
}

export function createFailedCancellationNotification(alert: Alert): LocalNotification {
  const body = `We may still alert ${formatRecipients(alert)}. We’ll keep trying; find signal if you can.`;
  return createAlertNotice('Your “I’m OK” hasn’t got through', body);
}

export function createLateCancellationNotification(alert: Alert): LocalNotification {
  const body = `We had already alerted ${formatRecipients(alert)}, and will now say that you’re OK.`;
  return createAlertNotice('Your “I’m OK” got through late', body);
}

/** For a change that the server made. Null when it is no news to the traveller. */
export function createAlertChangeNotification(alert: ServerAlert): LocalNotification | null {
  const name = alert.guardianName ?? 'Your Guardian';
  const deliveryState = alert.confirmation.guardian?.state;
  if (alert.state !== 'sent') {
    if (!alert.isNoContact) return null;
    return createAlertNotice('You’re back in contact', 'The no-contact alert has ended.');
  }
  if (deliveryState === 'seen') {
    return createAlertNotice(`${name} has seen your alert`, 'They have your last known position.');
  }
  if (deliveryState === 'failed') {
    const body = 'We’ll keep trying. Call for help another way if you can.';
    return { ...createAlertNotice(`We can’t reach ${name}`, body), priority: 'urgent' };
  }
  if (alert.kind !== 'overdue') return null;
  const notice = alert.isNoContact
    ? createAlertNotice('No-contact alert raised', 'Open Daymark on the phone you record with.')
    : createAlertNotice('You’re overdue', 'We’ve raised an alert. Extend or finish your trip.');
  return { ...notice, priority: 'urgent' };
}

export function createInvitationNotification(
  tripId: string,
  name: string,
  state: InvitationState | null,
): LocalNotification | null {
  const fields = {
    id: 'guardian-answer',
    priority: 'normal',
    link: `/trips/${tripId}/guardian`,
  } as const;
  if (state === 'accepted') {
    return { ...fields, title: `${name} is your Guardian`, body: 'They accepted your invitation.' };
  }
  if (state !== 'declined') return null;
  const body = 'They won’t get your alerts. Choose another Guardian.';
  return { ...fields, title: `${name} declined`, body };
}

function createNearbyFields(alertId: string): Pick<LocalNotification, 'id' | 'link'> {
  return { id: `nearby-alert-${alertId}`, link: `/nearby-alerts/${alertId}` };
}

export function createNearbyNotification(alert: NearbyAlert): LocalNotification {
  const title = formatNearbyHeadline(alert);
  const body = 'They’re near you and may need help. See where they are.';
  return { ...createNearbyFields(alert.id), title, body, priority: 'urgent' };
}

export function createNearbyResolvedNotification(alertId: string): LocalNotification {
  const title = 'The alert near you has ended';
  const body = 'There’s nothing more to do. Thank you.';
  return { ...createNearbyFields(alertId), title, body, priority: 'normal' };
}
