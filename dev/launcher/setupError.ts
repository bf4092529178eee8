/** A problem with the machine or the settings. Its message is one sentence that names the fix. */
export class SetupError extends Error {}

/** Runs a command-line program. A `SetupError` is printed without a stack trace. */
export function runProgram(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  });
}
