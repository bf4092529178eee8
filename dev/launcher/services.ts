import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { SetupError } from './setupError';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface ServiceDefinition {
  name: string;
  executable: string;
  args: string[];
  environment: Record<string, string>;
  /** Answers 2xx once the service is ready. */
  healthUrl: string;
}

export interface Service {
  name: string;
  pid: number | undefined;
  /** Rejects if the process exits first. */
  waitUntilReady(): Promise<void>;
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a child process and passes each line of its output to `log`. */
export function startService(definition: ServiceDefinition, log: (line: string) => void): Service {
  const { name, executable, args, environment, healthUrl } = definition;
  const child = spawn(executable, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => log(`[${name}] ${line}`));
  }
  const exited = once(child, 'exit');

  return {
    name,
    pid: child.pid,
    exited,
    async waitUntilReady() {
      const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
      while (!(await isHealthy(healthUrl))) {
        const hasExited = child.exitCode !== null || child.signalCode !== null;
        if (hasExited || Date.now() > deadlineMs) {
          throw new SetupError(`The ${name} process did not start to answer at ${healthUrl}.`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}
