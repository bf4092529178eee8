import { listNearbyTimeZones, selectTimeZone } from './pastDayTimeZone';

const startedAtMs = Date.UTC(2024, 4, 6, 7);
const SANTIAGO = { lat: 42.88, lon: -8.54 };
const LANGTANG = { lat: 28.21, lon: 85.52 };

function selectTimeZoneAt(position, dayTimeZones: string[], phoneTimeZone: string) {
  const days = dayTimeZones.map((timeZone, index) => ({
    timeZone,
    startedAtMs: startedAtMs + index + 1,
  }));
  return selectTimeZone(
    { startedAtMs, nearbyTimeZones: listNearbyTimeZones(position) },
    days,
    phoneTimeZone,
  );
}

test('away from a border, the position decides', () => {
  expect(selectTimeZoneAt(SANTIAGO, ['Europe/Lisbon'], 'Europe/London')).toBe('Europe/Madrid');
});

test('near a border, the trip’s nearest day decides', () => {
  expect(selectTimeZoneAt(LANGTANG, ['Asia/Kathmandu', 'Asia/Shanghai'], 'Asia/Shanghai')).toBe(
    'Asia/Kathmandu',
  );
});

test('near a border, the phone decides for a first day, also under an alias', () => {
  expect(selectTimeZoneAt(LANGTANG, [], 'Asia/Katmandu')).toBe('Asia/Kathmandu');
});

test('with no supported zone nearby, the phone’s is used', () => {
  expect(selectTimeZone({ startedAtMs, nearbyTimeZones: [] }, [], 'Europe/London')).toBe(
    'Europe/London',
  );
});

test.each([
  [90, 0],
  [-90, 0],
  [-16.8, 180],
])('the position %d, %d has a zone', (lat, lon) => {
  expect(listNearbyTimeZones({ lat, lon })).not.toHaveLength(0);
});
