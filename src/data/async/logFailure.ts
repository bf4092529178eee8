/** Awaits background work that has no caller to report to, and logs its rejection. */
export async function logFailure(operation: string, work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    console.error(`${operation} failed`, error);
  }
}
