import { createFix, createPosition, createWalk } from '../../../test/fixtures/fixes';
import { computeDayStats, getCurrentAltM, getDayTotals, getGradePercent } from './dayStats';
import { endSegment, filterFixes, INITIAL_FIX_FILTER_STATE } from './fixFilter';
import { buildProfile } from './profile';
import { EMPTY_TOTALS, sumTotals } from './totals';
import { buildTrackLines } from './trackLines';

/** Records each list of fixes, with a pause between lists. */
function recordFixes(...fixLists) {
  let state = INITIAL_FIX_FILTER_STATE;
  return fixLists.flatMap((fixes) => {
    const result = filterFixes(endSegment(state), fixes);
    state = result.state;
    return result.points;
  });
}

const recordStats = (...fixLists) => computeDayStats(recordFixes(...fixLists));
const recordTotals = (...fixLists) => getDayTotals(recordStats(...fixLists));
const createAltitudeWalk = (altitudes) =>
  altitudes.map((altM, index) => createFix(index * 20, index * 20, { altM }));
const repeatAltitude = (altM, count) => Array(count).fill(altM);

it('has empty totals, no altitude and no grade before the first point', () => {
  const stats = computeDayStats([]);
  expect([getDayTotals(stats), getCurrentAltM(stats), getGradePercent(stats)]).toEqual([
    EMPTY_TOTALS,
    null,
    null,
  ]);
});

describe('distance and moving time', () => {
  it('totals a steady 2 km ascent of 60 m', () => {
    const fixes = createWalk({ lengthM: 2000, getAltM: (walkedM) => 1000 + walkedM * 0.03 });
    expect(recordTotals(fixes)).toEqual({
      pointCount: 101,
      distanceM: expect.closeTo(2000, 2),
      movingTimeS: 2000,
      climbM: expect.closeTo(60, 6),
      maxAltM: 1060,
    });
  });

  it('gives 2 km in two lines for 1 km, a 20 km pause and 1 km', () => {
    const legs = [
      createWalk({ lengthM: 1000 }),
      createWalk({ lengthM: 1000, startM: 21_000, startS: 9000 }),
    ];
    expect(recordTotals(...legs).distanceM).toBeCloseTo(2000, 2);
    expect(buildTrackLines(recordFixes(...legs))).toHaveLength(2);
  });

  it('adds under 50 m for an hour of drift within 4 m', () => {
    const fixes = Array.from({ length: 3600 }, (_, second) =>
      createFix(0, second, createPosition(4 * Math.sin(second), 4 * Math.cos(second))),
    );
    expect(recordTotals(fixes)).toMatchObject({ movingTimeS: 0 });
    expect(recordTotals(fixes).distanceM).toBeLessThan(50);
  });

  it("ignores movement smaller than the fixes' accuracy", () => {
    const fixes = [0, 25, 0, 25, 0].map((northM, index) =>
      createFix(northM, index * 10, { accuracyM: 30 }),
    );
    expect(recordTotals(fixes).distanceM).toBe(0);
  });

  it("counts a segment's last point however near it is", () => {
    const fixes = [createFix(0, 0), createFix(20, 20), createFix(26, 26)];
    expect(recordTotals(fixes).distanceM).toBeCloseTo(26, 2);
  });

  it('counts nothing for an hour on a train at 120 km/h', () => {
    const train = createWalk({
      lengthM: 119_900,
      startM: 600,
      startS: 503,
      stepM: 100,
      speedMps: 120 / 3.6,
    });
    const walk = createWalk({ lengthM: 500, startM: 120_600, startS: 4103 });
    const totals = recordTotals([...createWalk({ lengthM: 500 }), ...train, ...walk]);
    expect(totals).toMatchObject({ distanceM: expect.closeTo(1000, 1), movingTimeS: 1000 });
  });

  it.each([
    [0.49, 0],
    [0.51, 200],
  ])('at %d m/s counts %d s of 200 s as moving', (speedMps, expectedS) => {
    expect(recordTotals([createFix(0, 0), createFix(speedMps * 200, 200)]).movingTimeS).toBe(
      expectedS,
    );
  });

  it('measures and draws a short line across the antimeridian', () => {
    const fixes = [
      createFix(0, 0, { lat: 0, lon: 179.99 }),
      createFix(0, 2000, { lat: 0, lon: -179.99 }),
    ];
    expect(recordTotals(fixes).distanceM).toBeCloseTo(2226, 0);
    expect(buildTrackLines(recordFixes(fixes))).toEqual([
      [
        [179.99, 0],
        [expect.closeTo(180.01, 9), 0],
      ],
    ]);
  });

  it('keeps one segment across midnight', () => {
    const fixes = createWalk({ lengthM: 200, startS: 21 * 3600 - 100 });
    expect(recordTotals(fixes).movingTimeS).toBe(200);
  });
});

