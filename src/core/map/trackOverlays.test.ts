import { createDaysOverlay, createTailOverlay } from './trackOverlays';

const colors = { track: 'red', trackAlternate: 'amber', trackCasing: 'brown' };
const line = [
  [1, 1],
  [2, 2],
];

test('days alternate between the two colours', () => {
  const days = [1, 2, 3].map((dayNumber) => ({ dayNumber, lines: [line] }));

  const { features } = createDaysOverlay(days, colors).data;

  expect(features.map(({ properties }) => properties.color)).toEqual(['red', 'amber', 'red']);
});

test('the segments of a day are not joined', () => {
  const { features } = createDaysOverlay([{ dayNumber: 1, lines: [line, line] }], colors).data;

  expect(features).toHaveLength(2);
});

test('a line across the antimeridian stays short', () => {
  const crossing = [
    [179.99, 0],
    [-179.99, 0],
  ];

  const [start, end] = createTailOverlay(crossing, 'red', 'brown').data.features[0].geometry
    .coordinates;

  expect(end[0] - start[0]).toBeCloseTo(0.02);
});

test('a single point yields no feature, since a LineString needs two', () => {
  expect(createTailOverlay([[1, 1]], 'red', 'brown').data.features).toEqual([]);
});
