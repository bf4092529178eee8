import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { computeDistanceM } from '@core/geometry/geodesic';
import { parseGpx } from '@core/gpx/parseGpx';
import { recordGpx } from '@core/gpx/recordGpx';
import { formatTimestamp } from '@data/api/timestamps';
import { range } from 'd3-array';

import type { ApiSession } from '../dev/demo/apiSession';
import { createDemoId } from '../dev/demo/demoId';
import { loadLangtangPhotos } from '../dev/demo/langtangPhotos';
import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../dev/demo/langtangTrip';
import { openTrip, pressButton } from './harness/actions';
import { expect, test } from './harness/fixtures';
import { waitUntilDrawn } from './harness/screenshots';
import { createPhotoFile, fetchPhotos, TEXT_FILE } from './harness/photos';

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY;

async function placeOnMap(page) {
  await expect(page.getByRole('heading', { name: 'Where was this?' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Place here' })).toBeDisabled();
  await waitUntilDrawn(page);
  await page.mouse.click(150, 300);
  await pressButton(page, 'Place here');
}

test('an import goes on past a bad file, and a photo placed offline uploads after a restart', async ({
  page,
  phone,
  account,
}) => {
  await loadLangtangTrip(account);
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await expect(page.getByRole('img', { name: 'Day 1', exact: true })).toBeVisible();
  await phone.setState({ isOnline: false });

  const files = [TEXT_FILE, createPhotoFile('a'), createPhotoFile('a')];
  await phone.chooseFiles(() => pressButton(page, 'Import photos'), files);
  await expect(page.getByText('1 photo added')).toBeVisible();
  await expect(page.getByText('1 was already in this trip.')).toBeVisible();
  await expect(page.getByText(/^File 1 of those you chose: not a picture/)).toBeVisible();
  await pressButton(page, 'Place');
  await placeOnMap(page);
  await expect(page.getByText('1 photo will upload when you have signal.')).toBeVisible();

  await phone.restartApp();
  await phone.setState({ isOnline: true });
  await expect.poll(() => fetchPhotos(account)).toMatchObject([{ source: 'import' }]);
});

test('a phone shows the photos that another uploaded, and swipes to one and deletes it', async ({
  page,
  phone,
  account,
}) => {
  await loadLangtangTrip(account);
  await loadLangtangPhotos(account);
  const photos = await fetchPhotos(account);
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await pressButton(page, /^12 photos/);
  await page
    .getByRole('button', { name: /^Photo, / })
    .nth(4)
    .click();
  await expect(page.getByRole('heading', { name: '5 of 12' })).toBeVisible();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(page.viewportSize()!.width, 0);
  await expect(page.getByRole('heading', { name: '6 of 12' })).toBeVisible();
  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: '6 of 11' })).toBeVisible();
  await expect.poll(() => fetchPhotos(account)).toEqual(photos.toSpliced(5, 1));
});

/** Stores the recording with its own times, as another phone's day. Returns the trip's id. */
async function uploadRecording(account: ApiSession, file: string) {
  const { points, totals } = await recordGpx(await parseGpx(await readFile(file)));
  const [tripId, id] = ['trip', 'day'].map((key) => createDemoId(account, key));
  const startedAt = formatTimestamp(points[0].timeMs);
  const request = { params: { id }, acknowledgement: { field: 'id' } } as const;
  await account.api.send({
    ...request,
    endpoint: 'PUT /trips/{id}',
    params: { id: tripId },
    body: { name: 'Camino Francés', startedAt, tripMode: false },
  });
  await account.api.send({
    ...request,
    endpoint: 'PUT /days/{id}',
    body: { tripId, installationId: id, startedAt, timeZone: 'Europe/Madrid' },
  });
  for (const index of range(0, points.length, 1000)) {
    const batch = points.slice(index, index + 1000);
    await account.api.send({
      endpoint: 'POST /days/{id}/points',
      params: { id },
      body: { points: batch, totals, latestFix: null, batteryPercent: null },
      acknowledgement: { field: 'dayId' },
    });
  }
  return tripId;
}

