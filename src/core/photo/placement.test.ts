import { findPhotoDay, findPositionByTime, resolvePhotoTime, toKnownPosition } from './placement';

function createDay(start: string, end: string | null, timeZone: string) {
  return { startedAtMs: Date.parse(start), endedAtMs: end ? Date.parse(end) : null, timeZone };
}

const NEPAL_DAY = createDay('2026-10-12T07:30+05:45', '2026-10-12T15:00+05:45', 'Asia/Kathmandu');
const PERU_DAY = createDay('2026-10-20T07:00-05:00', '2026-10-20T16:00-05:00', 'America/Lima');
const DAYS = [NEPAL_DAY, PERU_DAY];

test.each([
  ['2026-10-12T09:00:00', null, '2026-10-12T09:00+05:45'],
  ['2026-10-20T09:00:00', null, '2026-10-20T09:00-05:00'],
  ['2026-10-12T09:00:00', 120, '2026-10-12T09:00+02:00'],
])('%s with offset %s is read as %s', (localTime, utcOffsetMin, expected) => {
  expect(resolvePhotoTime({ localTime, utcOffsetMin }, DAYS, 'UTC')).toBe(Date.parse(expected));
});

test('a time without an offset is read in the default zone when the trip has no day', () => {
  const time = { localTime: '2026-07-01T09:00:00', utcOffsetMin: null };
  expect(resolvePhotoTime(time, [], 'Europe/Madrid')).toBe(Date.parse('2026-07-01T07:00Z'));
});

test.each([null, '0000-00-00T00:00:00', '1904-01-01T00:00:00', '9999-01-01T00:00:00'])(
  'the time %s is missing',
  (localTime) => {
    expect(resolvePhotoTime({ localTime, utcOffsetMin: 0 }, DAYS, 'UTC')).toBeNull();
  },
);

test.each([
  ['2026-10-12T12:00+05:45', NEPAL_DAY],
  ['2026-10-12T22:00+05:45', NEPAL_DAY],
  ['2026-10-20T05:00-05:00', PERU_DAY],
  ['2026-10-13T12:00+05:45', undefined],
])('the day of a photo at %s', (time, expected) => {
  expect(findPhotoDay(DAYS, Date.parse(time))).toBe(expected);
});

test.each([
  [0, 0],
  [91, 10],
  [NaN, 10],
])('the position %s,%s is missing', (lat, lon) => {
  expect(toKnownPosition({ lat, lon })).toBeNull();
});

test.each([
  [-13.16, -72.54],
  [0, -78.5],
])('the position %s,%s is kept', (lat, lon) => {
  expect(toKnownPosition({ lat, lon })).toEqual({ lat, lon });
});

test.each([
  [6000, { lat: 2, lon: 2 }],
  [3_610_000, { lat: 2, lon: 2 }],
  [3_610_001, null],
])('the position at %s ms is that of the nearest point within an hour', (timeMs, expected) => {
  const points = [
    { lat: 1, lon: 1, timeMs: 0 },
    { lat: 2, lon: 2, timeMs: 10_000 },
  ];
  expect(findPositionByTime(points, timeMs)).toEqual(expected);
});
