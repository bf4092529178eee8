import { existsSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';

import { getSiblingDatabaseUrl } from './settings';
import { SetupError } from './setupError';

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((file) => existsSync(file));
}

export function checkExecutable(name: string, installation: string): void {
  if (!findExecutable(name)) throw new SetupError(`${name} is not on PATH: ${installation}.`);
}

export async function checkServerPrerequisites(): Promise<void> {
  checkExecutable('cargo', 'install Rust from https://rustup.rs');
  checkExecutable('ffmpeg', 'install it with your package manager');
  const extensions = await queryMaintenanceDatabase(
    "SELECT name FROM pg_available_extensions WHERE name = 'postgis'",
  ).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to a role that can create databases.`,
    );
  });
  if (extensions.length === 0) {
    throw new SetupError('PostgreSQL has no PostGIS extension: install its PostGIS package.');
  }
}

/** Runs `sql` in the `postgres` database, which exists before any of Daymark's. */
export async function queryMaintenanceDatabase(sql: string): Promise<unknown[]> {
  const client = new Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executable = process.env.CHROMIUM_PATH ?? names.map(findExecutable).find(Boolean);
  if (!executable)
    throw new SetupError('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executable;
}
