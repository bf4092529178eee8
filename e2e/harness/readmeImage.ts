import { writeFile } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { PHONE_SIZE } from '../../dev/browser/pageContract';
import { getScreenshotPath } from './screenshots';

const BACKGROUND_COLOR = '#DDD6C4';
const GAP_PX = 24;
const CORNER_RADIUS_PX = 28;
const JPEG_QUALITY = 82;

/** Writes build/screenshots/screens.jpg: the named screenshots side by side, with round corners. */
export async function writeReadmeImage(names: string[]) {
  const images = await Promise.all(names.map((name) => loadImage(getScreenshotPath(name))));
  const { width, height } = images[0];
  const scale = width / PHONE_SIZE.width;
  const gap = GAP_PX * scale;
  const canvas = createCanvas(images.length * (width + gap) + gap, height + 2 * gap);
  const context = canvas.getContext('2d');
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const [index, image] of images.entries()) {
    const x = gap + index * (width + gap);
    context.save();
    context.beginPath();
    context.roundRect(x, gap, width, height, CORNER_RADIUS_PX * scale);
    context.clip();
    context.drawImage(image, x, gap);
    context.restore();
  }
  await writeFile(getScreenshotPath('screens', 'jpg'), await canvas.encode('jpeg', JPEG_QUALITY));
}
