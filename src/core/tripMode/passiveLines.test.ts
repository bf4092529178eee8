import { encodePolyline } from '../geometry/polyline';
import { buildPassiveLines } from './passiveLines';

const createDay = (startedAtMs: number, endedAtMs: number | null, lat: number) => ({
  startedAtMs,
  endedAtMs,
  lines: [
    encodePolyline([
      [1, lat],
      [1, lat + 1],
    ]),
  ],
});
const createPoint = (timeMs: number, lat: number) => ({
  sequence: timeMs,
  segmentIndex: 0,
  lat,
  lon: 1,
  altM: null,
  accuracyM: 100,
  timeMs,
});

test('each gap has its own line, joined to the days around it', () => {
  const days = [createDay(0, 10, 40), createDay(20, 30, 43)];
  const lines = buildPassiveLines([createPoint(15, 42), createPoint(35, 45)], days);
  expect(lines.map((line) => line.map(([, lat]) => lat))).toEqual([
    [41, 42, 43],
    [44, 45],
  ]);
});

test('points within a resumed day are left out', () => {
  expect(buildPassiveLines([createPoint(15, 42)], [createDay(0, null, 40)])).toEqual([]);
});
