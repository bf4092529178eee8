import { useAdapters } from '@adapters/AdaptersContext';
import { formatDateTime } from '@core/format/dateTime';
import { getInvitationState, type InvitationState, type TripGuardian } from '@core/safety/guardian';
import { Banner } from '@ui/Banner';
import type { ComponentProps, ReactElement } from 'react';

type Status = ComponentProps<typeof Banner>;

const WARNING = { icon: 'shield-alert-outline', tone: 'warning' } as const;

function describeStatus(guardian: TripGuardian, timeZone: string): Status {
  const { current, confirmed, pendingChangeAtMs } = guardian;
  const returnTime = confirmed && formatDateTime(confirmed.returnAtMs, timeZone);
  if (pendingChangeAtMs !== null) {
    return {
      ...WARNING,
      title: 'Saved on this phone only',
      message: confirmed
        ? `Until you have signal, we still expect you back by ${returnTime}, and would tell ${confirmed.name}.`
        : 'Until you have signal, nobody is told if you’re overdue or silent.',
    };
  }
  const invitationState = getInvitationState(guardian);
  if (!current || !invitationState) {
    const message = 'Someone we tell if you need help or don’t come back. We’ll invite them first.';
    return { icon: 'shield-check', message };
  }
  const { name } = current;
  const message = `Return time confirmed: ${returnTime}.`;
  const waiting = {
    icon: 'shield-check',
    message: `Alerts reach them already. ${message}`,
  } as const;
  const statuses: Record<InvitationState, Status> = {
    sending: { ...waiting, title: `Inviting ${name}` },
    delayed: { ...waiting, title: `We’ll invite ${name} within a day` },
    sent: { ...waiting, title: `${name} is invited` },
    accepted: { icon: 'shield-check', title: `${name} has accepted`, message },
    failed: {
      ...WARNING,
      title: `We can’t reach ${name}`,
      message: `Check their contact details. ${message}`,
    },
    declined: {
      ...WARNING,
      title: `${name} declined`,
      message: 'They won’t get your alerts. Choose someone else.',
    },
  };
  return statuses[invitationState];
}

/** The state of the invitation, and the return time that the server acts on. */
export function GuardianStatus({ guardian }: { guardian: TripGuardian }): ReactElement {
  return <Banner {...describeStatus(guardian, useAdapters().clock.getTimeZone())} />;
}
