export interface DayTotals {
  pointCount: number;
  distanceM: number;
  movingTimeS: number;
  climbM: number;
  /** Null when no point has an altitude. */
  maxAltM: number | null;
}

export const EMPTY_TOTALS: DayTotals = {
  pointCount: 0,
  distanceM: 0,
  movingTimeS: 0,
  climbM: 0,
  maxAltM: null,
};

export function getHigherAltM(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

/** A trip's totals from its days, or a day's from its segments. */
export function sumTotals(parts: readonly DayTotals[]): DayTotals {
  return parts.reduce(
    (sum, part) => ({
      pointCount: sum.pointCount + part.pointCount,
      distanceM: sum.distanceM + part.distanceM,
      movingTimeS: sum.movingTimeS + part.movingTimeS,
      climbM: sum.climbM + part.climbM,
      maxAltM: getHigherAltM(sum.maxAltM, part.maxAltM),
    }),
    EMPTY_TOTALS,
  );
}
