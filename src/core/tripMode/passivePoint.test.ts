import { createPassivePoint } from './passivePoint';

const FIX = { lat: 42.8, lon: -1.6, altM: 500, accuracyM: 400, timeMs: 2000 };
const PREVIOUS = { ...FIX, lat: 42.79, timeMs: 1000, sequence: 1, segmentIndex: 0 };

test('a coarse fix 1 km from the previous point is kept', () => {
  expect(createPassivePoint(FIX, PREVIOUS, 2)).toMatchObject({ lat: 42.8, sequence: 2 });
});

test.each([
  ['accuracy worse than 500 m', { accuracyM: 501 }],
  ['no accuracy', { accuracyM: null }],
  ['the position 0,0', { lat: 0, lon: 0 }],
  ['a time that does not advance', { timeMs: 1000 }],
  ['a distance of 100 m', { lat: 42.791, accuracyM: 5 }],
  ['a distance within its accuracy', { lat: 42.793 }],
])('a fix with %s is dropped', (_description, overrides) => {
  expect(createPassivePoint({ ...FIX, ...overrides }, PREVIOUS, 2)).toBeNull();
});
