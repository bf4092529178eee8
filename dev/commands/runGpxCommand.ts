import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { GpxDocument } from '@core/gpx/gpxDocument';
import { GPX_ERROR_TITLE, GpxError } from '@core/gpx/gpxError';
import { parseGpx } from '@core/gpx/parseGpx';

const EXIT_REFUSED = 1;
const EXIT_USAGE = 2;

/** Imports the file named on the command line and prints the result of `summarise` as JSON. */
export function runGpxCommand(
  scriptName: string,
  summarise: (document: GpxDocument) => Promise<object> | object,
): void {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || filePath.startsWith('-') || extraArguments.length > 0) {
    console.error(`Usage: npm run -s ${scriptName} -- FILE.gpx`);
    process.exitCode = EXIT_USAGE;
    return;
  }
  // npm runs scripts in the project's root and passes the caller's directory as INIT_CWD.
  readFile(path.resolve(process.env.INIT_CWD ?? '', filePath))
    .then(parseGpx)
    .then(summarise)
    .then((summary) => console.log(JSON.stringify(summary, roundToTenths, 2)))
    .catch((error: Error) => {
      const isRefused = error instanceof GpxError;
      console.error(isRefused ? `${GPX_ERROR_TITLE}\n${error.detail}` : error.message);
      process.exitCode = isRefused ? EXIT_REFUSED : EXIT_USAGE;
    });
}

function roundToTenths(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 10) / 10 : value;
}
