import { toCoordinate } from '@core/geometry/line';

import { createPosition } from '../../../test/fixtures/fixes';
import { buildRouteIndex } from './routeIndex';
import { matchRoute } from './routeMatch';

/** Takes [north, east] offsets in kilometres. */
const createLine = (...offsetsKm) =>
  offsetsKm.map(([northKm, eastKm]) => toCoordinate(createPosition(northKm * 1000, eastKm * 1000)));
const createStage = (...northsKm) => createLine(...northsKm.map((northKm) => [northKm, 0]));

function getAlongKm(index, northKm, eastKm = 0) {
  return matchRoute(index, createPosition(northKm * 1000, eastKm * 1000)).alongM / 1000;
}

describe('a route with a variant listed last', () => {
  const index = buildRouteIndex([
    createStage(0, 10, 20, 30, 40),
    createLine([10, 0], [15, 4], [20, 0]),
  ]);

  it('leaves the variant out of its length', () => {
    expect(index.lengthM).toBeCloseTo(40_000, 0);
  });

  it('measures the variant along the part that it replaces', () => {
    expect(getAlongKm(index, 15, 4)).toBeCloseTo(15, 1);
  });
});

it('measures along stages that are reversed and out of order', () => {
  const index = buildRouteIndex([createStage(0, 10), createStage(30, 20), createStage(10, 20)]);
  expect([5, 15, 25].map((northKm) => Math.round(getAlongKm(index, northKm)))).toEqual([5, 15, 25]);
});

it('measures the whole of a loop of consecutive stages', () => {
  const index = buildRouteIndex([
    createLine([0, 0], [10, 0], [10, 10]),
    createLine([10, 10], [0, 10], [0, 0]),
  ]);
  expect(index.lengthM).toBeCloseTo(40_000, -2);
});
