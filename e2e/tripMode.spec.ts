import { computeLinesLengthM } from '@core/geometry/line';
import { decodePolyline } from '@core/geometry/polyline';

import {
  createTrip,
  endDay,
  getFigure,
  openTab,
  openTrip,
  pressButton,
  startDay,
} from './harness/actions';
import { expect, test } from './harness/fixtures';
import {
  createTripInTripMode,
  expectPaywall,
  getTripModeSwitch,
  subscribeToPro,
} from './harness/pro';
import { fetchTrip, waitForUploadedDays } from './harness/serverTrips';
import { createSteadyAscent } from './harness/tracks';

test('acceptance 12: trip mode on a free account’s second trip opens the paywall', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await createTrip(page, 'Camino 2025');
  await openTab(page, 'Trips');
  await pressButton(page, 'New trip');
  const nameField = page.getByRole('textbox', { name: 'Trip name' });
  await nameField.fill('Pennine Way');

  await getTripModeSwitch(page).click();
  await expectPaywall(page);
  await pressButton(page, 'Close');
  await expect(getTripModeSwitch(page)).not.toBeChecked();

  await getTripModeSwitch(page).click();
  await subscribeToPro(page);
  await expect(getTripModeSwitch(page)).toBeChecked();
  await expect(nameField).toHaveValue('Pennine Way');
  await pressButton(page, 'Create trip');
  await pressButton(page, 'Finish and create');
  await expect
    .poll(() => fetchTrip(account))
    .toMatchObject({ name: 'Pennine Way', tripMode: true });
});

test('trip mode’s line reaches the server after a restart offline, and stays out of the totals', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await createTripInTripMode(page, 'Camino 2025');
  await phone.loadTrack(createSteadyAscent(2000, 60));
  await startDay(page);
  await phone.moveAlongTrack();
  await endDay(page);
  await expect(page.getByText('Trip mode on')).toBeVisible();
  const { totals } = await waitForUploadedDays(account, 1);

  await phone.setState({ isOnline: false });
  await phone.loadTrack(createSteadyAscent(4000, 400));
  await phone.moveAlongTrack();
  await phone.restartApp();
  await phone.setState({ isOnline: true });

  const fetchLineLengthM = async () =>
    computeLinesLengthM((await fetchTrip(account))!.passiveLines.map(decodePolyline));
  await expect.poll(fetchLineLengthM).toBeGreaterThan(3000);
  expect((await fetchTrip(account))!.totals).toEqual(totals);
  await openTrip(page, 'Camino 2025');
  await expect(getFigure(page, 'Distance 2.0 km').first()).toBeVisible();

  await pressButton(page, 'Trip options');
  await page.getByText('Finish trip').click();
  await pressButton(page, 'Finish trip');
  await expect.poll(() => phone.getState()).toMatchObject({ trackingMode: 'off' });
});

test('switching trip mode on explains and asks for background location', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({
    account,
    path: '/trips/new',
    permissions: { background: 'undetermined' },
  });
  await getTripModeSwitch(page).click();
  await pressButton(page, 'Not now');
  const warning = page.getByText(/^Trip mode draws nothing until/);
  await expect(warning).toBeVisible();

  await pressButton(page, 'Allow');
  await pressButton(page, 'Continue');
  await expect(warning).toBeHidden();
  expect((await phone.getState()).permissions.background).toBe('granted');
});
