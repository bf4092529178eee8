import { encodePolyline } from '@core/geometry/polyline';

import { applyUpdate } from './liveData';

const [A, B, C, D] = [1, 2, 3, 4].map((lat) => [-2, lat]);
const SNAPSHOT = { today: { profile: { distancesM: [0, 100], altitudesM: [500, 510] } } };

function createUpdate(lines, fields = {}) {
  const figures = { position: { altM: 520 }, todayTotals: { distanceM: 150 } };
  return { track: lines.map(encodePolyline), snapshot: null, ...figures, ...fields };
}

const loaded = applyUpdate(null, createUpdate([[A, B]], { snapshot: SNAPSHOT }));

test('a line that starts at the last point continues it', () => {
  expect(applyUpdate(loaded, createUpdate([[B, C]])).todayLines).toEqual([[A, B, C]]);
});

test('a new segment is not joined to the previous one', () => {
  const { todayLines } = applyUpdate(loaded, createUpdate([[B], [C, D]]));

  expect(todayLines).toEqual([
    [A, B],
    [C, D],
  ]);
});

test('new points add the current distance and altitude to the profile', () => {
  expect(applyUpdate(loaded, createUpdate([[B, C]])).profile.at(-1)).toEqual([150, 520]);
});

test('a snapshot replaces the track', () => {
  const update = createUpdate([[C, D]], { snapshot: SNAPSHOT });

  expect(applyUpdate(loaded, update).todayLines).toEqual([[C, D]]);
});

test('a poll with no points keeps the identity of the track, so the map is not redrawn', () => {
  expect(applyUpdate(loaded, createUpdate([])).todayLines).toBe(loaded.todayLines);
});
