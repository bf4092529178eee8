import type { Recipients } from './guardian';

export const PROMPT_DURATION_MS = 300_000;

export type AlertKind = 'inactivity' | 'sos' | 'overdue';

/** `sent` means raised. `cancelled` ends a prompt, and `resolved` an alert that was raised. */
export type AlertState = 'pending' | 'sent' | 'cancelled' | 'resolved';

export interface GuardianDelivery {
  name: string;
  state: 'sending' | 'failed' | 'sent' | 'seen' | 'declined';
  sentAtMs: number | null;
  seenAtMs: number | null;
}

/** An alert as the server last described it. */
export interface AlertConfirmation {
  kind: AlertKind;
  state: AlertState;
  guardian: GuardianDelivery | null;
  pals: { foundCount: number; sentCount: number; sentAtMs: number | null };
}

export interface Alert extends Recipients {
  id: string;
  tripId: string | null;
  kind: AlertKind;
  /** Whether this `overdue` alert reports a silent phone. */
  isNoContact: boolean;
  /** Raised by the server or another phone, so this phone's position is not its position. */
  isRemote: boolean;
  /** The phone's state, which can be ahead of `confirmation`. */
  state: AlertState;
  occurredAtMs: number;
  /** When a pending alert is raised. */
  deadlineMs: number;
  confirmation: AlertConfirmation | null;
  /** The traveller has read that its cancellation has not reached the server. */
  isWarningDismissed: boolean;
}

const STATE_RANKS: Record<AlertState, number> = { pending: 0, sent: 1, cancelled: 2, resolved: 2 };

export function isOpen({ state }: { state: AlertState }): boolean {
  return state === 'pending' || state === 'sent';
}

/** Whether the server has acknowledged the alert's latest state and kind. */
export function isConfirmed({ kind, state, confirmation }: Alert): boolean {
  return confirmation?.kind === kind && STATE_RANKS[confirmation.state] >= STATE_RANKS[state];
}

/** The location task keeps the retries and the position going while the phone is locked. */
export function needsTracking(alert: Alert, nowMs: number): boolean {
  const canStillBeCancelled = alert.state === 'cancelled' && nowMs < alert.deadlineMs;
  return !alert.isRemote && (isOpen(alert) || canStillBeCancelled);
}

export function closeAlert(alert: Alert): Alert {
  if (!isOpen(alert)) return alert;
  return { ...alert, state: alert.state === 'pending' ? 'cancelled' : 'resolved' };
}

/** Responses can arrive out of order, so state only advances. Null once the server has closed it. */
export function confirmAlert(alert: Alert, confirmation: AlertConfirmation): Alert | null {
  if (!isOpen(confirmation)) return null;
  const previous = alert.confirmation;
  const rank = STATE_RANKS[confirmation.state];
  const isOutdated =
    previous !== null &&
    (rank < STATE_RANKS[previous.state] ||
      (previous.kind === 'sos' && confirmation.kind !== 'sos'));
  if (isOutdated) return alert;
  return {
    ...alert,
    confirmation,
    kind: confirmation.kind === 'sos' ? 'sos' : alert.kind,
    state: rank > STATE_RANKS[alert.state] ? confirmation.state : alert.state,
    guardianName: confirmation.guardian?.name ?? alert.guardianName,
  };
}

/** `unconfirmed`: the server may not know of it. `delivered`: at least one recipient was sent it. */
export type DeliverySummary = 'unconfirmed' | 'sending' | 'failed' | 'unreached' | 'delivered';

export function summarizeDelivery(alert: Alert): DeliverySummary {
  if (!alert.confirmation || !isConfirmed(alert)) return 'unconfirmed';
  const { guardian, pals } = alert.confirmation;
  if (guardian?.state === 'sent' || guardian?.state === 'seen' || pals.sentCount > 0) {
    return 'delivered';
  }
  if (guardian?.state === 'sending' || pals.foundCount > 0) return 'sending';
  return guardian?.state === 'failed' ? 'failed' : 'unreached';
}
