import { DAY_MS } from '../durations';
import { computeDestination } from '../geometry/geodesic';
import { meetFormSchema } from './inputSchemas';
import {
  applyExpiry,
  describeRelativePosition,
  formatTimeLeft,
  type MeetRequest,
} from './meetRequest';
import { getPalDistanceParts, getPalIdentity } from './pal';

const REQUEST = { state: 'accepted', expiresAtMs: DAY_MS, isStopPending: false } as MeetRequest;
const ORIGIN = { lat: 28.2, lon: 85.5 };

test.each([
  ['Maya Lindqvist', false, 'Maya'],
  ['Maya Lindqvist', true, 'Traveller'],
  [null, false, 'Traveller'],
])('%s with anonymity %s appears as %s', (displayName, isAnonymous, expected) => {
  expect(getPalIdentity(displayName, isAnonymous).name).toBe(expected);
});

test.each([
  [0, 'km', '<0.5'],
  [500, 'km', '0.5'],
  [5000, 'km', '5'],
  [0, 'mi', '<0.3'],
] as const)('a pal at %d m is shown in %s as %s', (distanceM, units, value) => {
  expect(getPalDistanceParts(distanceM, units)).toEqual({ value, unit: units });
});

test.each([
  ['accepted', 'ended'],
  ['pending', 'expired'],
  ['declined', 'declined'],
] as const)('a request that is %s is %s from its deadline', (state, expected) => {
  const request = { ...REQUEST, state };
  expect(applyExpiry(request, REQUEST.expiresAtMs - 1).state).toBe(state);
  expect(applyExpiry(request, REQUEST.expiresAtMs).state).toBe(expected);
});

test('time left is in hours, then in minutes', () => {
  expect(formatTimeLeft(REQUEST, 1000)).toBe('24 h left');
  expect(formatTimeLeft(REQUEST, REQUEST.expiresAtMs - 90_000)).toBe('2 min left');
});

test.each([
  [1240, false, '1.2 km east'],
  [1240, true, 'About 1 km east'],
  [300, true, 'Close by'],
])('a position %d m away with rounding %s reads "%s"', (distanceM, isRounded, expected) => {
  const position = { ...computeDestination(ORIGIN, 90, distanceM), isRounded };
  expect(describeRelativePosition(ORIGIN, position, 'km')).toBe(expected);
});

test('a message may have 200 characters, counting an emoji once', () => {
  expect(meetFormSchema.safeParse({ message: '🥾'.repeat(200) }).success).toBe(true);
  expect(meetFormSchema.safeParse({ message: 'a'.repeat(201) }).success).toBe(false);
});
