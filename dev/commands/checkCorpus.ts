import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { GpxError } from '@core/gpx/gpxError';
import { parseGpx } from '@core/gpx/parseGpx';
import { recordGpx } from '@core/gpx/recordGpx';

type Row = Partial<Record<string, string>>;
/** Returns a description of each mismatch between a file and its row of expected.tsv. */
type FileCheck = (bytes: Uint8Array, row: Row) => Promise<string[]>;

/** Expected lengths are rounded to this. */
const LENGTH_ROUNDING_M = 0.1;

function compareValue(name: string, actual: number, expected: number, tolerance: number): string[] {
  return Math.abs(actual - expected) <= tolerance
    ? []
    : [`${name} is ${actual}, expected ${expected} ± ${tolerance}`];
}

const checkRecording: FileCheck = async (bytes, row) => {
  const { totals } = await recordGpx(await parseGpx(bytes));
  const comparisons = [
    ['distanceM', Number(row.reference_distance_m), 0.01],
    ['movingTimeS', Number(row.reference_moving_time_s), 0.03],
    ['climbM', Number(row.reference_climb_m), 0.03],
  ] as const;
  return comparisons.flatMap(([name, expected, ratio]) =>
    compareValue(name, totals[name], expected, expected * ratio),
  );
};

const checkFormat: FileCheck = async (bytes, row) => {
  if (row.usable === 'no') {
    return parseGpx(bytes).then(
      () => ['accepted, expected a refusal'],
      (error: unknown) => (error instanceof GpxError ? [] : [String(error)]),
    );
  }
  const { pointCount, lengthM } = await parseGpx(bytes);
  const kind = Number(row.track_point_count) >= 2 ? 'track' : 'route';
  const expectedLengthM = Number(row[`${kind}_length_m`]);
  return [
    ...compareValue('pointCount', pointCount, Number(row[`${kind}_point_count`]), 0),
    ...compareValue(
      'lengthM',
      lengthM,
      expectedLengthM,
      expectedLengthM / 1000 + LENGTH_ROUNDING_M,
    ),
  ];
};

async function readRows(tsvPath: string): Promise<Row[]> {
  const [columns = [], ...records] = (await readFile(tsvPath, 'utf8'))
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return records.map((record) =>
    Object.fromEntries(columns.map((column, index) => [column, record[index]])),
  );
}

async function checkCorpus(corpusDirectory: string | undefined): Promise<void> {
  if (!corpusDirectory) {
    throw new Error('Set CORPUS_DIRECTORY to a directory with recordings/ and gpx-formats/.');
  }
  const checksByDirectory = { recordings: checkRecording, 'gpx-formats': checkFormat };
  let passedCount = 0;
  let failedCount = 0;
  for (const [directory, checkFile] of Object.entries(checksByDirectory)) {
    for (const row of await readRows(path.join(corpusDirectory, directory, 'expected.tsv'))) {
      const filePath = path.join(directory, row.file ?? '');
      const mismatches = await readFile(path.join(corpusDirectory, filePath))
        .then((bytes) => checkFile(bytes, row))
        .catch((error: unknown) => [String(error)]);
      if (mismatches.length === 0) passedCount += 1;
      else failedCount += 1;
      for (const mismatch of mismatches) console.log(`FAIL ${filePath}: ${mismatch}`);
    }
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

checkCorpus(process.env.CORPUS_DIRECTORY).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
