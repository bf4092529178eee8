import { formatTime, getWholeHourTimeZone } from './dateTime';

const TIME_MS = Date.parse('2026-07-01T12:00:00Z');

test.each([
  ['Asia/Kathmandu', 'Etc/GMT-6'],
  ['America/Lima', 'Etc/GMT+5'],
  ['Pacific/Kiritimati', 'Etc/GMT-14'],
  ['Africa/Abidjan', 'Etc/GMT+0'],
])('the whole-hour zone of %s is %s', (timeZone, expectedTimeZone) => {
  expect(getWholeHourTimeZone(TIME_MS, timeZone)).toBe(expectedTimeZone);
});

test('a time in a zone that the engine does not know is shown in UTC', () => {
  expect(formatTime(TIME_MS, 'Europe/Unknown')).toBe('12:00');
});
