import { thinDayEnds, thinMarkers } from './markerThinning';

const dayEnds = Array.from({ length: 140 }, (_, index) => ({
  dayNumber: index + 1,
  position: { lat: 0, lon: index * 0.2 },
}));

function getVisibleDayNumbers(zoom) {
  return thinDayEnds(dayEnds, zoom, 30)
    .map(({ dayNumber }) => dayNumber)
    .sort((a, b) => a - b);
}

test('an overview of 140 days keeps the last day and round numbers', () => {
  expect(getVisibleDayNumbers(3)).toEqual([10, 30, 50, 70, 85, 100, 120, 140]);
});

test('every day end is kept once the markers no longer overlap', () => {
  expect(getVisibleDayNumbers(8)).toHaveLength(140);
});

test('markers on either side of the antimeridian count as neighbours', () => {
  const items = [{ position: { lat: 0, lon: 179.99 } }, { position: { lat: 0, lon: -179.99 } }];

  expect(thinMarkers(items, 5, 30)).toEqual([items[0]]);
});
