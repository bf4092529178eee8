import fc from 'fast-check';

import { computeDistanceM } from '@core/geometry/geodesic';
import { toCoordinate } from '@core/geometry/line';

import { createPosition } from '../../../test/fixtures/fixes';
import { buildRouteIndex } from './routeIndex';
import { matchRoute } from './routeMatch';

const createLine = (offsets, origin?) =>
  offsets.map(([northM, eastM]) => toCoordinate(createPosition(northM, eastM, origin)));

it('builds no index without a line of two coordinates', () => {
  expect(buildRouteIndex([[], createLine([[0, 0]])])).toBeNull();
});

it('measures to a segment, not to its ends', () => {
  const index = buildRouteIndex([
    createLine([
      [0, 0],
      [10_000, 0],
    ]),
  ]);
  expect(matchRoute(index, createPosition(4000, 150))).toMatchObject({
    distanceM: expect.closeTo(150, 0),
    bearingDeg: expect.closeTo(270, 0),
    alongM: expect.closeTo(4000, -1),
  });
});

describe('a route of two lines', () => {
  const index = buildRouteIndex([
    createLine([
      [0, 0],
      [1000, 0],
    ]),
    createLine([
      [5000, 0],
      [6000, 0],
    ]),
  ]);

  it('does not join them', () => {
    expect(matchRoute(index, createPosition(2500)).distanceM).toBeCloseTo(1500, 0);
  });

  it('leaves the gap out of the distance along it', () => {
    expect(matchRoute(index, createPosition(5500)).alongM).toBeCloseTo(1500, 0);
  });
});

it.each([179.995, -179.995])('matches longitude %d on a route across the antimeridian', (lon) => {
  const index = buildRouteIndex([
    [
      [179.99, 0],
      [-179.99, 0],
    ],
  ]);
  expect(matchRoute(index, { lat: 0.001, lon })).toMatchObject({
    position: { lon: expect.closeTo(lon, 6) },
    distanceM: expect.closeTo(110.6, 0),
  });
});

it('accepts a line of repeated coordinates', () => {
  const index = buildRouteIndex([
    createLine([
      [0, 0],
      [0, 0],
    ]),
  ]);
  expect(matchRoute(index, createPosition(70)).distanceM).toBeCloseTo(70, 1);
});

it('finds the distance that a dense scan of the route finds, at any latitude', () => {
  const offset = fc.tuple(fc.integer({ min: -500, max: 500 }), fc.integer({ min: -500, max: 500 }));
  const offsets = fc.array(offset, { minLength: 2, maxLength: 60, size: 'max' });
  const property = fc.property(
    fc.integer({ min: -75, max: 75 }),
    offsets,
    offset,
    (lat, vertices, query) => {
      const origin = { lat, lon: 10 };
      const line = createLine(vertices, origin);
      const position = createPosition(query[0] * 2, query[1] * 2, origin);
      let scannedM = Infinity;
      line.slice(1).forEach(([endLon, endLat], index) => {
        const [startLon, startLat] = line[index];
        for (let step = 0; step <= 200; step += 1) {
          const sample = {
            lat: startLat + ((endLat - startLat) * step) / 200,
            lon: startLon + ((endLon - startLon) * step) / 200,
          };
          scannedM = Math.min(scannedM, computeDistanceM(position, sample));
        }
      });
      expect(
        Math.abs(matchRoute(buildRouteIndex([line]), position).distanceM - scannedM),
      ).toBeLessThan(4);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 40 });
});
