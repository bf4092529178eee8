import { readFileSync } from 'node:fs';

import { withStack, type Stack } from '../../bench/stack/withStack';
import { printCounts } from '../scale';
import { sendRequest, type RawRequest } from '../sendRequest';

const MAX_MEMORY_MB = 600;
const MAX_ACCEPTANCE_MS = 30_000;
const MAX_REFUSAL_MS = 5000;

/** Resolves to the error's code, or to `ok`. Rejects if the answer exceeds its time cap. */
export type SendCapped = (request: RawRequest) => Promise<string>;

/** The most resident memory that the process has ever had. Needs Linux. */
export function readPeakMemoryMb(pid: number): number {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  return Math.round((Number(/^VmHWM:\s+(\d+)/m.exec(status)?.[1]) * 1024) / 1e6);
}

/** Runs `operation` against a new server, and rejects if the server exceeded the memory cap. */
export function withCappedStack(
  name: string,
  operation: (send: SendCapped, stack: Stack) => Promise<void>,
  environment?: Record<string, string>,
): Promise<void> {
  return withStack(async (stack) => {
    const slowestMs = { acceptance: 0, refusal: 0 };
    const send: SendCapped = async (request) => {
      const startMs = performance.now();
      const { status, code } = await sendRequest(stack.server.url, request);
      const durationMs = Math.round(performance.now() - startMs);
      const outcome = status === 200 ? 'acceptance' : 'refusal';
      const maxMs = status === 200 ? MAX_ACCEPTANCE_MS : MAX_REFUSAL_MS;
      if (durationMs > maxMs) {
        throw new Error(`${request.requestLine} took ${durationMs} ms, over the cap of ${maxMs}.`);
      }
      slowestMs[outcome] = Math.max(slowestMs[outcome], durationMs);
      return status === 200 ? 'ok' : (code ?? String(status));
    };
    await operation(send, stack);

    const peakMb = readPeakMemoryMb(stack.server.pid);
    printCounts(name, {
      'peak MB': peakMb,
      'slowest acceptance ms': slowestMs.acceptance,
      'slowest refusal ms': slowestMs.refusal,
    });
    if (peakMb > MAX_MEMORY_MB) {
      throw new Error(`The server used ${peakMb} MB, over the cap of ${MAX_MEMORY_MB}.`);
    }
    // SIGTERM would wait for a render in progress.
    await stack.server.stop('SIGKILL');
  }, environment);
}
