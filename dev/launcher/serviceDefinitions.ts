import { createTileConfiguration } from '../simulator/developmentConfiguration';
import type { ServiceDefinition } from './services';

export interface ServerOptions {
  executable: string;
  databaseUrl: string;
  placesFile: string;
  /** Where the process listens; `publicUrl` is what its links contain. */
  listenHost: string;
  port: number;
  publicUrl: string;
  /** The tile server's address as browsers reach it. */
  tileUrl: string;
  /** Whether the server itself can fetch from `tileUrl`. If not, reels get a drawn backdrop. */
  hasReelTiles: boolean;
}

export function defineServer(options: ServerOptions): ServiceDefinition {
  const { urlTemplates, attribution } = createTileConfiguration(options.tileUrl);
  return {
    name: 'server',
    executable: options.executable,
    args: [],
    environment: {
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: `${options.listenHost}:${options.port}`,
      PLACES_FILE: options.placesFile,
      PUBLIC_URL: options.publicUrl,
      ...(options.hasReelTiles && {
        REEL_TILE_ATTRIBUTION: attribution,
        REEL_TILE_URL: urlTemplates.topo.light,
      }),
      TILE_ATTRIBUTION: attribution,
      TILE_URL: urlTemplates.topo.light,
      TILE_URL_DARK: urlTemplates.topo.dark ?? '',
    },
    healthUrl: `http://127.0.0.1:${options.port}/health`,
  };
}

export function defineTileServer(listenHost: string, port: number): ServiceDefinition {
  return {
    name: 'tiles',
    executable: process.execPath,
    args: ['--import=tsx', 'dev/tiles/main.ts'],
    environment: { TILE_HOST: listenHost, TILE_PORT: String(port) },
    healthUrl: `http://127.0.0.1:${port}/health`,
  };
}
