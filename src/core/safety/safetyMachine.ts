import type { Fix } from '../position';
import {
  type Alert,
  type AlertConfirmation,
  closeAlert,
  confirmAlert,
  isOpen,
  PROMPT_DURATION_MS,
} from './alert';
import type { Recipients } from './guardian';
import { addTimerFix, getPromptTimeMs, type InactivityTimer, startTimer } from './inactivity';

/** Plain JSON, stored as one document. Each transition returns the same value if nothing changes. */
export interface SafetyState {
  timer: InactivityTimer | null;
  /** Oldest first. An alert leaves only when the server has closed it. */
  alerts: Alert[];
  /** For an alert after a restart, when the phone has no position of its own. */
  lastFix: Fix | null;
}

export const INITIAL_SAFETY_STATE: SafetyState = { timer: null, alerts: [], lastFix: null };

/** A recording day whose trip has someone to alert. */
export interface GuardedDay extends Recipients {
  dayId: string;
  tripId: string;
  inactivityMin: number;
}

type AlertOrigin = Recipients & Pick<Alert, 'id' | 'tripId'>;

function createAlert({ id, tripId, guardianName, alertPals }: AlertOrigin, nowMs: number): Alert {
  return {
    id,
    tripId,
    guardianName,
    alertPals,
    kind: 'inactivity',
    isNoContact: false,
    isRemote: false,
    state: 'pending',
    occurredAtMs: nowMs,
    deadlineMs: nowMs + PROMPT_DURATION_MS,
    confirmation: null,
    isWarningDismissed: false,
  };
}

/** `change` returns null to remove the alert. */
export function updateAlert(
  state: SafetyState,
  id: string | undefined,
  change: (alert: Alert) => Alert | null,
): SafetyState {
  const alert = state.alerts.find((candidate) => candidate.id === id);
  const changed = alert && change(alert);
  if (changed === alert) return state;
  const alerts = state.alerts.flatMap((other) => (other === alert ? (changed ?? []) : other));
  return { ...state, alerts };
}

/** Adds alerts that were read from storage late. They replace copies adopted from the server. */
export function restoreAlerts(state: SafetyState, storedAlerts: Alert[]): SafetyState {
  const others = state.alerts.filter(({ id }) => !storedAlerts.some((stored) => stored.id === id));
  return { ...state, alerts: [...storedAlerts, ...others] };
}

/** The prompt, inactivity alert or SOS that this phone has open. There is at most one. */
export function findOwnOpenAlert({ alerts }: Pick<SafetyState, 'alerts'>): Alert | undefined {
  return alerts.find((alert) => !alert.isRemote && isOpen(alert));
}

function updatePrompt(state: SafetyState, change: (alert: Alert) => Alert): SafetyState {
  return updateAlert(state, state.alerts.find((alert) => alert.state === 'pending')?.id, change);
}

function escalatePrompt(state: SafetyState, timeMs: number): SafetyState {
  return updatePrompt(state, (alert) =>
    timeMs >= alert.deadlineMs ? { ...alert, state: 'sent' } : alert,
  );
}

/** A difference between the wall clock and the time that has elapsed. */
export interface ClockChange {
  shiftMs: number;
  /** The phone may have slept for `shiftMs`, which looks the same as a clock set forward. */
  mayBeSleep: boolean;
}

/** Moves the deadlines with the wall clock, without ever postponing an alert. */
export function applyClockChange(
  state: SafetyState,
  { shiftMs, mayBeSleep }: ClockChange,
  nowMs: number,
  isOnline: boolean,
): SafetyState {
  const next = updatePrompt(state, (alert) => {
    const { confirmation, occurredAtMs, deadlineMs } = alert;
    // Possible sleep counts as elapsed time, unless the next response will say if the alert is due.
    const canServerDecide = isOnline && confirmation !== null && nowMs >= deadlineMs;
    if (mayBeSleep && !canServerDecide) return alert;
    return { ...alert, occurredAtMs: occurredAtMs + shiftMs, deadlineMs: deadlineMs + shiftMs };
  });
  const { timer } = state;
  // An early prompt only asks a question, so the timer ignores a change forward.
  if (!timer || shiftMs > 0) return next;
  return { ...next, timer: { ...timer, startedAtMs: timer.startedAtMs + shiftMs } };
}

