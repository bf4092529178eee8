import { mapColors } from '@ui/tokens';

import {
  CLOSURE_PHOTO_PATH,
  fetchLangtangRoute,
  reportDemoClosure,
} from '../dev/demo/followedRoute';
import { createLangtangAscent } from '../dev/simulator/demoTracks';
import { getFigure, openTab, openTrip, pressButton, startDay, createTrip } from './harness/actions';
import { expect, test } from './harness/fixtures';
import type { Phone } from './harness/phone';
import {
  followOnNewTrip,
  LANGTANG_ROUTE_NAME,
  openRoute,
  pickGpxFile,
  writeTrackGpx,
} from './harness/routeActions';
import { createSteadyAscent } from './harness/tracks';

async function getNotificationTitles(phone: Phone) {
  return (await phone.getNotifications()).history.map(({ title }) => title);
}

// Closures are public, so one test's would show in the next.
test.beforeEach(({ querySql }) => querySql('DELETE FROM closures'));
test.afterEach(({ querySql }) => querySql('DELETE FROM closures'));

test('acceptance 8: three fixes 150 m off the followed route give one nudge', async ({
  page,
  phone,
  account,
}) => {
  const track = createSteadyAscent(2000, 60);
  const fixIntervalS = track.samples[1]!.elapsedMs / 1000;
  await phone.launchApp({ account });
  await phone.loadTrack(track);
  await pickGpxFile(phone, writeTrackGpx(track));
  await pressButton(page, 'Save route');
  await followOnNewTrip(page);
  await startDay(page);
  await phone.moveAlongTrack(8.5 * fixIntervalS);
  await expect.poll(() => phone.countPixels(mapColors.route)).toBeGreaterThan(50);
  await expect(getFigure(page, /^To go 1\.\d km$/)).toBeVisible();

  await phone.setState({ offRouteM: 150 });
  await phone.moveAlongTrack(2 * fixIntervalS);
  expect(await getNotificationTitles(phone)).toEqual([]);
  await phone.moveAlongTrack(fixIntervalS);
  await expect(page.getByText(/^It’s 150 m to the (north|south)\.$/).first()).toBeVisible();
  await phone.moveAlongTrack(300);
  expect(await getNotificationTitles(phone)).toEqual(['You’re off the route']);

  await pressButton(page, 'Mute');
  await phone.moveAlongTrack(600);
  expect(await getNotificationTitles(phone)).toHaveLength(1);
});

test('a surveyed library route gives nudges and closure warnings offline after a restart', async ({
  page,
  phone,
  account,
  createAccount,
}) => {
  const track = createLangtangAscent();
  const route = await fetchLangtangRoute(account);
  await reportDemoClosure(await createAccount(), route.id, track.samples[100]!);
  await phone.launchApp({ account });
  await phone.loadTrack(track);
  await pressButton(page, 'Start a trip');
  await pressButton(page, 'Route: No route');
  await page.getByRole('textbox', { name: 'Search routes' }).fill('langtang');
  await page.getByRole('button', { name: LANGTANG_ROUTE_NAME }).click();
  await pressButton(page, 'Create trip');
  await expect(page.getByRole('button', { name: 'Closure', exact: true })).toBeAttached();

  await phone.setState({ isOnline: false });
  await phone.restartApp('/record');
  await startDay(page);
  await phone.setState({ isInForeground: false });
  await phone.moveAlongTrack(60);
  await phone.setState({ offRouteM: 400 });
  await phone.moveAlongTrack(120);
  expect((await getNotificationTitles(phone)).sort()).toEqual([
    expect.stringMatching(/^Closure .* away$/),
    'You’re off the route',
  ]);
});

