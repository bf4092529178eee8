/** Travel along the route, against the current direction, that reverses the direction. */
const REVERSAL_DISTANCE_M = 200;
/** A larger change between two fixes is a move to another part of the route, not travel. */
const MAX_STEP_M = 1_000;
const LOOKAHEAD_M = 25;

/** Serialisable. It belongs to a trip and its route, so the direction carries over to the next day. */
export interface RouteProgress {
  alongM: number;
  /** Whether the traveller is heading for the route's start. */
  isReversed: boolean;
  /** The farthest `alongM` reached in the current direction. */
  extremeAlongM: number;
}

export function advanceRouteProgress(
  progress: RouteProgress | null,
  alongM: number,
  routeLengthM: number,
): RouteProgress {
  if (!progress) {
    const isAtEnd = alongM > Math.max(routeLengthM / 2, routeLengthM - MAX_STEP_M);
    return { alongM, isReversed: isAtEnd, extremeAlongM: alongM };
  }
  const { isReversed, extremeAlongM } = progress;
  const stepM = Math.abs(alongM - progress.alongM);
  if (stepM > Math.max(routeLengthM / 2, routeLengthM - REVERSAL_DISTANCE_M)) {
    // From one end straight to the other: the traveller has crossed the start of a loop.
    return { alongM, isReversed: alongM > progress.alongM, extremeAlongM: alongM };
  }
  const backtrackM = isReversed ? alongM - extremeAlongM : extremeAlongM - alongM;
  if (backtrackM <= 0 || stepM > MAX_STEP_M) {
    return { alongM, isReversed, extremeAlongM: alongM };
  }
  return backtrackM >= REVERSAL_DISTANCE_M
    ? { alongM, isReversed: !isReversed, extremeAlongM: alongM }
    : { ...progress, alongM };
}

/** Slightly ahead, so that at the turn of an out-and-back route the return leg is preferred. */
export function getExpectedAlongM(progress: RouteProgress | null): number {
  if (!progress) return 0;
  return progress.alongM + (progress.isReversed ? -LOOKAHEAD_M : LOOKAHEAD_M);
}

export function getDistanceLeftM(progress: RouteProgress, routeLengthM: number): number {
  return progress.isReversed ? progress.alongM : Math.max(0, routeLengthM - progress.alongM);
}
