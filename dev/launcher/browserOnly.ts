import { spawnSync } from 'node:child_process';

import { copyMapWorker, EXPO_CLI, EXPO_ENVIRONMENT } from './metro';
import { ROOT_DIRECTORY } from './paths';

// Metro alone, for browser tests run with E2E_APP_URL: they start their own servers.
copyMapWorker();
const { status } = spawnSync(
  process.execPath,
  [EXPO_CLI, 'start', 'dev/browser', '--web', ...process.argv.slice(2)],
  { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
