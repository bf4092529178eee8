import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths';
import { SetupError } from './setupError';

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
