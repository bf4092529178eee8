import type { Fix } from '@core/position';
import { waitWithTimeout } from '@data/async/deadline';
import { createSerialExecutor } from '@core/serialExecutor';

import type { ServiceContext } from '../context';

/** Below the 15 s after which the operating system ends a location callback. */
const UPLOAD_WAIT_MS = 10_000;

export interface FixHandlerSteps {
  waitForStartUp(): Promise<void>;
  recordFixes(fixes: Fix[]): Promise<void>;
}

/** Stores the fixes, then informs the listeners, then uploads, so nothing can delay the write. */
export function createFixHandler(
  { adapters, events, getAccount }: ServiceContext,
  { waitForStartUp, recordFixes }: FixHandlerSteps,
): (fixes: Fix[]) => Promise<void> {
  const runSerially = createSerialExecutor();
  return async (fixes) => {
    await waitForStartUp();
    await recordFixes(fixes);
    await runSerially(async () => {
      for (const fix of fixes) await events.fixReceived.emit(fix);
    });
    const account = getAccount();
    if (!account) return;
    const loops = [account.pointUploader.loop];
    // Each run of the command loop republishes the trips, so an empty queue is skipped.
    if (account.commands.getPending().length > 0) loops.unshift(account.commands.loop);
    const uploads = Promise.all(loops.map((loop) => loop.runIfDue()));
    await waitWithTimeout(adapters.clock, uploads, UPLOAD_WAIT_MS);
  };
}
