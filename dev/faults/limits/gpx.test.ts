import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_GPX_BYTES } from '@core/gpx/gpxError';

import { createGpxText } from '../../../test/fixtures/gpxText';
import { ROOT_DIRECTORY } from '../../launcher/paths';

const MAX_HEAP_MB = 256;
const TIMEOUT_MS = 60_000;
const POINT = '<rtept lat="0" lon="0"/>';
const POINTS = `${POINT}<rtept lat="1" lon="0"/>`;

/** A file of exactly the largest size, in which `unit` fills the space within `template`. */
function fillFile(template: string, unit: string) {
  const count = Math.floor((MAX_GPX_BYTES - createGpxText(template).length) / unit.length);
  return createGpxText(template.replace('*', unit.repeat(count))).padEnd(MAX_GPX_BYTES);
}

const nestElements = (depth: number) => '<a>'.repeat(depth) + '</a>'.repeat(depth);

/** Returns the exit code, which is null if the importer exceeded a cap. */
function importUnderCaps(text: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'daymark-gpx-'));
  const file = path.join(directory, 'route.gpx');
  writeFileSync(file, text);
  const options = [`--max-old-space-size=${MAX_HEAP_MB}`, '--import=tsx'];
  const { status } = spawnSync(process.execPath, [...options, 'dev/commands/inspectGpx.ts', file], {
    cwd: ROOT_DIRECTORY,
    timeout: TIMEOUT_MS,
  });
  rmSync(directory, { recursive: true });
  return status;
}

test.each([
  ['the most points', () => fillFile('<rte>*</rte>', POINTS)],
  ['the most lines', () => fillFile('*', `<rte>${POINTS}</rte>`)],
  ['the most unknown elements', () => fillFile(`<rte>${POINTS}*</rte>`, '<a/>')],
  ['the longest texts', () => fillFile(`<rte>${POINTS}*</rte>`, `<name>${'a'.repeat(2e6)}</name>`)],
  ['the deepest elements', () => fillFile(`<rte>${POINTS}</rte>*`, nestElements(30))],
])('a GPX file with %s is imported under the caps', (_name, createText) => {
  expect(importUnderCaps(createText())).toBe(0);
});

test.each([
  ['one byte too many', () => `${fillFile('<rte>*</rte>', POINTS)} `],
  ['too long a text', () => fillFile(`<rte><name>*</name>${POINTS}</rte>`, 'a')],
  ['elements nested too deeply', () => fillFile(`<rte>${POINTS}</rte>*`, nestElements(34))],
])('a GPX file with %s is refused under the caps', (_name, createText) => {
  expect(importUnderCaps(createText())).toBe(1);
});