test('acceptance 10: another account sees a closure reported with a photo', async ({
  page,
  phone,
  account,
  createAccount,
  createPhone,
}) => {
  await phone.launchApp({ account });
  await openRoute(page, LANGTANG_ROUTE_NAME);
  await pressButton(page, 'Report a closure');
  await page.getByRole('textbox', { name: 'Note' }).fill('Landslide <b>here</b>');
  await expect(page.getByText('21 of 280 characters')).toBeVisible();
  await pressButton(page, 'Post report');
  await expect(page.getByText('Add a photo of the closure')).toBeVisible();
  await phone.chooseFiles(() => pressButton(page, 'Take a photo'), CLOSURE_PHOTO_PATH);
  await page.getByRole('button', { name: 'Retake' }).waitFor();
  await pressButton(page, 'Post report');
  await expect(page.getByText('Shown for 14 more days')).toBeVisible();

  const other = await createPhone();
  await other.launchApp({ account: await createAccount() });
  await openRoute(other.page, LANGTANG_ROUTE_NAME);
  await expect(other.page.getByText('Landslide <b>here</b>')).toBeVisible();
  const photo = other.page.getByRole('img', { name: 'Photo of the closure' });
  await expect(photo).toHaveJSProperty('naturalWidth', 640);
  await other.page.getByText('Landslide <b>here</b>').click();
  await expect(other.page.getByRole('heading', { name: /^Closed at/ })).toBeVisible();
  await expect(other.page.getByText('Remove my report')).toBeHidden();
});

test('a closure reported offline waits through a restart, uploads, and can be removed', async ({
  page,
  phone,
  account,
}) => {
  const countClosures = async () => (await fetchLangtangRoute(account)).closureCount;
  await phone.launchApp({ account });
  await openRoute(page, LANGTANG_ROUTE_NAME);
  await phone.setState({ isOnline: false });
  await pressButton(page, 'Report a closure');
  await phone.chooseFiles(() => pressButton(page, 'Choose one'), CLOSURE_PHOTO_PATH);
  await page.getByRole('button', { name: 'Retake' }).waitFor();
  await pressButton(page, 'Post report');
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await phone.restartApp();
  await openRoute(page, LANGTANG_ROUTE_NAME);
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await phone.setState({ isOnline: true });
  await expect.poll(countClosures).toBe(1);

  await page.getByText('Shown for 14 more days').click();
  await pressButton(page, 'Remove my report');
  await pressButton(page, 'Remove');
  await expect(page.getByText('None reported in the last 14 days.')).toBeVisible();
  await expect.poll(countClosures).toBe(0);
});

test('the library is searched without accents and filtered by country', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await pressButton(page, 'Browse routes');
  await page.getByRole('textbox', { name: 'Search routes' }).fill('frances');
  await expect(page.getByRole('button', { name: 'Camino Francés' })).toContainText('Overview line');

  await pressButton(page, 'Clear search');
  await pressButton(page, 'Country');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Nepal/ })
    .click();
  await expect(page.getByRole('button', { name: LANGTANG_ROUTE_NAME })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Camino Francés' })).toBeHidden();
});

test('a route is chosen in mid-trip, and following it can be stopped', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await createTrip(page, 'Nepal');
  await startDay(page);
  await openTrip(page, 'Nepal');
  await pressButton(page, 'Trip options');
  await pressButton(page, 'Follow a route');
  await page.getByRole('textbox', { name: 'Search routes' }).fill('langtang');
  await page.getByRole('button', { name: LANGTANG_ROUTE_NAME }).click();
  await pressButton(page, 'Back');
  await openRoute(page, LANGTANG_ROUTE_NAME);
  await pressButton(page, 'Back');
  await openTab(page, 'Record');
  await phone.moveAlongTrack(60);
  await expect(getFigure(page, /^To go 29\.\d km$/)).toBeVisible();

  await openRoute(page, LANGTANG_ROUTE_NAME);
  await pressButton(page, 'Stop following');
  await pressButton(page, 'Back');
  await openTab(page, 'Record');
  await expect(getFigure(page, /^To go/)).toBeHidden();
});
