import fc from 'fast-check';

import {
  createGpxText,
  createPointElements,
  createTrackElement,
} from '../../../test/fixtures/gpxText';
import { MAX_GPX_BYTES } from './gpxError';
import { parseGpx } from './parseGpx';

const STEP_M = 110.574;
const parseText = (text, options?) => parseGpx(Buffer.from(text), options);
const parseBody = (body, options?) => parseText(createGpxText(body), options);
const createTrack = (count, getContent?) =>
  createTrackElement(createPointElements('trkpt', count, getContent));
const createRoute = (count) => `<rte><name>Plan</name>${createPointElements('rtept', count)}</rte>`;

describe('choice of lines', () => {
  it.each([
    ['the route when there is no track', createRoute(4), 4],
    ['only the track when there are both', createRoute(4) + createTrack(3), 3],
    ['the route when the track has one point', createTrack(1) + createRoute(4), 4],
  ])('uses %s', async (_, body, pointCount) => {
    const lengthM = expect.closeTo((pointCount - 1) * STEP_M, 1);
    expect(await parseBody(body)).toMatchObject({ pointCount, segmentCount: 1, lengthM });
  });

  it('never joins segments, and drops empty ones', async () => {
    const segment = `<trkseg>${createPointElements('trkpt', 3)}</trkseg>`;
    const document = await parseBody(`<trk>${segment}<trkseg/>${segment}</trk>`);
    expect(document).toMatchObject({ segmentCount: 2, lengthM: expect.closeTo(4 * STEP_M, 1) });
  });

  it.each([
    ['its only track', ['Stage 1'], 'Stage 1'],
    ['the file when it has several tracks', ['Stage 1', 'Stage 2'], 'Whole way'],
    ['the file when its track has no name', [' '], 'Whole way'],
  ])('names a route after %s', async (_, trackNames, expected) => {
    const tracks = trackNames.map((name) =>
      createTrackElement(createPointElements('trkpt', 2), name),
    );
    const metadata =
      '<metadata><name>Whole way</name><author><name>Club</name></author></metadata>';
    expect((await parseBody(metadata + tracks.join(''))).name).toBe(expected);
  });
});

describe('optional values', () => {
  const parseValues = async (tag, values, key) => {
    const { lines } = await parseBody(
      createTrack(values.length, (index) => `<${tag}>${values[index]}</${tag}>`),
    );
    return lines[0].map((point) => point[key]);
  };

  it('reads an empty or invalid elevation as missing, never as 0', async () => {
    expect(await parseValues('ele', [' -12.5 ', '', ' ', 'n/a', '0'], 'altM')).toEqual([
      -12.5,
      null,
      null,
      null,
      0,
    ]);
  });

  it('reads times with an offset, and as UTC without one', async () => {
    const times = ['2026-10-12T08:45:00+05:45', '2026-10-12T03:00:00', '2026-10-12T03:00:00.000Z'];
    expect(await parseValues('time', times, 'timeMs')).toEqual(
      Array(3).fill(Date.UTC(2026, 9, 12, 3)),
    );
  });

  it('reads a time that is not ISO 8601 as missing', async () => {
    expect(await parseValues('time', ['01/02/2026', '2026-13-45T00:00:00Z'], 'timeMs')).toEqual([
      null,
      null,
    ]);
  });
});

