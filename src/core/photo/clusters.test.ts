import { indexPhotoClusters } from './clusters';

const WORLD = [-180, -85, 180, 85];
const PHOTOS = [
  { lat: 28.2, lon: 85.5 },
  { lat: 28.2, lon: 85.5 },
  { lat: 28.21, lon: 85.51 },
];

test('nearby photos share a pin at the first of them', () => {
  expect(indexPhotoClusters(PHOTOS)(WORLD, 8)).toEqual([{ cover: PHOTOS[0], photos: PHOTOS }]);
});

test('only photos of one spot share a pin at the highest zoom', () => {
  const counts = indexPhotoClusters(PHOTOS)(WORLD, 18).map(({ photos }) => photos.length);
  expect(counts.sort()).toEqual([1, 2]);
});

test('an area across the antimeridian has the pins of both sides and no others', () => {
  const photos = [179.5, -179.5, 170].map((lon) => ({ lat: 0, lon }));
  const clusters = indexPhotoClusters(photos)([179, -1, 181, 1], 10);
  expect(clusters.map(({ cover }) => cover.lon)).toEqual([179.5, -179.5]);
});

test('one index lists every photo once at each zoom, in any order of zooms', () => {
  const listClusters = indexPhotoClusters(PHOTOS);
  const counts = [18.6, -0.5, 24, 8].map((zoom) =>
    listClusters(WORLD, zoom)
      .map(({ photos }) => photos.length)
      .sort(),
  );
  expect(counts).toEqual([[1, 2], [3], [1, 2], [3]]);
});
