import { createCanvas } from '@napi-rs/canvas';
import type { BrowserContext } from '@playwright/test';

/** Never contacted: requests to it are answered inside the browser. */
export const BLANK_TILE_URL = 'http://127.0.0.1/blank-tiles';
const BLANK_TILE = createCanvas(1, 1).toBuffer('image/png');

/** Answers each request to `BLANK_TILE_URL` with a transparent tile, which costs no rendering. */
export async function routeBlankTiles(context: BrowserContext) {
  await context.route(`${BLANK_TILE_URL}/**`, (route) =>
    route.fulfill({ body: BLANK_TILE, contentType: 'image/png' }),
  );
}
