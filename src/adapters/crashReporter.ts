/** Uncaught errors are reported without a call. Reports hold no positions, tokens or contacts. */
export interface CrashReporter {
  /** Reports an error that the app caught. Does nothing when reporting is not configured. */
  reportError(error: Error): void;
}
