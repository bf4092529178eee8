import type { Page } from '@playwright/test';

import { createTrip, openTrip, pressButton, startDay } from './harness/actions';
import { getPositionDot, triggerPoll } from './harness/browserPages';
import { expect, test as base } from './harness/fixtures';
import { waitUntilDrawn } from './harness/screenshots';
import { createPhotoFile } from './harness/photos';
import { createSteadyAscent } from './harness/tracks';

const TRIP_NAME = 'Camino 2025';

const test = base.extend<{ viewer: Page }>({
  /** A signed-out browser on the link of a recording trip. The phone shows the share screen. */
  viewer: async ({ page, phone, account, createBrowserPage }, provide) => {
    await phone.launchApp({ account });
    await phone.loadTrack(createSteadyAscent(2000, 60));
    await createTrip(page, TRIP_NAME);
    await startDay(page);
    await phone.moveAlongTrack(300);
    await openTrip(page, TRIP_NAME);
    await pressButton(page, 'Share live map');
    await pressButton(page, 'Copy link');

    const viewer = await createBrowserPage();
    await viewer.goto((await phone.getSystemOutput()).copiedText!);
    await expect(getPositionDot(viewer)).toBeVisible();
    await provide(viewer);
  },
});

async function revokeLink(page: Page) {
  await pressButton(page, 'Revoke link');
  await pressButton(page, 'Revoke');
}

test('acceptance 3: the dot moves in a signed-out browser within 30 s of new points', async ({
  phone,
  viewer,
}) => {
  await waitUntilDrawn(viewer);
  // After a gesture the camera stays put, so only the dot moves.
  await viewer.mouse.move(200, 200);
  await viewer.mouse.down();
  await viewer.mouse.move(240, 200, { steps: 4 });
  await viewer.mouse.up();
  await waitUntilDrawn(viewer);
  const { x } = (await getPositionDot(viewer).boundingBox())!;

  // Shorter than the 60 s between uploads without a link.
  await phone.moveAlongTrack(30, 10);

  await expect
    .poll(async () => (await getPositionDot(viewer).boundingBox())!.x, { timeout: 30_000 })
    .toBeGreaterThan(x + 10);
});

test('acceptance 4: after Revoke the browser says that the share has ended', async ({
  page,
  viewer,
}) => {
  await revokeLink(page);

  await expect(page.getByRole('switch', { name: 'Live map is off' })).toBeVisible();
  await expect(viewer.getByText('This share has ended')).toBeVisible({ timeout: 30_000 });
});

test('a camera photo reaches the live page, and a revocation made offline ends page, data and photo', async ({
  page,
  phone,
  viewer,
}) => {
  const pageUrl = viewer.url();
  const dataUrl = pageUrl.replace('/live-map/', '/live/');
  await phone.restartApp('/record');
  await phone.chooseFiles(() => pressButton(page, 'Camera'), createPhotoFile('camera'));
  const image = viewer.getByRole('img', { name: /^Photo, / });
  await expect(image).toBeVisible({ timeout: 30_000 });
  const photoUrl = new URL((await image.getAttribute('src'))!, pageUrl).href;
  const fetchStatuses = () =>
    Promise.all([dataUrl, photoUrl].map(async (url) => (await viewer.request.get(url)).status()));

  await phone.setState({ isOnline: false });
  await pressButton(page, 'Live');
  await revokeLink(page);
  await expect(page.getByText('The link still works until you have signal.')).toBeVisible();
  await phone.restartApp('/record');
  await expect(page.getByRole('button', { name: 'Revoke pending' })).toBeVisible();
  expect(await fetchStatuses()).toEqual([200, 200]);

  await phone.setState({ isOnline: true });
  await expect(page.getByRole('button', { name: 'Share live' })).toBeVisible();
  expect(await fetchStatuses()).toEqual([410, 410]);
  await expect(viewer.getByText('This share has ended')).toBeVisible({ timeout: 30_000 });
});

test('Hide my name replaces the name on the live page', async ({ page, viewer }) => {
  const heading = viewer.getByRole('heading', { level: 1 });
  await expect(heading).toContainText('Test Traveller');

  await Promise.all([
    page.waitForResponse('**/share'),
    page.getByRole('switch', { name: 'Hide my name' }).click(),
  ]);
  await triggerPoll(viewer);

  await expect(heading).toHaveText(/^Traveller /, { timeout: 30_000 });
});
