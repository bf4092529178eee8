import { getFittingStatSize } from './statSize';

test.each([
  ['7.4', 'large', 'large'],
  ['7.4', 'medium', 'medium'],
  ['1,074', 'large', 'medium'],
  ['107,400', 'large', 'small'],
  ['1,074,000', 'large', 'tiny'],
])('%s km in 110 px, at most %s, is %s', (value, maxSize, expected) => {
  expect(getFittingStatSize([{ value, unit: 'km' }], maxSize, 110)).toBe(expected);
});
