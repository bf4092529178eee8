import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildDevelopmentServer } from '../../dev/launcher/cargoBuild';
import { BUILD_DIRECTORY, PLACES_FILE } from '../../dev/launcher/paths';
import { checkServerPrerequisites } from '../../dev/launcher/prerequisites';
import { buildWebPages } from '../../web/build/buildWebPages';
import { serveBrowserApp } from './browserApp';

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

  const app = await serveBrowserApp();
  process.env.E2E_APP_URL = app.url;
  return app.stop;
}

async function writeTestPlaces() {
  if (existsSync(TEST_PLACES_FILE)) return;
  const rows = (await readFile(PLACES_FILE, 'utf8'))
    .split('\n')
    .filter((row) => TEST_COUNTRY_CODES.includes(row.split('\t')[COUNTRY_COLUMN_INDEX]));
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  await writeFile(TEST_PLACES_FILE, `${rows.join('\n')}\n`);
}
