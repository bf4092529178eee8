export interface Clock {
  getNowMs(): number;
  /**
   * Milliseconds from an arbitrary origin, unaffected by changes to the wall clock. Readings are
   * comparable only within one process, and it stops while the phone sleeps.
   */
  getMonotonicMs(): number;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
  /**
   * Runs `callback` once after `delayMs` and returns a function that cancels it. Android suspends
   * timers in the background, so a deadline must also be evaluated on each fix.
   */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}
