import { cpSync } from 'node:fs';
import path from 'node:path';

import { getPackageFile, ROOT_DIRECTORY } from './paths';
import type { ServiceDefinition } from './services';

export const EXPO_CLI = getPackageFile('expo/bin/cli');
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** maplibre-gl loads its worker by URL, so Metro must serve it as a static file. */
export function copyMapWorker(): void {
  const fileName = 'maplibre-gl-worker.mjs';
  cpSync(
    getPackageFile(`maplibre-gl/dist/${fileName}`),
    path.join(ROOT_DIRECTORY, 'dev/browser/public/vendor', fileName),
  );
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
