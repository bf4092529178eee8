import { readFile } from 'node:fs/promises';

import { parseGpx } from '@core/gpx/parseGpx';

import type { ApiSession } from '../dev/demo/apiSession';
import { LANGTANG_TRIP_NAME, loadLangtangTrip } from '../dev/demo/langtangTrip';
import {
  createTrip,
  getDayRow,
  getFigure,
  openTrip,
  pressButton,
  signInByEmail,
  startDay,
} from './harness/actions';
import { expect, test } from './harness/fixtures';
import type { Phone } from './harness/phone';
import {
  createGpxFile,
  followOnNewTrip,
  openGpxFile,
  pickGpxFile,
  writeTrackGpx,
} from './harness/routeActions';
import { fetchTrip, waitForUploadedDays } from './harness/serverTrips';
import { createSteadyAscent } from './harness/tracks';

const TRACK = createSteadyAscent(2000, 60);
const TRACK_GPX = writeTrackGpx(TRACK);

async function fetchOwnRouteNames({ api }: ApiSession) {
  const list = await api.send({ endpoint: 'GET /routes', acknowledgement: { field: 'routes' } });
  return list.routes.filter(({ source }) => source === 'gpx').map(({ name }) => name);
}

async function pickPastDay(phone: Phone, text: string) {
  await pressButton(phone.page, 'Trip options');
  await phone.chooseFiles(() => pressButton(phone.page, /^Add a past day/), createGpxFile(text));
}

test('acceptance 9: an empty GPX file shows the error and creates no route', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await pickGpxFile(phone, '');
  await expect(page.getByText('This file has no usable route')).toBeVisible();
  await expect(page.getByText('It is empty.')).toBeVisible();

  await pressButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(page.getByText('No routes of your own')).toBeVisible();
  expect(await fetchOwnRouteNames(account)).toEqual([]);
});

test('a route imported offline is followed at once, and uploads as a private route', async ({
  page,
  phone,
  account,
  createAccount,
}) => {
  await phone.launchApp({ account, state: { isOnline: false } });
  await phone.loadTrack(TRACK);
  await pickGpxFile(phone, TRACK_GPX);
  await expect(getFigure(page, 'Length 2.0 km')).toBeVisible();
  await page.getByRole('textbox', { name: 'Route name' }).fill('Hill path');
  await pressButton(page, 'Save route');
  await followOnNewTrip(page);
  await startDay(page);
  await phone.moveAlongTrack(15);
  await expect(getFigure(page, 'To go 2.0 km')).toBeVisible();

  await phone.setState({ isOnline: true });
  await expect.poll(() => fetchOwnRouteNames(account)).toEqual(['Hill path']);
  await expect.poll(async () => (await fetchTrip(account))?.routeId).toBeTruthy();
  expect(await fetchOwnRouteNames(await createAccount())).toEqual([]);
});

async function importFromRoutePicker(phone: Phone) {
  await phone.chooseFiles(
    () => pressButton(phone.page, 'Import a GPX file'),
    createGpxFile(TRACK_GPX),
  );
  await pressButton(phone.page, 'Save route');
}

test('a route imported from New trip is chosen, and the typed name is kept', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await pressButton(page, 'Start a trip');
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Hills');
  await pressButton(page, 'Route: No route');
  await importFromRoutePicker(phone);
  await pressButton(page, 'Create trip');
  await expect
    .poll(() => fetchTrip(account))
    .toMatchObject({ name: 'Hills', routeId: expect.any(String) });
});

test('a route imported from a trip’s menu is followed by that trip', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await createTrip(page, 'Hills');
  await openTrip(page, 'Hills');
  await pressButton(page, 'Trip options');
  await pressButton(page, 'Follow a route');
  await importFromRoutePicker(phone);
  await expect(page.getByText('Following “Steady ascent”')).toBeVisible();
  await expect.poll(async () => (await fetchTrip(account))?.routeId).toBeTruthy();
});

test('a file opened while signed out is imported after sign-in, and can be deleted', async ({
  page,
  phone,
  account,
  server,
}) => {
  await phone.launchApp();
  await page.getByRole('button', { name: 'Continue with e-mail' }).waitFor();
  await openGpxFile(page, TRACK_GPX);
  await expect(page.getByText('Sign in, and your route will open')).toBeVisible();
  await phone.advanceClock(120);
  await signInByEmail(page, server, account.email);
  await pressButton(page, 'Save route');
  await expect.poll(() => fetchOwnRouteNames(account)).toEqual(['Steady ascent']);

  await pressButton(page, 'Route options');
  await pressButton(page, 'Delete route');
  await pressButton(page, 'Delete route');
  await expect.poll(() => fetchOwnRouteNames(account)).toEqual([]);
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('an exported trip holds every point that the server has', async ({ page, phone, account }) => {
  await loadLangtangTrip(account);
  await phone.launchApp({ account });
  await openTrip(page, LANGTANG_TRIP_NAME);
  await pressButton(page, 'Trip options');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export as GPX'),
  ]);

  const { days } = (await fetchTrip(account))!;
  expect(download.suggestedFilename()).toBe('Langtang-Valley.gpx');
  expect(await parseGpx(await readFile(await download.path()))).toMatchObject({
    name: LANGTANG_TRIP_NAME,
    segmentCount: 4,
    pointCount: days.reduce((sum, day) => sum + day.storedPointCount, 0),
  });
});

test('a timed recording is added as a past day once, and an untimed file is refused', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await createTrip(page, 'Hills');
  await openTrip(page, 'Hills');
  await pickPastDay(phone, TRACK_GPX);
  await pressButton(page, 'Add day');
  await expect(getDayRow(page, 1)).toContainText('2.0');
  const { totals } = await waitForUploadedDays(account, 1);
  expect(totals.distanceM).toBeCloseTo(2000, -1);
  expect(totals.climbM).toBeCloseTo(60, 0);

  await pickPastDay(phone, TRACK_GPX);
  await expect(page.getByText('Day 1 already covers this time')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add day' })).toBeHidden();

  const untimedFile = createGpxFile(TRACK_GPX.replace(/<time>.*?<\/time>/g, ''));
  await phone.chooseFiles(() => pressButton(page, 'Choose another file'), untimedFile);
  await expect(page.getByText('Its points have no times')).toBeVisible();
});

test('a second past day is added from the first one’s snackbar', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await createTrip(page, 'Hills');
  await openTrip(page, 'Hills');
  await pickPastDay(phone, TRACK_GPX);
  await pressButton(page, 'Add day');

  const nextFile = createGpxFile(writeTrackGpx(TRACK, Date.UTC(2024, 4, 7, 7)));
  await phone.chooseFiles(() => pressButton(page, 'Add another'), nextFile);
  await pressButton(page, 'Add day');
  await expect(getDayRow(page, 2)).toContainText('2.0');
});
