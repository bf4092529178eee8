import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';

import { insertTraveller } from '../../bench/data/travellers';
import { getServerExecutable } from '../../bench/stack/releaseServer';
import { withStack } from '../../bench/stack/withStack';
import { generateValue } from '../api/values';
import { mutateBytes } from '../byteMutations';
import { printCounts, SEED, selectByScale } from '../scale';

const RUN_COUNT = selectByScale({ quick: 100, full: 1000 });
const IMPORT_TIMEOUT_MS = 60_000;
const LIST_VERSIONS = 'SELECT id, version FROM routes ORDER BY id';

const TEXT = { type: 'string' };
const PROPERTIES_SCHEMA = {
  type: 'object',
  required: ['slug', 'name', 'attribution'],
  properties: {
    ...{ slug: TEXT, name: TEXT, attribution: TEXT, network: TEXT, startPlace: TEXT },
    countries: { type: 'array', items: TEXT },
    isOverview: { type: 'boolean' },
    lengthM: { type: 'number' },
  },
};

const properties = generateValue(PROPERTIES_SCHEMA, '', {
  // Few slugs, so that most imports update a stored route.
  fields: {
    slug: fc.constantFrom('gr20', 'first', 'second', 'third'),
    countries: fc.constant('ES'),
  },
  entityIds: [],
  badWeight: 1,
});
const generateDegrees = (max: number) =>
  fc.oneof(
    { arbitrary: fc.integer({ min: -1000, max: 1000 }).map((value) => value / 1e4), weight: 60 },
    { arbitrary: fc.constantFrom(0, max, -max, max - 1e-6, 1e-6 - max, max - 0.5), weight: 60 },
    fc.constantFrom(max + 1e-6, 1e308, null),
  );
const line = fc.array(fc.tuple(generateDegrees(180), generateDegrees(90)), {
  minLength: 1,
  maxLength: 4,
});
const geometry = fc.oneof(
  { arbitrary: fc.record({ type: fc.constant('LineString'), coordinates: line }), weight: 8 },
  fc.record({
    type: fc.constant('MultiLineString'),
    coordinates: fc.array(line, { maxLength: 3 }),
  }),
  fc.jsonValue({ maxDepth: 2 }),
);
const collection = fc
  .array(fc.record({ properties, geometry }), { minLength: 1, maxLength: 2 })
  .map((features) => Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })));
const importArbitrary = fc.record({
  file: fc.oneof(
    { arbitrary: collection, weight: 4 },
    collection.chain((bytes) => mutateBytes(bytes, ['1e999', '[', '[]', '\ufeff'])),
  ),
  options: fc.subarray(['--partial']),
});

test('a damaged route file is imported whole, or refused with nothing changed', () =>
  withStack(async ({ database, directory, http }) => {
    const { token } = await insertTraveller(database);
    const filePath = path.join(directory, 'routes.geojson');
    const env = { ...process.env, DATABASE_URL: database.url };
    const counts = { files: RUN_COUNT, imported: 0 };

    const imports = fc.sample(fc.noBias(importArbitrary), { seed: SEED, numRuns: RUN_COUNT });
    for (const { file, options } of imports) {
      const versions = await database.query(LIST_VERSIONS);
      await writeFile(filePath, file);
      const args = ['routes', 'import', filePath, ...options];
      const { status, stderr } = spawnSync(getServerExecutable(), args, {
        env,
        encoding: 'utf8',
        timeout: IMPORT_TIMEOUT_MS,
      });

      if (status === 0) {
        counts.imported += 1;
        await http.send('GET /routes', { token });
        continue;
      }
      const isCleanRefusal = status === 1 && !stderr.includes('error returned from database');
      if (!isCleanRefusal) throw new Error(`Import of ${file} exited with ${status}: ${stderr}`);
      expect(await database.query(LIST_VERSIONS)).toEqual(versions);
    }

    expect(counts.imported).toBeGreaterThan(0);
    printCounts('Route importer', counts);
  }));
