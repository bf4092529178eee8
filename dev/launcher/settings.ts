import { networkInterfaces } from 'node:os';

import { SetupError } from './setupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/daymark_dev';

export interface LauncherSettings {
  databaseUrl: string;
  /** The address at which a phone reaches this machine. */
  host: string;
  ports: Record<'API_PORT' | 'TILE_PORT' | 'BROWSER_PORT' | 'PHONE_PORT', number>;
}

export function readLauncherSettings(): LauncherSettings {
  return {
    databaseUrl: getDatabaseUrl(),
    host: process.env.DEV_HOST ?? findNetworkAddress() ?? '127.0.0.1',
    ports: {
      API_PORT: readPort('API_PORT', 8080),
      TILE_PORT: readPort('TILE_PORT', 8090),
      BROWSER_PORT: readPort('BROWSER_PORT', 8082),
      PHONE_PORT: readPort('PHONE_PORT', 8081),
    },
  };
}

function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** The address of the database `name` on the PostgreSQL server of `DATABASE_URL`. */
export function getSiblingDatabaseUrl(name: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = name;
  return url.href;
}

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] ?? defaultPort);
  if (Number.isInteger(port) && port > 0 && port < 65_536) return port;
  throw new SetupError(`${name} must be a port from 1 to 65535, got "${process.env[name]}".`);
}

function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}
