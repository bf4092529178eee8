import type { AppConfiguration } from '@adapters/configuration';
import type { TileConfiguration } from '@core/map/tileConfiguration';

import { TILE_ATTRIBUTION } from '../tiles/attribution';

export interface StackAddresses {
  apiUrl: string;
  tileUrl: string;
}

/** The addresses that `npm run dev` passes to Metro. */
export const BUNDLED_ADDRESSES: StackAddresses = {
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? '',
  tileUrl: process.env.EXPO_PUBLIC_DEV_TILE_URL ?? '',
};

export function createTileConfiguration(tileUrl: string): TileConfiguration {
  const getTemplate = (style: string): string => `${tileUrl}/${style}/{z}/{x}/{y}.png`;
  return {
    attribution: TILE_ATTRIBUTION,
    urlTemplates: {
      standard: { light: getTemplate('standard'), dark: getTemplate('standard-dark') },
      topo: { light: getTemplate('topo'), dark: getTemplate('topo-dark') },
    },
  };
}

export function createDevelopmentConfiguration(addresses: StackAddresses): AppConfiguration {
  return {
    apiUrl: addresses.apiUrl,
    appVersion: 'development',
    tiles: createTileConfiguration(addresses.tileUrl),
  };
}
