import { formatPastDayTimes } from './pastDay';

test.each([
  ['UTC', '07:00 to 19:00'],
  ['Asia/Kathmandu', '12:45 to 00:45 on 7 May 2024'],
])('a past day in %s reads "%s"', (timeZone, expectedText) => {
  const times = { startedAtMs: Date.UTC(2024, 4, 6, 7), endedAtMs: Date.UTC(2024, 4, 6, 19) };
  expect(formatPastDayTimes(times, timeZone)).toBe(expectedText);
});
