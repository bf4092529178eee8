import { randomBytes } from 'node:crypto';

import { findFreePort } from '../../dev/launcher/ports';
import { queryMaintenanceDatabase } from '../../dev/launcher/prerequisites';
import { startQuietService } from '../../dev/launcher/quietService';
import { defineServer, defineTileServer } from '../../dev/launcher/serviceDefinitions';
import { getSiblingDatabaseUrl } from '../../dev/launcher/settings';
import { TEST_PLACES_FILE } from './globalSetup';

/** Starts the server's development binary on a free port and a new database. */
export async function startTestServer(tileUrl: string, hasReelTiles: boolean) {
  const databaseName = `daymark_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getSiblingDatabaseUrl(databaseName);
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const service = await startQuietService(
    defineServer({
      executable: process.env.E2E_SERVER_BINARY!,
      databaseUrl,
      placesFile: TEST_PLACES_FILE,
      listenHost: '127.0.0.1',
      port,
      publicUrl: apiUrl,
      tileUrl,
      hasReelTiles,
    }),
  );
  return {
    apiUrl,
    databaseUrl,
    outputLines: service.outputLines,
    async stop() {
      await service.stop();
      await queryMaintenanceDatabase(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}

export async function startTileServer() {
  const port = await findFreePort();
  const { stop } = await startQuietService(defineTileServer('127.0.0.1', port));
  return { url: `http://127.0.0.1:${port}`, stop };
}
