import express, { type Express } from 'express';
import { z as zod } from 'zod';

import { MAX_ZOOM, type TileId } from './coordinates';
import type { DiskCache } from './diskCache';
import { type StyleName, TILE_STYLES } from './styles';

const indexSchema = zod.string().regex(/^\d+$/).transform(Number);
const tileRequestSchema = zod
  .object({
    style: zod.enum(Object.keys(TILE_STYLES) as StyleName[]),
    z: indexSchema.pipe(zod.number().max(MAX_ZOOM)),
    x: indexSchema,
    y: indexSchema,
    format: zod.enum(['jpg', 'png']),
  })
  .refine(({ z, x, y }) => Math.max(x, y) < 2 ** z, 'x and y must be less than 2^z');

export type ImageFormat = zod.infer<typeof tileRequestSchema>['format'];
export type RenderTile = (tile: TileId, style: StyleName, format: ImageFormat) => Promise<Buffer>;

export function createTileApp(renderTile: RenderTile, cache: DiskCache): Express {
  const app = express();

  app.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  app.get('/:style/:z/:x/:y.:format', async (request, response) => {
    const parsed = tileRequestSchema.safeParse(request.params);
    if (!parsed.success) {
      response.status(404).type('text').send(zod.prettifyError(parsed.error));
      return;
    }
    const { style, z, x, y, format } = parsed.data;
    const image = await cache.getBytes(`${style}/${z}/${x}/${y}.${format}`, () =>
      renderTile({ z, x, y }, style, format),
    );
    response.type(format).set('Cache-Control', 'public, max-age=3600').send(image);
  });

  return app;
}
