import { createWalk } from '../../../test/fixtures/fixes';
import { parseGpx } from './parseGpx';
import { writeGpx, writeGpxChunks } from './writeGpx';

const points = createWalk({
  lengthM: 60,
  getAltM: (walkedM) => (walkedM === 20 ? null : 1445.25),
}).map((fix, index) => ({ ...fix, segmentIndex: Math.floor(index / 2) }));
const days = [
  { name: 'Day 1', description: 'Rain', points },
  { name: 'Day 2', points },
];
const readBack = (text) => parseGpx(Buffer.from(text));

it('writes positions, altitudes and times that read back', async () => {
  expect((await readBack(writeGpx('Trip', [days[0]]))).lines.flat()).toEqual(
    points.map(({ lat, lon, altM, timeMs }) => ({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
      altM,
      timeMs,
    })),
  );
});

it('keeps days and segments apart', async () => {
  expect(await readBack(writeGpx('Trip', days))).toMatchObject({ name: 'Trip', segmentCount: 4 });
});

it('keeps markup, quotes and emoji in a name as text', async () => {
  const name = `</name><trk> ]]> &amp; "Tom's" 🏔️`;
  expect((await readBack(writeGpx(name, days))).name).toBe(name);
});

it('leaves out characters that XML cannot hold', () => {
  expect(writeGpx('a\u0000b\u001Bc\uD83Dd', [])).toContain('<name>abcd</name>');
});

it('writes the same text in chunks', async () => {
  let text = '';
  for await (const chunk of writeGpxChunks('Trip', days)) text += chunk;
  expect(text).toBe(writeGpx('Trip', days));
});