if (CORPUS_DIRECTORY) {
  test('the corpus photos are placed and turned as expected.tsv says', async ({
    page,
    phone,
    account,
  }) => {
    const directory = path.join(CORPUS_DIRECTORY, 'photos');
    const table = await readFile(path.join(directory, 'expected.tsv'), 'utf8');
    const [header, ...lines] = table.trim().split('\n');
    // Chromium cannot decode HEIC, which a phone converts.
    const rows = lines
      .map((line) => line.split('\t'))
      .map((cells) =>
        Object.fromEntries(header.split('\t').map((key, index) => [key, cells[index]])),
      )
      .filter((row) => row.mime_type === 'image/jpeg');
    const recording = 'recordings/single-days/mountain-camino-frances-stage-1.gpx';
    const tripId = await uploadRecording(account, path.join(CORPUS_DIRECTORY, recording));
    await phone.launchApp({ account, path: `/trips/${tripId}` });

    const files = rows.map((row) => path.join(directory, row.file));
    await phone.chooseFiles(() => pressButton(page, 'Import photos'), files);
    await expect(page.getByText('2 photos to place')).toBeVisible({ timeout: 30_000 });
    await pressButton(page, 'Place');
    await placeOnMap(page);
    await placeOnMap(page);
    await expect.poll(() => fetchPhotos(account), { timeout: 30_000 }).toHaveLength(rows.length);

    const photos = await fetchPhotos(account);
    for (const row of rows) {
      const photo = photos.find(({ fingerprint }) => fingerprint?.includes(row.file))!;
      expect(photo.widthPx, row.file).toBeGreaterThan(photo.heightPx);
      if (!row.date_time_original) continue;
      const localTime = row.date_time_original.replace(/:(..):(..) /, '-$1-$2T');
      expect(Date.parse(photo.takenAt)).toBe(Date.parse(localTime + row.offset_time_original));
      const [lat, lon] = row.latitude
        ? [row.latitude, row.longitude]
        : row.notes.match(/by time is (\S+),(\S+)/)!.slice(1);
      const distanceM = computeDistanceM(photo, { lat: Number(lat), lon: Number(lon) });
      expect(distanceM, row.file).toBeLessThan(row.latitude ? 0.1 : 10);
    }
  });
}

test('a double tap enlarges a photo, until another is shown', async ({ page, phone, account }) => {
  await loadLangtangTrip(account);
  await loadLangtangPhotos(account);
  const tripId = createDemoId(account, LANGTANG_TRIP_NAME);
  await phone.launchApp({ account, path: `/trips/${tripId}/photos` });
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  const image = page.getByRole('img', { name: 'Trip photo' }).first();
  const getScale = async () => (await image.boundingBox())!.width / page.viewportSize()!.width;

  await image.dblclick();
  await expect.poll(getScale).toBeCloseTo(2.5);

  await pressButton(page, 'Next photo');
  await expect.poll(getScale).toBeCloseTo(1);
});

test('the viewer keeps its photo when the screen’s width changes', async ({
  page,
  phone,
  account,
}) => {
  await loadLangtangTrip(account);
  await loadLangtangPhotos(account);
  const tripId = createDemoId(account, LANGTANG_TRIP_NAME);
  await phone.launchApp({ account, path: `/trips/${tripId}/photos` });
  await page
    .getByRole('button', { name: /^Photo, / })
    .nth(5)
    .click();
  await page.getByRole('img', { name: 'Trip photo' }).first().waitFor();

  await page.setViewportSize({ width: 700, height: 844 });
  await waitUntilDrawn(page);
  await pressButton(page, 'Next photo');

  await expect(page.getByRole('heading', { name: '7 of 12' })).toBeVisible();
});
