import { fitLinesToSquare } from './lineFitting';

test.each([
  ['an ordinary line', 10, 12],
  ['a line across the antimeridian', 179, -179],
])('%s spans the padded square from west to east', (_, startLon, endLon) => {
  const line = [
    [startLon, 0],
    [endLon, 0],
  ];

  expect(fitLinesToSquare([line], 100, 10)).toEqual([
    [
      { x: expect.closeTo(10), y: 50 },
      { x: expect.closeTo(90), y: 50 },
    ],
  ]);
});

test('a line with no extent lands in the centre', () => {
  expect(fitLinesToSquare([[[5, 5]]], 100, 10)).toEqual([[{ x: 50, y: 50 }]]);
});
