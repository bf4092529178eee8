import { MINUTE_MS } from '@core/durations';
import { getRouteLines } from '@core/gpx/gpxDocument';
import { GpxError } from '@core/gpx/gpxError';
import { parseGpx } from '@core/gpx/parseGpx';
import { recordPastDay } from '@core/gpx/pastDay';
import { createImportedRoute, suggestRouteName } from '@core/route/importedRoute';
import fc from 'fast-check';

import {
  createGpxText,
  createPointElements,
  createTrackElement,
} from '../../../test/fixtures/gpxText';
import { mutateBytes } from '../byteMutations';
import { printCounts, SEED, selectByScale } from '../scale';

const RUN_COUNT = selectByScale({ quick: 1500, full: 40_000 });
const START_MS = Date.UTC(2026, 4, 4);
const NOW_MS = Date.UTC(2026, 4, 10);

const XML_TOKENS = [
  ...[
    '<',
    '>',
    '/>',
    '"',
    '&',
    '&amp;',
    '&#0;',
    '&#x110000;',
    '&#xD800;',
    '<!--',
    '-->',
    '<?',
    '?>',
  ],
  ...['<![CDATA[', ']]>', '<!DOCTYPE gpx [<!ENTITY a "b">]>', '<__proto__/>', '<constructor>'],
  ...[
    '<trk>',
    '</trk>',
    '<trkseg>',
    '</trkseg>',
    '<rte>',
    '<trkpt/>',
    '<name>',
    '</gpx>',
    '\ufeff',
  ],
];

const createDetails = (index: number) =>
  `<ele>${500 + index}</ele><time>${new Date(START_MS + index * MINUTE_MS).toISOString()}</time>`;
const createTrack = (count: number) =>
  createTrackElement(createPointElements('trkpt', count, createDetails), 'Día <![CDATA[1]]>');

const VALID_FILES = [
  Buffer.from(createGpxText(createTrack(6))),
  // Long enough to be parsed in two slices.
  Buffer.from(createGpxText(createTrack(400))),
  Buffer.from(createGpxText(`<rte>${createPointElements('rtept', 4)}</rte>${createTrack(3)}`)),
  Buffer.from(createGpxText(createTrack(4), 'ISO-8859-1'), 'latin1'),
  Buffer.from(`\ufeff${createGpxText(createTrack(4), 'UTF-16')}`, 'utf16le'),
];

const numberText = fc.oneof(
  { arbitrary: fc.double({ min: -0.01, max: 0.01, noNaN: true }).map(String), weight: 12 },
  { arbitrary: fc.constantFrom('90', '-90', '180', '-180', '1e308', '-1e308', '0x10'), weight: 3 },
  fc.constantFrom('', ' ', 'NaN', 'Infinity', '1e999', '1,5'),
);
const timeText = fc.oneof(
  { arbitrary: fc.nat(36_000_000).map((ms) => new Date(START_MS + ms).toISOString()), weight: 8 },
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom('', '0', '2026-02-30T25:61:61', '2026-05-04T00:00:00+99:99'),
);
const pointElement = fc
  .tuple(numberText, numberText, numberText, timeText)
  .map(
    ([lat, lon, ele, time]) =>
      `<trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele><time>${time}</time></trkpt>`,
  );

const fileArbitrary = fc.oneof(...VALID_FILES.map((file) => mutateBytes(file, XML_TOKENS)), {
  arbitrary: fc
    .array(pointElement, { minLength: 2, maxLength: 6 })
    .map((points) => Buffer.from(createGpxText(createTrackElement(points.join(''))))),
  weight: 3,
});

function ignoreGpxError(error: unknown) {
  if (!(error instanceof GpxError)) throw error;
}

const isFiniteOrNull = (value: number | null) => value === null || Number.isFinite(value);

test('a damaged GPX file is refused with a GpxError, or yields only usable values', async () => {
  const counts = { files: RUN_COUNT, routes: 0, days: 0 };
  const property = fc.asyncProperty(fileArbitrary, async (bytes) => {
    const document = await parseGpx(bytes).catch(ignoreGpxError);
    if (!document) return;
    counts.routes += 1;
    const invalidPoints = document.lines.flat().filter(({ lat, lon, altM, timeMs }) => {
      return !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && [altM, timeMs].every(isFiniteOrNull));
    });
    expect(invalidPoints).toEqual([]);
    const name = suggestRouteName(document.name, 'route.gpx');
    const route = createImportedRoute('id', { ...document, name, lines: getRouteLines(document) });
    expect(Number.isFinite(route.lengthM)).toBe(true);
    // Throws on a lone surrogate, which the server's JSON parser would refuse.
    expect(encodeURIComponent(route.name)).not.toContain('%00');

    const day = await recordPastDay(document, NOW_MS).catch(ignoreGpxError);
    if (!day) return;
    counts.days += 1;
    expect(Object.values(day.totals).filter((value) => !isFiniteOrNull(value))).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  expect(counts.days).toBeGreaterThan(0);
  printCounts('GPX importer', counts);
});
