import type { TileConfiguration } from '@core/map/tileConfiguration';

export interface AppConfiguration {
  apiUrl: string;
  appVersion: string;
  tiles: TileConfiguration;
}
