import { createWalk } from '../../../test/fixtures/fixes';
import { recordGpx } from './recordGpx';

it('records each line as a segment', async () => {
  const lines = [
    createWalk({ lengthM: 100 }),
    createWalk({ lengthM: 100, startM: 200, startS: 200 }),
  ];
  const { points, totals } = await recordGpx({ lines });
  expect(points.at(-1)).toMatchObject({ sequence: 12, segmentIndex: 1 });
  expect(totals.distanceM).toBeCloseTo(200, 2);
});

it('skips points without a time', async () => {
  const line = createWalk({ lengthM: 100 });
  line[2].timeMs = null;
  expect((await recordGpx({ lines: [line] })).points).toHaveLength(5);
});

it.each([
  ['noTimes', null],
  ['implausibleTimes', 1000],
])('refuses with %s when every time is %s', async (reason, timeMs) => {
  const line = createWalk({ lengthM: 100 }).map((point) => ({ ...point, timeMs }));
  await expect(recordGpx({ lines: [line] })).rejects.toMatchObject({ reason });
});
