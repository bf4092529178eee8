import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { createTileConfiguration } from '../simulator/developmentConfiguration';
import { getPackageFile, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { SetupError } from './setupError';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export const EXPO_CLI = getPackageFile('expo/bin/cli');
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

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

/** Builds the server's development binary and returns its path. */
export function buildDevelopmentServer(): string {
  return buildBinary('daymark-dev', 'dev');
}

/** Builds the binary of a package of the server's workspace and returns its path. */
export function buildBinary(name: string, profile: 'dev' | 'release'): string {
  const messageFormat = '--message-format=json-render-diagnostics';
  const args = ['build', `--package=${name}`, `--profile=${profile}`, messageFormat];
  const { status, stdout } = spawnSync('cargo', args, {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const executable = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => (JSON.parse(line) as { executable?: string | null }).executable)
    .find((file) => file && path.basename(file) === name);
  if (status !== 0 || !executable) throw new SetupError(`cargo could not build ${name}.`);
  return executable;
}

/** maplibre-gl loads its worker by URL, so Metro must serve it as a static file. */
export function copyMapWorker(): void {
  const fileName = 'maplibre-gl-worker.mjs';
  cpSync(
    getPackageFile(`maplibre-gl/dist/${fileName}`),
    path.join(ROOT_DIRECTORY, 'dev/browser/public/vendor', fileName),
  );
}

export interface ServerOptions {
  executable: string;
  databaseUrl: string;
  placesFile: string;
  /** Where the process listens; `publicUrl` is what its links contain. */
  listenHost: string;
  port: number;
  publicUrl: string;
  /** The tile server's address as browsers reach it. */
  tileUrl: string;
  /** Whether the server itself can fetch from `tileUrl`. If not, reels get a drawn backdrop. */
  hasReelTiles: boolean;
}

export function defineServer(options: ServerOptions): ServiceDefinition {
  const { urlTemplates, attribution } = createTileConfiguration(options.tileUrl);
  return {
    name: 'server',
    executable: options.executable,
    args: [],
    environment: {
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: `${options.listenHost}:${options.port}`,
      PLACES_FILE: options.placesFile,
      PUBLIC_URL: options.publicUrl,
      ...(options.hasReelTiles && {
        REEL_TILE_ATTRIBUTION: attribution,
        REEL_TILE_URL: urlTemplates.topo.light,
      }),
      TILE_ATTRIBUTION: attribution,
      TILE_URL: urlTemplates.topo.light,
      TILE_URL_DARK: urlTemplates.topo.dark ?? '',
    },
    healthUrl: `http://127.0.0.1:${options.port}/health`,
  };
}

export function defineTileServer(listenHost: string, port: number): ServiceDefinition {
  return {
    name: 'tiles',
    executable: process.execPath,
    args: ['--import=tsx', 'dev/tiles/main.ts'],
    environment: { TILE_HOST: listenHost, TILE_PORT: String(port) },
    healthUrl: `http://127.0.0.1:${port}/health`,
  };
}

export function defineMetro(
  entry: 'browser' | 'phone',
  port: number,
  environment: Record<string, string>,
): ServiceDefinition {
  const targetOption = entry === 'phone' ? '--dev-client' : '--web';
  return {
    name: entry,
    executable: process.execPath,
    args: [EXPO_CLI, 'start', `dev/${entry}`, targetOption, '--port', String(port)],
    environment: { ...EXPO_ENVIRONMENT, ...environment },
    healthUrl: `http://localhost:${port}/status`,
  };
}
