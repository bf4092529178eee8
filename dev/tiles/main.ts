import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getPackageFile } from '../launcher/paths';
import { createTileApp } from './app';
import { DiskCache } from './diskCache';
import { createRenderer } from './renderer';

/** Names the cache subdirectory, so that a change to the drawing code invalidates old tiles. */
function computeSourceHash(): string {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(__dirname).sort()) {
    if (/(?<!\.test)\.ts$/.test(fileName))
      hash.update(readFileSync(path.join(__dirname, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

async function startTileServer(): Promise<void> {
  const port = Number(process.env.TILE_PORT ?? 4100);
  const host = process.env.TILE_HOST ?? '127.0.0.1';
  const cacheDirectory = process.env.TILE_CACHE_DIRECTORY ?? getPackageFile('.cache/daymark-tiles');

  const cache = new DiskCache(path.join(cacheDirectory, computeSourceHash()));
  const app = createTileApp(await createRenderer(cache), cache);
  await once(app.listen(port, host), 'listening');
  console.log(`Tile server listening on http://${host}:${port}`);
}

startTileServer().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
