/**
 * The direction reverses on going back as far as the traveller has come, within these limits. A
 * wrong first guess is then corrected early, and a walk back to a hostel changes nothing.
 */
const MIN_REVERSAL_M = 200;
const MAX_REVERSAL_M = 2_000;
/** A larger change between two fixes is a move to another part of the route, not travel. */
const MAX_STEP_M = 1_000;
const LOOKAHEAD_M = 25;

/** Serialisable. It belongs to a trip and its route, so the direction carries over to the next day. */
export interface RouteProgress {
  alongM: number;
  /** Whether the traveller is heading for the route's start. */
  isReversed: boolean;
  /** The first and the farthest `alongM` in the current direction. */
  originAlongM: number;
  extremeAlongM: number;
}

export function advanceRouteProgress(
  progress: RouteProgress | null,
  alongM: number,
  routeLengthM: number,
): RouteProgress {
  const createProgress = (isReversed: boolean): RouteProgress => ({
    alongM,
    isReversed,
    originAlongM: alongM,
    extremeAlongM: alongM,
  });
  if (!progress) {
    return createProgress(alongM > Math.max(routeLengthM / 2, routeLengthM - MAX_STEP_M));
  }

  const { isReversed, originAlongM, extremeAlongM } = progress;
  const stepM = Math.abs(alongM - progress.alongM);
  // From one end straight to the other: the traveller has crossed the start of a loop.
  const isWrapped = stepM > Math.max(routeLengthM / 2, routeLengthM - MIN_REVERSAL_M);
  if (isWrapped) return createProgress(alongM > progress.alongM);
  if (stepM > MAX_STEP_M) return createProgress(isReversed);

  const backtrackM = isReversed ? alongM - extremeAlongM : extremeAlongM - alongM;
  if (backtrackM <= 0) return { ...progress, alongM, extremeAlongM: alongM };
  const travelledM = Math.abs(extremeAlongM - originAlongM);
  const reversalM = Math.max(MIN_REVERSAL_M, Math.min(MAX_REVERSAL_M, travelledM));
  return backtrackM >= reversalM ? createProgress(!isReversed) : { ...progress, alongM };
}

/** Slightly ahead, so that at the turn of an out-and-back route the return leg is preferred. */
export function getExpectedAlongM(progress: RouteProgress | null): number {
  if (!progress) return 0;
  return progress.alongM + (progress.isReversed ? -LOOKAHEAD_M : LOOKAHEAD_M);
}

export function getDistanceLeftM(progress: RouteProgress, routeLengthM: number): number {
  return progress.isReversed ? progress.alongM : Math.max(0, routeLengthM - progress.alongM);
}