/** Bounds the delay from a clock that was set back while the process was not running. */
function clampTimes(state: SafetyState, nowMs: number): SafetyState {
  const deadlineMs = nowMs + PROMPT_DURATION_MS;
  const clamped = updatePrompt(state, (alert) =>
    alert.deadlineMs > deadlineMs ? { ...alert, deadlineMs, occurredAtMs: nowMs } : alert,
  );
  const { timer } = state;
  if (!timer || timer.startedAtMs <= nowMs) return clamped;
  return { ...clamped, timer: { ...timer, startedAtMs: nowMs } };
}

/** Starts or stops the timer to match `day`, and applies the deadlines that have passed. */
export function advanceTime(
  previousState: SafetyState,
  day: GuardedDay | null,
  nowMs: number,
  createId: () => string,
): SafetyState {
  const state = escalatePrompt(clampTimes(previousState, nowMs), nowMs);
  if (state.timer?.dayId !== day?.dayId) {
    // Pausing, ending the day or removing the Guardian answers an open prompt.
    return { ...updatePrompt(state, closeAlert), timer: day && startTimer(day.dayId, nowMs) };
  }
  if (!day || nowMs < (getNextPromptTimeMs(state, day) ?? Infinity)) return state;
  // The five minutes start now, however late this code runs.
  return { ...state, alerts: [...state.alerts, createAlert({ ...day, id: createId() }, nowMs)] };
}

/** Null while no prompt can appear. */
export function getNextPromptTimeMs(state: SafetyState, day: GuardedDay | null): number | null {
  if (!state.timer || !day || findOwnOpenAlert(state)) return null;
  return getPromptTimeMs(state.timer, day.inactivityMin);
}

/** Confirmed movement cancels a prompt, but not an alert that was due before it. */
export function addFix(state: SafetyState, fix: Fix, timeMs: number): SafetyState {
  if (!state.timer) return state;
  const { timer, hasMoved } = addTimerFix(state.timer, fix, timeMs);
  if (timer === state.timer) return state;
  const next = { ...state, timer, lastFix: fix };
  return hasMoved ? updatePrompt(escalatePrompt(next, timeMs), closeAlert) : next;
}

function restartTimer(state: SafetyState, nowMs: number, breakMin: number | null): SafetyState {
  return { ...state, timer: state.timer && { ...startTimer(state.timer.dayId, nowMs), breakMin } };
}

/** "I'm OK" for one alert. With `breakMin`, the next prompt comes after that time instead. */
export function answerOk(
  state: SafetyState,
  alertId: string | undefined,
  nowMs: number,
  breakMin: number | null = null,
): SafetyState {
  return restartTimer(updateAlert(state, alertId, closeAlert), nowMs, breakMin);
}

/** Turns this phone's open alert into an SOS, or raises a new one. */
export function raiseSos(state: SafetyState, origin: AlertOrigin, nowMs: number): SafetyState {
  const open = findOwnOpenAlert(state);
  if (open?.kind === 'sos') return state;
  const alert: Alert = {
    ...createAlert({ ...origin, id: open?.id ?? origin.id }, nowMs),
    kind: 'sos',
    state: 'sent',
    deadlineMs: nowMs,
  };
  return open
    ? updateAlert(state, open.id, () => alert)
    : { ...state, alerts: [...state.alerts, alert] };
}

/** Applies the server's description of an alert, and adopts a raised one that is new here. */
export function applyServerAlert(
  state: SafetyState,
  serverAlert: Alert & { confirmation: AlertConfirmation },
  nowMs: number,
  createId: () => string,
): SafetyState {
  const { id, confirmation } = serverAlert;
  if (!state.alerts.some((alert) => alert.id === id)) {
    if (confirmation.state !== 'sent') return state;
    return { ...state, alerts: [...state.alerts, serverAlert] };
  }
  const next = updateAlert(state, id, (alert) => confirmAlert(alert, confirmation));
  const open = findOwnOpenAlert(state);
  if (open?.id !== id || isOpen(confirmation)) return next;
  // Another phone ended the inactivity alert before it became an SOS, so its id is final.
  const isSosIgnored = open.kind === 'sos' && confirmation.kind !== 'sos';
  return isSosIgnored
    ? updateAlert(state, id, (alert) => ({ ...alert, id: createId(), confirmation: null }))
    : restartTimer(next, nowMs, null);
}
