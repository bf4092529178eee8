import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from '../launcher/paths';
import { checkServerPrerequisites } from '../launcher/prerequisites';
import { getSiblingDatabaseUrl } from '../launcher/settings';
import { runProgram } from '../launcher/setupError';

runProgram(async () => {
  await checkServerPrerequisites();
  // Each test creates its own database through this connection.
  const databaseUrl = process.env.DATABASE_URL ?? getSiblingDatabaseUrl('postgres');
  const { status } = spawnSync(
    'cargo',
    ['test', '--workspace', '--locked', ...process.argv.slice(2)],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl }, stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;
});
