import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { createPosition } from '../../../test/fixtures/fixes';
import { unwrapLines } from './antimeridian';
import { computeBounds } from './bounds';
import { computeBearingDeg, computeDestination, computeDistanceM } from './geodesic';
import { computeLinesLengthM, toCoordinate } from './line';
import { decodePolyline, encodePolyline } from './polyline';
import { simplifyLines } from './simplify';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

describe('computeDistanceM', () => {
  it('gives the WGS84 quarter meridian', () => {
    expect(computeDistanceM({ lat: 0, lon: 0 }, { lat: 90, lon: 0 })).toBeCloseTo(10_001_965.73, 1);
  });

  it('takes the short way across the antimeridian', () => {
    expect(computeDistanceM({ lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 })).toBeCloseTo(
      2226.4,
      1,
    );
  });

  it('agrees with GeographicLib to 1 mm on short steps at any latitude', () => {
    const span = createRange(-0.011, 0.011);
    const property = fc.property(createRange(-89.98, 89.98), span, span, (lat, latSpan, lon) => {
      const expectedM = Geodesic.WGS84.Inverse(lat, 0, lat + latSpan, lon).s12;
      const actualM = computeDistanceM({ lat, lon: 0 }, { lat: lat + latSpan, lon });
      expect(Math.abs(actualM - expectedM)).toBeLessThan(0.001);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it('finds a destination at the given bearing and distance', () => {
  const from = { lat: -41.3, lon: 174.8 };
  const to = computeDestination(from, 250, 30_000);
  expect(computeBearingDeg(from, to)).toBeCloseTo(250, 6);
  expect(computeDistanceM(from, to)).toBeCloseTo(30_000, 3);
});

it('leaves the gaps between lines out of their length', () => {
  const createLine = (...northM) => northM.map((metres) => toCoordinate(createPosition(metres)));
  expect(computeLinesLengthM([createLine(0, 100), createLine(5000, 5200)])).toBeCloseTo(300, 2);
});

describe('across the antimeridian', () => {
  const lines = [
    [
      [179.5, 1],
      [-179.5, 2],
    ],
    [
      [-179, 3],
      [-178, 4],
    ],
  ];

  it('keeps longitudes continuous within and between lines', () => {
    expect(
      unwrapLines(lines)
        .flat()
        .map(([lon]) => lon),
    ).toEqual([179.5, 180.5, 181, 182]);
  });

  it('gives narrow bounds', () => {
    expect(computeBounds(lines)).toEqual([179.5, 1, 182, 4]);
  });
});

it('gives no bounds for no coordinates', () => {
  expect(computeBounds([[]])).toBeNull();
});

describe('encoded polylines', () => {
  const line = [
    [-120.2, 38.5],
    [-120.95, 40.7],
    [-126.453, 43.252],
  ];
  const encoded = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';

  it("encodes the format's reference example", () => {
    expect(encodePolyline(line)).toBe(encoded);
  });

  it('decodes to longitude-first coordinates', () => {
    expect(decodePolyline(encoded)).toEqual(line);
  });
});

it('simplifies away a deviation under the tolerance and keeps a larger one', () => {
  const line = [
    [0, 0],
    [100, 2],
    [200, 0],
    [300, 50],
    [400, 0],
  ].map(([northM, eastM]) => toCoordinate(createPosition(northM, eastM)));
  expect(simplifyLines([line], 3)).toEqual([[line[0], line[2], line[3], line[4]]]);
});
