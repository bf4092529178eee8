import { formatDateTime, parseLocalDateTime } from '../format/dateTime';
import { listReturnTimePresets } from './returnTime';

const TIME_ZONE = 'Europe/Madrid';

function formatPresets(localDateTime: string) {
  const presets = listReturnTimePresets(parseLocalDateTime(localDateTime, TIME_ZONE), TIME_ZONE);
  return Object.fromEntries(
    presets.map(({ label, returnAtMs }) => [label, formatDateTime(returnAtMs, TIME_ZONE)]),
  );
}

test('each preset is 18:00 on its calendar day, across a daylight-saving change', () => {
  expect(formatPresets('2026-10-24T00:30')).toEqual({
    Today: 'Sat 24 Oct, 18:00',
    Tomorrow: 'Sun 25 Oct, 18:00',
    '3 days': 'Tue 27 Oct, 18:00',
    '1 week': 'Sat 31 Oct, 18:00',
  });
});

test.each([
  ['17:30', 'Mon 4 May, 23:00'],
  ['22:30', undefined],
])('at %s, "Today" is at least an hour away or absent', (time, expected) => {
  expect(formatPresets(`2026-05-04T${time}`).Today).toBe(expected);
});
