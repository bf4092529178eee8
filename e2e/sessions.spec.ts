import {
  createTrip,
  endDay,
  getDayRow,
  getFigure,
  openTab,
  openTrip,
  pressButton,
  signInByEmail,
  startDay,
} from './harness/actions';
import { expect, test } from './harness/fixtures';
import { fetchTrip, waitForUploadedDays } from './harness/serverTrips';
import { createSteadyAscent } from './harness/tracks';

test.beforeEach(async ({ page, phone, account }) => {
  await phone.launchApp({ account });
  await phone.loadTrack(createSteadyAscent(2000, 60));
  await createTrip(page, 'Hill walk');
  await startDay(page);
});

test('a second phone that signs in sees the trip and its days', async ({
  page,
  phone,
  account,
  server,
  createPhone,
}) => {
  await phone.moveAlongTrack();
  await endDay(page);
  await waitForUploadedDays(account, 1);

  const secondPhone = await createPhone();
  await secondPhone.launchApp();
  await signInByEmail(secondPhone.page, server, account.email);
  await openTrip(secondPhone.page, 'Hill walk');

  await expect(getFigure(getDayRow(secondPhone.page, 1), 'Distance 2.0 km')).toBeVisible();
  await expect(getFigure(getDayRow(secondPhone.page, 1), 'Climb 60 m')).toBeVisible();
});

test('continuing on a second phone ends the open day and starts the next', async ({
  phone,
  account,
  createPhone,
}) => {
  await phone.moveAlongTrack();
  await expect.poll(async () => (await fetchTrip(account))?.days).toHaveLength(1);

  const secondPhone = await createPhone();
  await secondPhone.launchApp({ account });
  await openTab(secondPhone.page, 'Record');
  await pressButton(secondPhone.page, 'Continue on this phone');
  await startDay(secondPhone.page);

  await expect
    .poll(async () => (await fetchTrip(account))?.days.map((day) => day.state))
    .toEqual(['ended', 'recording']);
});

test('an expired session keeps recording, and uploads after signing in again', async ({
  page,
  phone,
  account,
  server,
  querySql,
}) => {
  await phone.moveAlongTrack(600);
  await querySql('UPDATE sessions SET expires_at = created_at WHERE user_id = $1', [
    account.user.id,
  ]);
  await phone.moveAlongTrack(600);
  await expect(page.getByText('Day 1 is still recording.')).toBeVisible();
  await phone.moveAlongTrack();

  await signInByEmail(page, server, account.email);
  await openTab(page, 'Record');
  await endDay(page);

  const sql = `SELECT distance_m, stored_point_count = final_point_count AS has_all_points
               FROM days WHERE owner_id = $1`;
  await expect
    .poll(() => querySql(sql, [account.user.id]))
    .toEqual([{ distance_m: expect.closeTo(2000, 0), has_all_points: true }]);
});
