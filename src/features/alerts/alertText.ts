import { type Alert, type DeliverySummary, isOpen, summarizeDelivery } from '@core/safety/alert';
import { formatRecipients } from '@core/safety/guardian';
import type { IconName } from '@ui/Icon';

export const SAFETY_LIMITS =
  'Daymark doesn’t call emergency services and doesn’t replace a satellite beacon.';

export interface AlertDescription {
  icon: IconName;
  title: string;
  message: string;
}

export function getAlertName({ kind, isNoContact }: Alert): string {
  if (kind === 'sos') return 'SOS';
  if (kind === 'inactivity') return 'Alert';
  return isNoContact ? 'No-contact alert' : 'Overdue alert';
}

function describeCause({ kind, isNoContact }: Alert): string {
  if (kind === 'sos') return 'Stay where you are if it’s safe.';
  if (kind === 'inactivity') return 'You didn’t answer “Are you OK?”.';
  return isNoContact ? 'We hadn’t heard from your phone.' : 'Your return time has passed.';
}

function describeUnconfirmedAnswer(alert: Alert): AlertDescription {
  const recipients = formatRecipients(alert);
  const retry = 'We try again every 30 seconds.';
  return {
    icon: 'cloud-alert',
    title: '“I’m OK” not sent yet',
    message:
      alert.confirmation?.state === 'sent'
        ? `The alert to ${recipients} is still open. ${retry}`
        : `${recipients.charAt(0).toUpperCase()}${recipients.slice(1)} may still be alerted. ${retry}`,
  };
}

/** Says "sent" only once the server has reached a recipient. */
export function describeAlert(alert: Alert, hasUploadFailed: boolean): AlertDescription {
  if (!isOpen(alert)) return describeUnconfirmedAnswer(alert);
  const name = getAlertName(alert);
  const sending: AlertDescription = {
    icon: 'send',
    title: `Sending ${name === 'SOS' ? name : name.toLowerCase()}`,
    message: describeCause(alert),
  };
  const waiting: AlertDescription = {
    icon: 'signal-off',
    title: 'Waiting for signal',
    message: `Your ${name === 'SOS' ? name : 'alert'} hasn’t got through yet. We try every 30 seconds.`,
  };
  const descriptions: Record<DeliverySummary, AlertDescription> = {
    unconfirmed: hasUploadFailed ? waiting : sending,
    sending,
    delivered: { icon: 'check-bold', title: `${name} sent`, message: describeCause(alert) },
    failed: {
      icon: 'alert',
      title: 'Not delivered yet',
      message: 'We keep trying. Call for help if you can.',
    },
    unreached: {
      icon: 'alert',
      title: 'Nobody reached',
      message: 'There’s no one for us to tell yet. Call for help if you can.',
    },
  };
  return descriptions[summarizeDelivery(alert)];
}
