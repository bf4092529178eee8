import { buildTripSections } from './tripSections';

function createTrip(startedAt, state = 'finished') {
  return { state, startedAtMs: Date.parse(startedAt) };
}

function listSections(trips, timeZone = 'UTC') {
  return buildTripSections(trips, timeZone).map(({ key, data }) => [key, data.length]);
}

test('unfinished trips precede finished ones', () => {
  const trips = [createTrip('2026-05-01'), createTrip('2025-05-01', 'active')];
  expect(listSections(trips)).toEqual([
    ['Not finished', 1],
    ['Finished', 1],
  ]);
});

test('many finished trips are grouped by the local year in which they started', () => {
  const trips = [createTrip('2025-12-31T20:00Z'), ...Array(6).fill(createTrip('2025-05-01'))];
  expect(listSections(trips, 'Asia/Kathmandu')).toEqual([
    ['2026', 1],
    ['2025', 6],
  ]);
});
