import { formatPalAlertRadius } from './nearbyAlert';

test.each([
  ['km', '10 km'],
  ['mi', '6 mi'],
] as const)('the pal alert radius in %s is %s', (units, expected) => {
  expect(formatPalAlertRadius(units)).toBe(expected);
});
