import {
  formatDateRange,
  formatDateTime,
  formatDayDate,
  formatIsoDate,
  formatTime,
  formatTimeAgo,
  isSupportedTimeZone,
  parseLocalDateTime,
} from './dateTime';

describe("in a day's own time zone", () => {
  it.each([
    ['Asia/Kathmandu', 'Tue 13 Oct, 00:15'],
    ['Europe/London', 'Mon 12 Oct, 19:30'],
    ['America/Los_Angeles', 'Mon 12 Oct, 11:30'],
    ['Pacific/Auckland', 'Tue 13 Oct, 07:30'],
  ])('shows one instant in %s as %s', (timeZone, expected) => {
    expect(formatDateTime(Date.parse('2026-10-12T18:30Z'), timeZone)).toBe(expected);
  });

  it('changes the date at local midnight', () => {
    const midnightMs = Date.parse('2026-10-12T18:15Z');
    expect(formatDayDate(midnightMs - 1, 'Asia/Kathmandu')).toBe('Mon 12 Oct');
    expect(formatIsoDate(midnightMs, 'Asia/Kathmandu')).toBe('2026-10-13');
  });

  it('follows a daylight-saving change', () => {
    const changeMs = Date.parse('2026-03-29T01:00Z');
    const times = [changeMs - 60_000, changeMs].map((timeMs) =>
      formatTime(timeMs, 'Europe/Madrid'),
    );
    expect(times).toEqual(['01:59', '03:00']);
  });

  it('abbreviates September to three letters', () => {
    expect(formatDayDate(Date.parse('2026-09-03T12:00Z'), 'UTC')).toBe('Thu 3 Sep');
  });
});

it.each([
  ['2026-10-16T18:00', 'Asia/Kathmandu', '2026-10-16T12:15Z'],
  ['2026-03-29T01:30', 'Europe/Madrid', '2026-03-29T00:30Z'],
  ['2026-03-29T03:30', 'Europe/Madrid', '2026-03-29T01:30Z'],
  ['2026-11-01T03:00', 'America/Los_Angeles', '2026-11-01T11:00Z'],
])('round-trips the local time %s in %s', (localDateTime, timeZone, instant) => {
  const timeMs = parseLocalDateTime(localDateTime, timeZone);
  expect(timeMs).toBe(Date.parse(instant));
  expect(`${formatIsoDate(timeMs, timeZone)}T${formatTime(timeMs, timeZone)}`).toBe(localDateTime);
});

it('parses an invalid local time as NaN', () => {
  expect(parseLocalDateTime('unknown', 'UTC')).toBeNaN();
});

it.each([
  ['2026-07-04', '2026-07-04', '4 Jul 2026'],
  ['2026-07-04', '2026-07-14', '4–14 Jul 2026'],
  ['2026-06-28', '2026-07-14', '28 Jun – 14 Jul 2026'],
  ['2025-07-04', '2026-07-14', '4 Jul 2025 – 14 Jul 2026'],
])('formats the range %s to %s as %s', (start, end, expected) => {
  expect(formatDateRange(Date.parse(start), Date.parse(end), 'UTC')).toBe(expected);
});

it.each([
  [-300, 'just now'],
  [59, 'just now'],
  [240, '4 min ago'],
  [3 * 3600, '3 h ago'],
  [24 * 3600, '1 day ago'],
  [13 * 24 * 3600, '13 days ago'],
])('formats an age of %d s as %s', (ageS, expected) => {
  expect(formatTimeAgo(0, ageS * 1000)).toBe(expected);
});

test('a zone that the engine lacks is not supported', () => {
  expect(['Europe/Madrid', 'Mars/Olympus'].map(isSupportedTimeZone)).toEqual([true, false]);
});
