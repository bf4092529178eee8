const THRESHOLD_M = 3;
const WINDOW_SIZE = 5;

/** The climb of one segment, accumulated from its altitudes in order. */
export interface ClimbState {
  /** The latest raw altitudes, at most `WINDOW_SIZE`. */
  window: readonly number[];
  rise: RiseState;
}

interface RiseState {
  climbM: number;
  isRising: boolean;
  /** The high point of the current rise, or the low point since the last one. */
  extremeM: number;
}

export const INITIAL_CLIMB_STATE: ClimbState = {
  window: [],
  rise: { climbM: 0, isRising: false, extremeM: Infinity },
};

export function addClimbAltitude(state: ClimbState, altM: number): ClimbState {
  const window = [...state.window, altM].slice(-WINDOW_SIZE);
  // A window of odd length is centred on the next altitude to smooth.
  const isCentred = window.length % 2 === 1;
  return { window, rise: isCentred ? advanceRise(state.rise, computeMean(window)) : state.rise };
}

/** The climb if the segment ended here, where the window shrinks to 3 altitudes and then to 1. */
export function getClimbM({ window, rise }: ClimbState): number {
  const tailSizes = [3, 1].filter((size) => size < window.length);
  return tailSizes.map((size) => computeMean(window.slice(-size))).reduce(advanceRise, rise).climbM;
}

function advanceRise(rise: RiseState, altM: number): RiseState {
  const changeM = altM - rise.extremeM;
  if (changeM > (rise.isRising ? 0 : THRESHOLD_M)) {
    return { climbM: rise.climbM + changeM, isRising: true, extremeM: altM };
  }
  if (changeM < (rise.isRising ? -THRESHOLD_M : 0)) {
    return { climbM: rise.climbM, isRising: false, extremeM: altM };
  }
  return rise;
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
