import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Valid settings for a release build that is inspected and never run. */
export const RELEASE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.daymark.example',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
};

/**
 * Metro caches modules under TMPDIR with their variables inlined. A separate directory keeps
 * `RELEASE_VARIABLES` out of a real build on the same machine.
 */
const CACHE_DIRECTORY = path.join(tmpdir(), 'daymark-checks-cache');

/** Runs the Expo CLI offline and without `.env` files. A failure throws with its stderr. */
export function runExpo(
  cliArguments: string[],
  projectDirectory: string,
  variables: Record<string, string>,
): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      TMPDIR: CACHE_DIRECTORY,
      ...variables,
    },
  });
}