describe('equivalent forms of one file', () => {
  const body = createTrackElement(
    createPointElements('trkpt', 3),
    'Col d&apos;Arrémoulit &amp; Ib&#243;n',
  );
  const text = createGpxText(body);

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['a byte order mark', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${createGpxText(body, 'UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${createGpxText(body, 'UTF-16')}`, 'utf16le').swap16()],
    ['ISO-8859-1', Buffer.from(createGpxText(body, 'ISO-8859-1'), 'latin1')],
    ['prefixed elements', Buffer.from(text.replace(/<(\/?)(\w)/g, '<$1g:$2'))],
    ['self-closing points', Buffer.from(text.replaceAll('></trkpt>', '/>'))],
    ['single quotes and CRLF', Buffer.from(text.replaceAll('"', "'").replaceAll(' l', '\r\n\tl'))],
    ['CDATA', Buffer.from(text.replace(/Col.*;n/, "<![CDATA[Col d'Arrémoulit & Ibón]]>"))],
  ])('reads %s', async (_, bytes) => {
    expect(await parseGpx(bytes)).toMatchObject({
      name: "Col d'Arrémoulit & Ibón",
      pointCount: 3,
      lengthM: expect.closeTo(2 * STEP_M, 1),
    });
  });
});

describe('a file of many slices', () => {
  it('gives the same points wherever the slices end', async () => {
    const decoy = '<trkpt lat="5" lon="5"></trkpt>';
    const track = createTrack(
      400,
      (index) =>
        `<!-- ${decoy} --><desc><![CDATA[<!-- ${decoy}]]></desc><ele>${index}</ele><extensions>${decoy}</extensions>`,
    );
    const expected = Array.from({ length: 400 }, (_, index) => ({
      lat: index / 1000,
      lon: 10,
      altM: index,
      timeMs: null,
    }));
    const property = fc.asyncProperty(fc.nat(250), async (paddingLength) => {
      expect((await parseBody(' '.repeat(paddingLength) + track)).lines).toEqual([expected]);
    });
    await fc.assert(property, { seed: 3, numRuns: 30 });
  });

  it('reports rising progress that ends at 1', async () => {
    const fractions = [];
    await parseBody(createTrack(4000), { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual(fractions.toSorted());
    expect(fractions.at(-1)).toBe(1);
  });

  it('lets timers run before it finishes', async () => {
    const timerCallback = jest.fn();
    setTimeout(timerCallback, 0);
    await parseBody(createTrack(4000));
    expect(timerCallback).toHaveBeenCalled();
  });

  it('reads thousands of escaped characters', async () => {
    const document = await parseBody(
      createTrack(2, () => `<desc>${'&lt;&#233;'.repeat(20_000)}</desc>`),
    );
    expect(document.pointCount).toBe(2);
  });
});

describe('refusals', () => {
  const validText = createGpxText(createTrack(3));
  const entities = Array.from(
    { length: 9 },
    (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
  );

  it.each([
    ['no bytes', '', 'empty'],
    ['another XML format', '<kml><Placemark/></kml>', 'notGpx'],
    ['plain text', 'lat,lon\n1,2\n', 'notGpx'],
    ['an empty root', '<gpx/>', 'tooFewPoints'],
    ['one point', createGpxText(createTrack(1)), 'tooFewPoints'],
    ['only waypoints', createGpxText(createPointElements('wpt', 5)), 'waypointsOnly'],
    ['a file cut between points', validText.slice(0, validText.lastIndexOf('<trkpt')), 'malformed'],
    ['a file cut inside a tag', validText.slice(0, validText.lastIndexOf('lon=')), 'malformed'],
    ['an unclosed comment', createGpxText(`${createTrack(3)}<!--`), 'malformed'],
    ['a latitude of 91', validText.replace('lat="0"', 'lat="91"'), 'invalidPosition'],
    ['an empty longitude', validText.replace('lon="10"', 'lon=""'), 'invalidPosition'],
    ['deep nesting', createGpxText('<a>'.repeat(1_000_000)), 'malformed'],
    [
      'entity expansion',
      `<!DOCTYPE gpx [<!ENTITY e0 "x">${entities.join('')}]><gpx>&e9;</gpx>`,
      'entityDeclaration',
    ],
    ['a huge text', createGpxText(`<desc>${'a'.repeat(3_000_000)}</desc>`), 'textTooLong'],
    ['over 10 MB', validText.padEnd(MAX_GPX_BYTES + 1), 'tooLarge'],
  ])('refuses %s', async (_, text, reason) => {
    await expect(parseText(text)).rejects.toMatchObject({ name: 'GpxError', reason });
  });
});
