import fc from 'fast-check';

import { computePathLengthM } from '@core/geometry/line';

import { createFix } from '../../../test/fixtures/fixes';
import { addClimbAltitude, getClimbM, INITIAL_CLIMB_STATE } from './climb';
import { computeDayStats, getDayTotals } from './dayStats';
import { filterFixes, INITIAL_FIX_FILTER_STATE } from './fixFilter';
import { splitSegments } from './trackLines';

const OPTIONS = { seed: 2, numRuns: 200 };

const stepArbitrary = fc.record({
  stepM: fc.integer({ min: -40, max: 300 }),
  elapsedS: fc.integer({ min: -5, max: 40 }),
  altM: fc.option(fc.integer({ min: -100, max: 600 })),
  accuracyM: fc.option(fc.integer({ min: -1, max: 60 })),
});

const fixesArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' }).map((steps) => {
  let northM = 0;
  let timeS = 0;
  return steps.map(({ stepM, elapsedS, altM, accuracyM }) =>
    createFix((northM += stepM), (timeS += elapsedS), { altM, accuracyM }),
  );
});

const recordFixes = (fixes) => filterFixes(INITIAL_FIX_FILTER_STATE, fixes);

it('stores the same points however the fixes are batched', () => {
  const property = fc.property(fixesArbitrary, fc.nat(80), (fixes, splitIndex) => {
    const first = recordFixes(fixes.slice(0, splitIndex));
    const second = filterFixes(first.state, fixes.slice(splitIndex));
    expect([...first.points, ...second.points]).toEqual(recordFixes(fixes).points);
  });
  fc.assert(property, OPTIONS);
});

it('numbers points from 1, with time advancing in each segment', () => {
  const property = fc.property(fixesArbitrary, (fixes) => {
    const { points } = recordFixes(fixes);
    expect(points.map(({ sequence }) => sequence)).toEqual(points.map((_, index) => index + 1));
    for (const segment of splitSegments(points)) {
      expect(segment.slice(1).every(({ timeMs }, index) => timeMs > segment[index].timeMs)).toBe(
        true,
      );
    }
  });
  fc.assert(property, OPTIONS);
});

it("never counts more than the segments' length and duration", () => {
  const property = fc.property(fixesArbitrary, (fixes) => {
    const { points } = recordFixes(fixes);
    const sumSegments = (measure) =>
      splitSegments(points).reduce((sum, segment) => sum + measure(segment), 0);
    const totals = getDayTotals(computeDayStats(points));
    expect(totals.distanceM).toBeLessThanOrEqual(sumSegments(computePathLengthM) + 0.01);
    expect(totals.movingTimeS).toBeLessThanOrEqual(
      sumSegments((segment) => (segment.at(-1).timeMs - segment[0].timeMs) / 1000),
    );
  });
  fc.assert(property, OPTIONS);
});

it('counts the whole of a monotonic ascent, whatever its number of points', () => {
  const risesArbitrary = fc.array(fc.integer({ min: 4, max: 50 }), { minLength: 1, maxLength: 12 });
  const property = fc.property(risesArbitrary, (rises) => {
    let altM = 0;
    const altitudes = [0, ...rises.map((riseM) => (altM += riseM))];
    expect(getClimbM(altitudes.reduce(addClimbAltitude, INITIAL_CLIMB_STATE))).toBeCloseTo(altM, 6);
  });
  fc.assert(property, OPTIONS);
});
