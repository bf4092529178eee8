import { computeCameraBounds } from './cameraBounds';

test('a single point is given an area around it', () => {
  const [west, south, east, north] = computeCameraBounds([[[10, 20]]]);

  expect([east - west, north - south]).toEqual([
    expect.closeTo(0.005, 4),
    expect.closeTo(0.005, 4),
  ]);
});

test('a westward crossing of the antimeridian has its east edge above 180', () => {
  const line = [
    [-179, 0],
    [179, 1],
  ];

  expect(computeCameraBounds([line])).toEqual([179, 0, 181, 1]);
});
