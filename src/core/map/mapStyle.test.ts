import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createMapStyle } from './mapStyle';
import { createDaysOverlay, createOpenDayOverlay, createTailOverlay } from './trackOverlays';

const tiles = {
  attribution: 'Test tiles',
  urlTemplates: {
    standard: { light: 'http://tiles.test/standard/{z}/{x}/{y}', dark: null },
    topo: {
      light: 'http://tiles.test/topo/{z}/{x}/{y}',
      dark: 'http://tiles.test/topo-dark/{z}/{x}/{y}',
    },
  },
};
const colors = { track: '#e4572e', trackAlternate: '#f2a03d', trackCasing: '#5b1f0c' };

function createStyle(kind, isDark) {
  return createMapStyle({ tiles, kind, isDark, backgroundColor: '#eae3d3' });
}

test.each([
  ['standard', false],
  ['standard', true],
  ['topo', false],
  ['topo', true],
])(
  'the %s style (dark: %s) with every overlay satisfies the style specification',
  (kind, isDark) => {
    const line = [
      [85.3, 28.1],
      [85.4, 28.2],
    ];
    const overlays = [
      createDaysOverlay([{ dayNumber: 1, lines: [line] }], colors),
      createOpenDayOverlay([line], colors.track, colors.trackCasing),
      createTailOverlay(line, colors.track, colors.trackCasing),
    ];
    const style = createStyle(kind, isDark);
    for (const { id, data, layers } of overlays) {
      style.sources[id] = { type: 'geojson', data };
      style.layers.push(...layers);
    }

    expect(validateStyleMin(style)).toEqual([]);
  },
);

test('a background lies under the tiles, for when they fail', () => {
  expect(createStyle('topo', false).layers.map(({ type }) => type)).toEqual([
    'background',
    'raster',
  ]);
});

test('dark mode uses the dark tiles undimmed', () => {
  const style = createStyle('topo', true);

  expect(style.sources.tiles.tiles).toEqual([tiles.urlTemplates.topo.dark]);
  expect(style.layers[1].paint).toEqual({});
});

test('dark mode dims the light tiles when there are no dark ones', () => {
  const style = createStyle('standard', true);

  expect(style.sources.tiles.tiles).toEqual([tiles.urlTemplates.standard.light]);
  expect(style.layers[1].paint['raster-brightness-max']).toBeLessThan(0.5);
});
