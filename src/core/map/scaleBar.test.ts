import { computeScaleBar } from './scaleBar';

test.each([
  [14, 'km', '200 m', 41.9],
  [12, 'km', '1 km', 52.3],
  [1, 'km', '2,000 km', 51.1],
  [14, 'mi', '1,000 ft', 63.8],
  [10, 'mi', '2 mi', 42.1],
])('zoom %d in %s at the equator reads %s', (zoom, units, label, widthPx) => {
  expect(computeScaleBar(0, zoom, units, 80)).toEqual({
    label,
    widthPx: expect.closeTo(widthPx, 1),
  });
});

test('a distance is twice as wide at 60 degrees of latitude', () => {
  expect(computeScaleBar(60, 11, 'km', 80)).toEqual({
    label: '1 km',
    widthPx: expect.closeTo(52.3, 1),
  });
});
