import type { TileConfiguration, TileUrlTemplates } from '@core/map/tileConfiguration';

/** The build's `EXPO_PUBLIC_` variables. An empty value counts as unset. */
export type Environment = Record<string, string | undefined>;

export interface BuildSettings {
  apiUrl: string;
  tiles: TileConfiguration;
  bugsnagApiKey: string | null;
}

function requireVariable(environment: Environment, name: string): string {
  const value = environment[name];
  if (!value) throw new Error(`${name} must be set when the app is built.`);
  return value;
}

function parseApiUrl(environment: Environment): string {
  const apiUrl = requireVariable(environment, 'EXPO_PUBLIC_API_URL');
  if (!/^https?:\/\/[^\s/]/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, got "${apiUrl}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}

function parseTileTemplate(environment: Environment, name: string): string {
  const template = requireVariable(environment, name);
  if (!['{z}', '{x}', '{y}'].every((placeholder) => template.includes(placeholder))) {
    throw new Error(`${name} must contain {z}, {x} and {y}.`);
  }
  return template;
}

function parseCustomTiles(environment: Environment): TileConfiguration {
  const parseTemplates = (name: string): TileUrlTemplates => ({
    light: parseTileTemplate(environment, name),
    dark: environment[`${name}_DARK`] ? parseTileTemplate(environment, `${name}_DARK`) : null,
  });
  return {
    urlTemplates: {
      standard: parseTemplates('EXPO_PUBLIC_TILE_URL_STANDARD'),
      topo: parseTemplates('EXPO_PUBLIC_TILE_URL_TOPO'),
    },
    attribution: requireVariable(environment, 'EXPO_PUBLIC_TILE_ATTRIBUTION'),
  };
}

function createMapboxTiles(token: string): TileConfiguration {
  const createTemplate = (style: string): string =>
    `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/512/{z}/{x}/{y}@2x?access_token=${token}`;
  return {
    urlTemplates: {
      standard: { light: createTemplate('streets-v12'), dark: createTemplate('dark-v11') },
      topo: { light: createTemplate('outdoors-v12'), dark: null },
    },
    attribution: '© Mapbox © OpenStreetMap',
  };
}

function parseTiles(environment: Environment): TileConfiguration {
  if (environment.EXPO_PUBLIC_TILE_URL_STANDARD) return parseCustomTiles(environment);

  const token = environment.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) {
    throw new Error(
      'EXPO_PUBLIC_MAPBOX_TOKEN or EXPO_PUBLIC_TILE_URL_STANDARD must be set when the app is built.',
    );
  }
  // Anyone can read the bundle, so a secret (sk.) token must not reach it.
  if (!token.startsWith('pk.')) {
    throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN must be a public token, which starts with "pk.".');
  }
  return createMapboxTiles(token);
}

/** Throws an error that names the first missing or invalid variable. */
export function parseEnvironment(environment: Environment): BuildSettings {
  return {
    apiUrl: parseApiUrl(environment),
    tiles: parseTiles(environment),
    bugsnagApiKey: environment.EXPO_PUBLIC_BUGSNAG_API_KEY || null,
  };
}
