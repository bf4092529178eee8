/** A formatted figure, such as `7.4` and `km`, or `3 h 21` with an empty unit. */
export interface LockScreenFigure {
  value: string;
  unit: string;
}

export interface LockScreenContent {
  /** Such as `Day 2 · Langtang Valley`. */
  title: string;
  isPaused: boolean;
  distance: LockScreenFigure;
  movingTime: LockScreenFigure;
  climb: LockScreenFigure;
  /** Null unless a route is followed. `fraction` is 0 to 1; `label` is such as `13.9 km to go`. */
  routeProgress: { fraction: number; label: string } | null;
}

/** The open day's figures: a Live Activity on iOS and an ongoing notification on Android. */
export interface LockScreenDisplay {
  /**
   * Starts or updates the display. Call it on each change and each fix: it limits its own update
   * rate. It resolves without effect where the user has switched the display off.
   */
  showContent(content: LockScreenContent): Promise<void>;
  /** Removes the display, including one left by an earlier process. Idempotent. */
  endDisplay(): Promise<void>;
}
