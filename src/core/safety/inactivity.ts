import { MINUTE_MS } from '../durations';
import { computeDistanceM } from '../geometry/geodesic';
import type { Fix } from '../position';
import { type AccurateFix, isAccurateFix } from '../track/fixFilter';

const MOVEMENT_RADIUS_M = 50;
/** With fewer, the scatter of a motionless phone's fixes would pass for movement. */
const CONFIRMING_FIX_COUNT = 3;

/** The time without movement in one recording day. */
export interface InactivityTimer {
  dayId: string;
  /** The start of recording, the last confirmed movement or the last answer. */
  startedAtMs: number;
  /** Replaces the threshold until the next movement or answer. */
  breakMin: number | null;
  reference: AccurateFix | null;
  /** Consecutive accurate fixes beyond the radius. */
  distantFixCount: number;
}

export function startTimer(dayId: string, startedAtMs: number): InactivityTimer {
  return { dayId, startedAtMs, breakMin: null, reference: null, distantFixCount: 0 };
}

export function getPromptTimeMs(timer: InactivityTimer, inactivityMin: number): number {
  return timer.startedAtMs + (timer.breakMin ?? inactivityMin) * MINUTE_MS;
}

/** `timeMs` is the fix's time by the phone's clock. Returns the same timer if nothing changes. */
export function addTimerFix(
  timer: InactivityTimer,
  fix: Fix,
  timeMs: number,
): { timer: InactivityTimer; hasMoved: boolean } {
  const { reference, distantFixCount } = timer;
  if (!isAccurateFix(fix)) return { timer, hasMoved: false };
  if (!reference) return { timer: { ...timer, reference: fix }, hasMoved: false };

  const radiusM = MOVEMENT_RADIUS_M + reference.accuracyM + fix.accuracyM;
  const count = computeDistanceM(reference, fix) > radiusM ? distantFixCount + 1 : 0;
  if (count === distantFixCount) return { timer, hasMoved: false };
  if (count < CONFIRMING_FIX_COUNT) {
    return { timer: { ...timer, distantFixCount: count }, hasMoved: false };
  }
  const startedAtMs = Math.max(timer.startedAtMs, timeMs);
  return { timer: { ...startTimer(timer.dayId, startedAtMs), reference: fix }, hasMoved: true };
}
