import type { CrashReporter } from '@adapters/crashReporter';

export function reportError(crashReporter: CrashReporter, error: unknown): void {
  crashReporter.reportError(error instanceof Error ? error : new Error(String(error)));
}

/** Awaits background work that has no caller to reject to, and reports its failure instead. */
export async function reportFailure(
  crashReporter: CrashReporter,
  work: () => unknown,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    reportError(crashReporter, error);
  }
}