describe('climb', () => {
  it.each([
    ['a rise of 3 m', [...repeatAltitude(0, 5), ...repeatAltitude(3, 5)], 0],
    ['a rise of 4 m in full', [...repeatAltitude(0, 5), ...repeatAltitude(4, 5)], 4],
    ['one rise through a 3 m dip', [0, 10, 7, 20].flatMap((altM) => repeatAltitude(altM, 5)), 20],
    ['two rises around a 4 m dip', [0, 10, 6, 20].flatMap((altM) => repeatAltitude(altM, 5)), 24],
    ['a 10 m spike, smoothed', [...repeatAltitude(0, 5), 10, ...repeatAltitude(0, 5)], 0],
    ['a two-point segment', [0, 8], 8],
    [
      'an altitude 2,000 m too high',
      [...repeatAltitude(500, 5), 2500, ...repeatAltitude(500, 5)],
      0,
    ],
    ['a first altitude 2,000 m too low', [0, ...repeatAltitude(2000, 9)], 0],
    [
      'missing altitudes',
      [...repeatAltitude(500, 5), ...repeatAltitude(null, 20), ...repeatAltitude(500, 5)],
      0,
    ],
  ])('for %s', (_, altitudes, expectedM) => {
    expect(recordTotals(createAltitudeWalk(altitudes)).climbM).toBeCloseTo(expectedM, 6);
  });

  it('counts no rise between segments', () => {
    const higher = createWalk({ lengthM: 100, startS: 900, getAltM: () => 1200 });
    expect(recordTotals(createWalk({ lengthM: 100 }), higher).climbM).toBe(0);
  });

  it('accepts a change of over 300 m after 60 s', () => {
    expect(recordTotals(createAltitudeWalk([500, 500, ...repeatAltitude(900, 4)])).maxAltM).toBe(
      900,
    );
  });

  it.each([0, 1, 2, 5])(
    'keeps an outlier at index %d out of the maximum and the profile',
    (index) => {
      const fixes = createAltitudeWalk(repeatAltitude(500, 6).with(index, 2500));
      expect(recordTotals(fixes).maxAltM).toBe(500);
      expect(buildProfile(recordFixes(fixes)).map(([, altM]) => altM)).toEqual([500, 500]);
    },
  );

  it('has no maximum without altitudes', () => {
    expect(recordTotals(createAltitudeWalk(repeatAltitude(null, 5))).maxAltM).toBeNull();
  });
});

describe('grade and current altitude', () => {
  it('has no grade until the segment has 100 m', () => {
    const stats = recordStats(
      createWalk({ lengthM: 500 }),
      createWalk({ lengthM: 80, startS: 900 }),
    );
    expect(getGradePercent(stats)).toBeNull();
  });

  it('takes the grade from the last 100 m only', () => {
    const getAltM = (walkedM) => 1000 - Math.abs(walkedM - 300) * 0.08;
    expect(
      getGradePercent(recordStats(createWalk({ lengthM: 450, stepM: 30, getAltM }))),
    ).toBeCloseTo(-8, 3);
  });

  it('keeps the last altitude through a short gap', () => {
    expect(getCurrentAltM(recordStats(createAltitudeWalk([500, 502, null])))).toBe(502);
  });

  it('has neither after a minute without an altitude', () => {
    const stats = recordStats(
      createAltitudeWalk([...repeatAltitude(500, 9), ...repeatAltitude(null, 4)]),
    );
    expect([getCurrentAltM(stats), getGradePercent(stats)]).toEqual([null, null]);
  });
});

it('builds a profile whose distances continue across a pause', () => {
  const second = createWalk({ lengthM: 200, startM: 9000, startS: 9000, getAltM: () => 1500 });
  const profile = buildProfile(recordFixes(createWalk({ lengthM: 300 }), second));
  expect(profile.map((sample) => sample.map(Math.round))).toEqual([
    [0, 1000],
    [300, 1000],
    [300, 1500],
    [500, 1500],
  ]);
});

it("sums days into a trip's totals, with the highest altitude", () => {
  const day = { pointCount: 2, distanceM: 10, movingTimeS: 20, climbM: 5 };
  const days = [-30, null, -10].map((maxAltM) => ({ ...day, maxAltM }));
  expect(sumTotals(days)).toEqual({
    pointCount: 6,
    distanceM: 30,
    movingTimeS: 60,
    climbM: 15,
    maxAltM: -10,
  });
});

it('holds no more state at point 20,000 than at point 100', () => {
  const points = recordFixes(createWalk({ lengthM: 400_000 }));
  const countValues = (pointCount) =>
    JSON.stringify(computeDayStats(points.slice(0, pointCount))).split(',').length;
  // The grade window holds 6 or 7 samples of 2 values.
  expect(countValues(20_000)).toBeLessThanOrEqual(countValues(100) + 2);
});
