import { formatDate } from '@core/format/dateTime';
import type { ProState, PurchaseOutcome } from '@state/pro/types';
import type { IconName } from '@ui/Icon';
import type { Tone } from '@ui/theme';

export interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const PROBLEM = { icon: 'alert-outline', tone: 'warning' } as const;
const INFORMATION = { icon: 'information-outline', tone: 'neutral' } as const;

export const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly' };

export const OUTCOME_NOTICES: Record<PurchaseOutcome, Notice> = {
  activated: {
    icon: 'check-circle',
    tone: 'accent',
    title: 'You have Daymark Pro',
    message: 'Thank you. Everything is unlocked.',
  },
  pending: {
    icon: 'clock-outline',
    tone: 'neutral',
    title: 'Confirming your purchase',
    message: 'It is saved on this phone, and Pro starts by itself. There is no need to buy again.',
  },
  cancelled: { ...INFORMATION, title: 'Purchase cancelled', message: 'You have not been charged.' },
  failed: {
    ...PROBLEM,
    title: 'The store could not finish that',
    message: 'Check your signal and your payment method, then try again.',
  },
  unavailable: {
    ...INFORMATION,
    title: 'Purchases are unavailable',
    message: 'Pro can’t be bought or restored in this version of the app.',
  },
  notFound: {
    ...INFORMATION,
    title: 'Nothing to restore',
    message: 'The store account on this phone has no Daymark Pro purchase.',
  },
  expired: {
    ...INFORMATION,
    title: 'That subscription has ended',
    message: 'Subscribe again to get Pro back.',
  },
  inUse: {
    ...PROBLEM,
    title: 'Bought for another account',
    message: 'This purchase belongs to another Daymark account. Sign in to that one to use it.',
  },
  invalid: {
    ...PROBLEM,
    title: 'We could not confirm that purchase',
    message: 'If you were charged, try Restore purchases or ask the store for a refund.',
  },
};

/** One sentence about the subscription, or null for an account that never had one. */
export function describeSubscription(state: ProState, timeZone: string): string | null {
  const { status, proExpiresAtMs, plan } = state;
  if (proExpiresAtMs === null) return null;
  const date = formatDate(proExpiresAtMs, timeZone);
  if (status === 'active')
    return `${plan ? `${PLAN_NAMES[plan]} plan, paid` : 'Paid'} until ${date}`;
  return status === 'renewalDue'
    ? `Pro was due to renew on ${date}. We’ll check when you have signal.`
    : `Pro ended on ${date}. Nothing has been deleted.`;
}
