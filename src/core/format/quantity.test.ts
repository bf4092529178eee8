import { formatCompassDirection } from './compass';
import {
  formatAltitude,
  formatCoordinates,
  formatCountWithNoun,
  formatDistance,
  formatDuration,
  formatGrade,
  formatShortDistance,
  getDistanceParts,
  getDurationParts,
} from './quantity';

it.each([
  [0, 'km', '0.0 km'],
  [2000, 'km', '2.0 km'],
  [2000, 'mi', '1.2 mi'],
  [999_940, 'km', '999.9 km'],
  [999_960, 'km', '1,000 km'],
  [4_265_000, 'mi', '2,650 mi'],
])('formats a distance of %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it.each([
  [148, 'km', '150 m'],
  [996, 'km', '1.0 km'],
  [150, 'mi', '490 ft'],
  [800, 'mi', '0.5 mi'],
])('formats a short distance of %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatShortDistance(distanceM, units)).toBe(expected);
});

it.each([
  [3843, 'km', '3,843 m'],
  [3843, 'mi', '12,608 ft'],
  [-41, 'km', '−41 m'],
  [-0.2, 'km', '0 m'],
  [null, 'km', '–'],
])('formats an altitude of %s m in %s as %s', (altM, units, expected) => {
  expect(formatAltitude(altM, units)).toBe(expected);
});

it.each([
  [59, '0 min'],
  [42 * 60, '42 min'],
  [3600, '1 h 00'],
  [3 * 3600 + 21 * 60 + 59, '3 h 21'],
  [1204 * 3600, '1,204 h'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [7.2, '+7%'],
  [-3, '−3%'],
  [-0.3, '0%'],
  [null, '–'],
])('formats a grade of %s as %s', (grade, expected) => {
  expect(formatGrade(grade)).toBe(expected);
});

it('separates values from units', () => {
  expect([getDistanceParts(7400, 'km'), ...getDurationParts(12_060)]).toEqual([
    { value: '7.4', unit: 'km' },
    { value: '3', unit: 'h' },
    { value: '21', unit: '' },
  ]);
});

it.each([
  [1, '1 point'],
  [50_000, '50,000 points'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCountWithNoun(count, 'point')).toBe(expected);
});

it('formats southern and western coordinates with ASCII signs', () => {
  expect(formatCoordinates({ lat: -50.9423, lon: -73.406789 })).toBe('-50.94230, -73.40679');
});

it.each([
  [0, 'north'],
  [140, 'south-east'],
  [300, 'north-west'],
  [350, 'north'],
])('names bearing %d %s', (bearingDeg, expected) => {
  expect(formatCompassDirection(bearingDeg)).toBe(expected);
});
