import { createLineInterpolator } from './lineInterpolation';

function createEquatorLine(...longitudes) {
  return longitudes.map((lon) => [lon, 0]);
}

test('the gap between two lines is not counted', () => {
  const interpolate = createLineInterpolator([createEquatorLine(0, 1), createEquatorLine(5, 6)]);

  expect(interpolate(0.25).lon).toBeCloseTo(0.5);
  expect(interpolate(0.75).lon).toBeCloseTo(5.5);
});

test('the antimeridian is crossed the short way', () => {
  expect(createLineInterpolator([createEquatorLine(179, -179)])(0.75).lon).toBeCloseTo(-179.5);
});

test('lines with no length have no interpolator', () => {
  expect(createLineInterpolator([createEquatorLine(3)])).toBeNull();
});
