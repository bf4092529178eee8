import { createFix, createWalk, START_MS } from '../../../test/fixtures/fixes';
import { endSegment, filterFixes, INITIAL_FIX_FILTER_STATE, restoreFixFilter } from './fixFilter';

const recordFixes = (fixes) => filterFixes(INITIAL_FIX_FILTER_STATE, fixes);
const getSeconds = ({ points }) => points.map(({ timeMs }) => (timeMs - START_MS) / 1000);
const getSegmentIndices = ({ points }) => points.map(({ segmentIndex }) => segmentIndex);
const start = [createFix(0, 0), createFix(5, 5)];

describe('sampling', () => {
  it('keeps a fix every 5 s at low speed', () => {
    expect(getSeconds(recordFixes(createWalk({ lengthM: 12, stepM: 1 })))).toEqual([0, 5, 10]);
  });

  it('keeps a fix every 10 m at high speed', () => {
    const fixes = createWalk({ lengthM: 30, stepM: 6, speedMps: 6 });
    expect(getSeconds(recordFixes(fixes))).toEqual([0, 2, 4]);
  });

  it.each([
    ['no accuracy', { accuracyM: null }],
    ['accuracy 0', { accuracyM: 0 }],
    ['negative accuracy', { accuracyM: -1 }],
    ['accuracy over 50 m', { accuracyM: 50.1 }],
    ['a NaN latitude', { lat: NaN }],
    ['a NaN time', { timeMs: NaN }],
    ['the same time', { timeMs: START_MS + 5000 }],
    ['an earlier time', { timeMs: START_MS }],
  ])('drops a fix with %s', (_, overrides) => {
    expect(getSeconds(recordFixes([...start, createFix(20, 20, overrides)]))).toEqual([0, 5]);
  });

  it('keeps a fix with an accuracy of exactly 50 m', () => {
    expect(recordFixes([...start, createFix(20, 20, { accuracyM: 50 })]).points).toHaveLength(3);
  });

  it.each([
    [79, 3],
    [81, 2],
  ])('at %d km/h stores %d of 3 fixes', (speedKmh, pointCount) => {
    expect(recordFixes([...start, createFix(5 + speedKmh * 10, 41)]).points).toHaveLength(
      pointCount,
    );
  });

  it.each([null, NaN, -1001, 15_001])('stores altitude %s as missing', (altM) => {
    expect(recordFixes([...start, createFix(20, 20, { altM })]).points[2].altM).toBeNull();
  });
});

describe('segments', () => {
  const createJumps = (count) =>
    Array.from({ length: count }, (_, index) => createFix(5000 * (index + 1), 10 + index));

  it('stores nothing until two fixes agree', () => {
    expect(recordFixes([start[0]]).points).toEqual([]);
  });

  it.each([
    ['at 0,0', createFix(0, -5, { lat: 0, lon: 0 })],
    ['300 km away', createFix(300_000, -5)],
  ])('never stores a first fix %s', (_, firstFix) => {
    expect(recordFixes([firstFix, ...start]).points).toEqual(recordFixes(start).points);
  });

  it('continues after two consecutive jumps', () => {
    const result = recordFixes([...start, ...createJumps(2), createFix(20, 20), createFix(40, 40)]);
    expect(getSegmentIndices(result)).toEqual([0, 0, 0, 0]);
  });

  it('starts a new segment after three consecutive jumps', () => {
    const result = recordFixes([...start, ...createJumps(3), createFix(20, 20), createFix(40, 40)]);
    expect(getSegmentIndices(result)).toEqual([0, 0, 1, 1]);
  });

  it('does not end a segment for inaccurate fixes', () => {
    const inaccurateFixes = createJumps(5).map((fix) => ({ ...fix, accuracyM: 200 }));
    const result = recordFixes([...start, ...inaccurateFixes, createFix(20, 20)]);
    expect(getSegmentIndices(result)).toEqual([0, 0, 0]);
  });

  it('resumes in a new segment after the clock is set back', () => {
    const result = recordFixes([
      ...start,
      ...createWalk({ lengthM: 60, startM: 20, startS: -3600 }),
    ]);
    expect(getSegmentIndices(result)).toEqual([0, 0, 1, 1]);
  });

  it('continues the sequence in a new segment after a pause', () => {
    const paused = endSegment(recordFixes(start).state);
    expect(filterFixes(paused, [createFix(20, 20), createFix(40, 40)]).points).toMatchObject([
      { sequence: 3, segmentIndex: 1 },
      { sequence: 4, segmentIndex: 1 },
    ]);
  });

  it('stores the same points after a restore as without one', () => {
    const fixes = createWalk({ lengthM: 200 });
    const stored = recordFixes(fixes.slice(0, 4)).points;
    const resumed = filterFixes(restoreFixFilter(stored.at(-1)), fixes.slice(4)).points;
    expect([...stored, ...resumed]).toEqual(recordFixes(fixes).points);
  });
});
