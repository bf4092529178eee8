import { execFileSync } from 'node:child_process';

import { mean } from 'd3-array';

import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../dev/demo/langtangTrip';
import { openTrip, pressButton } from './harness/actions';
import { expect, test } from './harness/fixtures';
import { subscribeToPro, waitForReel } from './harness/pro';

/** ffmpeg's `width:height:x:y`. */
const WATERMARK_CROP = '290:84:68:1436';
const MAP_CROP = '1080:600:0:700';

// The server fetches a reel's tiles itself, so they cannot be answered inside the browser.
test.use({ hasRenderedTiles: true });

async function exportReel(page, outputPath: string) {
  await waitForReel(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export and share'),
  ]);
  expect(download.suggestedFilename()).toBe('Langtang-Valley.mp4');
  await download.saveAs(outputPath);
}

function probeVideo(file: string) {
  const options = '-v error -of json -show_entries stream=codec_name,width,height:format=duration';
  const { streams, format } = JSON.parse(
    execFileSync('ffprobe', [...options.split(' '), file]).toString(),
  );
  return { ...streams[0], durationS: Number(format.duration) };
}

/** The luma of an area of the frame at 6 s. */
function readLuma(file: string, crop: string) {
  const output = `-frames:v 1 -vf crop=${crop} -pix_fmt gray -f rawvideo -`;
  return execFileSync('ffmpeg', ['-v', 'error', '-ss', '6', '-i', file, ...output.split(' ')]);
}

test('acceptance 11: a 12 s, 1080×1920 reel has the watermark only without Pro', async ({
  page,
  phone,
  account,
}, testInfo) => {
  test.setTimeout(660_000);
  const [freeFile, proFile] = ['free.mp4', 'pro.mp4'].map((name) => testInfo.outputPath(name));
  await loadLangtangTrip(account);
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await pressButton(page, 'Make reel');
  await exportReel(page, freeFile);

  await pressButton(page, /^Remove the watermark/);
  await subscribeToPro(page);
  await expect(page.getByText('Remove the watermark')).toBeHidden();
  await exportReel(page, proFile);

  for (const file of [freeFile, proFile]) {
    expect(probeVideo(file)).toMatchObject({
      codec_name: 'h264',
      width: 1080,
      height: 1920,
      durationS: 12,
    });
  }
  const computeDarkening = (crop: string) =>
    mean(readLuma(proFile, crop))! - mean(readLuma(freeFile, crop))!;
  // The watermark is a dark plate over the map.
  expect(computeDarkening(WATERMARK_CROP)).toBeGreaterThan(20);
  expect(Math.abs(computeDarkening(MAP_CROP))).toBeLessThan(2);
});

test('a tap on the scrubber moves the preview to that time', async ({ page, phone, account }) => {
  test.setTimeout(360_000);
  await loadLangtangTrip(account);
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await pressButton(page, 'Make reel');
  await waitForReel(page);
  await page.getByRole('slider', { name: 'Preview position' }).click();
  const getTimeS = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getTimeS).toBeCloseTo(6, 0);
});
