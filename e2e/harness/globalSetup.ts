import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';

import { BUILD_DIRECTORY, PLACES_FILE, ROOT_DIRECTORY } from '../../dev/launcher/paths';
import { checkServerPrerequisites } from '../../dev/launcher/prerequisites';
import {
  buildDevelopmentServer,
  copyMapWorker,
  EXPO_CLI,
  EXPO_ENVIRONMENT,
} from '../../dev/launcher/services';
import { buildWebPages } from '../../web/build/buildWebPages';

const EXPORT_DIRECTORY = path.join(BUILD_DIRECTORY, 'browser');
/** Importing all of GeoNames for each worker is slow, and tests travel only in these countries. */
const TEST_COUNTRY_CODES = ['ES', 'NP'];
export const TEST_PLACES_FILE = path.join(
  BUILD_DIRECTORY,
  `places-${TEST_COUNTRY_CODES.join('-')}.txt`,
);
const COUNTRY_COLUMN_INDEX = 8;

/** Builds and serves whatever the E2E_* variables do not already supply, and sets them for workers. */
export default async function setUpTests() {
  await checkServerPrerequisites();
  await writeTestPlaces();
  process.env.E2E_SERVER_BINARY ??= buildDevelopmentServer();
  await buildWebPages();
  if (process.env.E2E_APP_URL) return;

  if (!process.env.E2E_REUSE_EXPORT || !existsSync(EXPORT_DIRECTORY)) exportBrowserApp();
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}

function exportBrowserApp() {
  copyMapWorker();
  const options = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...options, 'dev/browser'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function writeTestPlaces() {
  if (existsSync(TEST_PLACES_FILE)) return;
  const rows = (await readFile(PLACES_FILE, 'utf8'))
    .split('\n')
    .filter((row) => TEST_COUNTRY_CODES.includes(row.split('\t')[COUNTRY_COLUMN_INDEX]));
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  await writeFile(TEST_PLACES_FILE, `${rows.join('\n')}\n`);
}
