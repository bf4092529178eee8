import { toCoordinate } from '@core/geometry/line';

import { createFix, createPosition, createWalk } from '../../../test/fixtures/fixes';
import { followRoute, INITIAL_FOLLOW_STATE } from './followRoute';
import { isOffRoute } from './offRoute';
import { buildRouteIndex } from './routeIndex';

const outward = createWalk({ lengthM: 5000 });
const straightRoute = buildRouteIndex([outward.map(toCoordinate)]);

/** Passes the state through JSON between fixes, as a restart does. */
function followFixes(fixes, index = straightRoute, initialState = INITIAL_FOLLOW_STATE) {
  let state = initialState;
  return fixes.flatMap((fix) => {
    const result = followRoute(index, JSON.parse(JSON.stringify(state)), fix);
    state = result?.state ?? state;
    return result ?? [];
  });
}

describe('the off-route nudge', () => {
  const createOffsetFixes = (eastOffsetsM, intervalS = 10) =>
    eastOffsetsM.map((eastM, index) => createFix(0, index * intervalS, createPosition(500, eastM)));
  const getNudgeIndices = (results) =>
    results.flatMap(({ shouldNudge }, index) => (shouldNudge ? [index] : []));

  it.each([
    ['fires once, on the third fix over 100 m away', [0, 150, 150, 150, 150], [3]],
    ['needs consecutive fixes', [0, 150, 150, 50, 150, 150], []],
    ['does not fire at 99 m', [0, 99, 99, 99], []],
    ['does not fire before the route is reached', [900, 700, 500, 300], []],
    [
      'does not fire again on a second excursion within 10 minutes',
      [0, 150, 150, 150, 0, 150, 150, 150],
      [3],
    ],
    ['counts fixes too fast to record', [0, 1000, 2000, 3000], [3]],
  ])('%s', (_, eastOffsetsM, expectedIndices) => {
    expect(getNudgeIndices(followFixes(createOffsetFixes(eastOffsetsM)))).toEqual(expectedIndices);
  });

  it('repeats after 10 minutes', () => {
    expect(
      getNudgeIndices(followFixes(createOffsetFixes([0, ...Array(14).fill(150)], 60))),
    ).toEqual([3, 13]);
  });

  it('ignores inaccurate fixes', () => {
    const [near, ...distant] = createOffsetFixes([0, 150, 150, 150]);
    expect(
      getNudgeIndices(followFixes([near, ...distant.map((fix) => ({ ...fix, accuracyM: 80 }))])),
    ).toEqual([]);
  });

  it('does not fire while muted', () => {
    const muted = {
      ...INITIAL_FOLLOW_STATE,
      offRoute: { ...INITIAL_FOLLOW_STATE.offRoute, isMuted: true },
    };
    expect(
      getNudgeIndices(followFixes(createOffsetFixes([0, 150, 150, 150]), straightRoute, muted)),
    ).toEqual([]);
  });

  it('is off route until the first fix back near the line', () => {
    const results = followFixes(createOffsetFixes([0, 150, 150, 150, 150, 20]));
    expect(results.map(({ state }) => isOffRoute(state.offRoute))).toEqual([
      false,
      false,
      false,
      true,
      true,
      false,
    ]);
  });
});

describe('distance left', () => {
  const getDistanceLeftM = (fixes, index?) => followFixes(fixes, index).at(-1).distanceLeftM;

  it('runs to the end of the route', () => {
    expect(getDistanceLeftM(outward.slice(0, 51))).toBeCloseTo(4000, 0);
  });

  it('runs to the start from a first fix at the end', () => {
    expect(getDistanceLeftM(outward.slice(-1))).toBeCloseTo(5000, 0);
  });

  it('runs to the start once the traveller heads that way', () => {
    expect(getDistanceLeftM(outward.slice(50, 100).toReversed())).toBeCloseTo(1000, 0);
  });

  it.each([
    ['keeps its direction through a 1 km backtrack', 3000, 2000],
    ['reverses after a 2.2 km backtrack', 1800, 1800],
  ])('%s', (_, endM, expectedM) => {
    const fixes = [...outward.slice(0, 201), ...outward.slice(endM / 20, 200).toReversed()];
    expect(getDistanceLeftM(fixes)).toBeCloseTo(expectedM, 0);
  });

  const side = Array.from({ length: 50 }, (_, index) => index * 20);
  const loop = [
    ...side.map((metres) => [metres, 0]),
    ...side.map((metres) => [1000, metres]),
    ...side.map((metres) => [1000 - metres, 1000]),
    ...side.map((metres) => [0, 1000 - metres]),
    [0, 0],
  ].map(([northM, eastM]) => createFix(0, 0, createPosition(northM, eastM)));
  const outAndBack = [...outward, ...outward.toReversed().slice(1)];

  it.each([
    ['a loop', loop, loop],
    ['a loop walked backwards', loop, loop.toReversed()],
    ['an out-and-back route', outAndBack, outAndBack],
  ])('counts down along %s', (_, route, fixes) => {
    const index = buildRouteIndex([route.map(toCoordinate)]);
    const errorsM = followFixes(fixes, index).map(({ distanceLeftM }, step) =>
      Math.abs(distanceLeftM - (index.lengthM - step * 20)),
    );
    expect(Math.max(...errorsM)).toBeLessThan(50);
  });
});
