import { parseEnvironment } from './parseEnvironment';

const MAPBOX_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.daymark.example/',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.abc',
};
const CUSTOM_TILES = {
  EXPO_PUBLIC_TILE_URL_STANDARD: 'https://tiles.example/standard/{z}/{x}/{y}',
  EXPO_PUBLIC_TILE_URL_TOPO: 'https://tiles.example/topo/{z}/{x}/{y}',
  EXPO_PUBLIC_TILE_URL_TOPO_DARK: 'https://tiles.example/dark/{z}/{x}/{y}',
  EXPO_PUBLIC_TILE_ATTRIBUTION: '© Example',
};

it('removes the trailing slash of the API address', () => {
  expect(parseEnvironment(MAPBOX_ENVIRONMENT).apiUrl).toBe('https://api.daymark.example');
});

it('builds Mapbox raster addresses from the token', () => {
  expect(parseEnvironment(MAPBOX_ENVIRONMENT).tiles.urlTemplates.topo.light).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.abc',
  );
});

it('prefers tile templates to a Mapbox token', () => {
  expect(parseEnvironment({ ...MAPBOX_ENVIRONMENT, ...CUSTOM_TILES }).tiles).toEqual({
    urlTemplates: {
      standard: { light: CUSTOM_TILES.EXPO_PUBLIC_TILE_URL_STANDARD, dark: null },
      topo: {
        light: CUSTOM_TILES.EXPO_PUBLIC_TILE_URL_TOPO,
        dark: CUSTOM_TILES.EXPO_PUBLIC_TILE_URL_TOPO_DARK,
      },
    },
    attribution: '© Example',
  });
});

it('treats an empty Bugsnag key as unset', () => {
  const environment = { ...MAPBOX_ENVIRONMENT, EXPO_PUBLIC_BUGSNAG_API_KEY: '' };
  expect(parseEnvironment(environment).bugsnagApiKey).toBeNull();
});

it.each([
  [{ EXPO_PUBLIC_API_URL: undefined }, 'EXPO_PUBLIC_API_URL must be set'],
  [{ EXPO_PUBLIC_API_URL: 'api.daymark.example' }, 'must be an http or https URL'],
  [{ EXPO_PUBLIC_MAPBOX_TOKEN: '' }, 'EXPO_PUBLIC_MAPBOX_TOKEN or EXPO_PUBLIC_TILE_URL_STANDARD'],
  [{ EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.abc' }, 'must be a public token'],
  [{ ...CUSTOM_TILES, EXPO_PUBLIC_TILE_URL_TOPO: 'https://tiles.example' }, 'must contain {z}'],
  [{ ...CUSTOM_TILES, EXPO_PUBLIC_TILE_ATTRIBUTION: '' }, 'TILE_ATTRIBUTION must be set'],
])('refuses invalid variables, case %#', (overrides, message) => {
  expect(() => parseEnvironment({ ...MAPBOX_ENVIRONMENT, ...overrides })).toThrow(message);
});
