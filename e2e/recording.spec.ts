import { formatAltitude, formatDistance, formatDuration } from '@core/format/quantity';
import { computeDayStats, getDayTotals } from '@core/track/dayStats';
import { filterFixes, INITIAL_FIX_FILTER_STATE } from '@core/track/fixFilter';
import { mapColors } from '@ui/tokens';

import { createLangtangAscent } from '../dev/simulator/demoTracks';
import { createFix } from '../dev/simulator/playbackTrack';
import {
  createTrip,
  endDay,
  getDayRow,
  getFigure,
  openTab,
  openTrip,
  pressButton,
  startDay,
} from './harness/actions';
import { showSmallPhoneWithLargeText } from './harness/displayMatrix';
import { expect, test } from './harness/fixtures';
import { fetchTrip, waitForUploadedDays } from './harness/serverTrips';
import { createSteadyAscent } from './harness/tracks';

const HOUR_S = 3600;
const NIGHT_S = 20 * HOUR_S;

test('acceptance 2: a 2 km track with 60 m of gain shows on day and trip, and as 1.2 mi', async ({
  page,
  phone,
  account,
}) => {
  await phone.launchApp({ account });
  await phone.loadTrack(createSteadyAscent(2000, 60));
  await createTrip(page, 'Camino 2025');
  await startDay(page);
  await phone.moveAlongTrack();
  await expect(getFigure(page, 'Distance 2.0 km')).toBeVisible();
  await expect(getFigure(page, 'Climb 60 m')).toBeVisible();

  // Once for the trip and once for its day.
  await openTrip(page, 'Camino 2025');
  await expect(getFigure(page, 'Distance 2.0 km')).toHaveCount(2);
  await expect(getFigure(page, 'Climb 60 m')).toHaveCount(2);

  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await pressButton(page, 'Back');
  await openTrip(page, 'Camino 2025');
  await expect(getFigure(page, 'Distance 1.2 mi')).toHaveCount(2);

  // An open day uploads once a minute.
  await phone.advanceClock(60);
  await expect
    .poll(async () => (await fetchTrip(account))?.totals)
    .toMatchObject({ distanceM: expect.closeTo(2000, 0), climbM: expect.closeTo(60, 0) });
});

test('three days with lost signal and a restart have equal totals in app, API and PostgreSQL', async ({
  page,
  phone,
  account,
  querySql,
}) => {
  const track = createLangtangAscent();
  await phone.launchApp({ account });
  await phone.loadTrack(track);
  await createTrip(page, 'Langtang');

  await startDay(page);
  await phone.moveAlongTrack(3 * HOUR_S);
  await endDay(page);
  await waitForUploadedDays(account, 1);
  await phone.advanceClock(NIGHT_S);

  await phone.setState({ isOnline: false });
  await startDay(page);
  await phone.moveAlongTrack(HOUR_S);
  await phone.restartApp();
  await openTab(page, 'Record');
  await expect(page.getByRole('button', { name: 'Offline, saved on this phone' })).toBeVisible();
  await phone.moveAlongTrack(2 * HOUR_S);
  await endDay(page);
  await phone.advanceClock(NIGHT_S);
  expect((await fetchTrip(account))?.days).toHaveLength(1);

  await startDay(page);
  await phone.moveAlongTrack(HOUR_S);
  await phone.setState({ isOnline: true });
  await phone.moveAlongTrack();
  await endDay(page);
  const { id, totals, days } = await waitForUploadedDays(account, 3);

  const fixes = track.samples.map((sample) => createFix(sample, sample.elapsedMs));
  const { points } = filterFixes(INITIAL_FIX_FILTER_STATE, fixes);
  const uninterruptedTotals = getDayTotals(computeDayStats(points));
  expect(Math.abs(totals.distanceM - uninterruptedTotals.distanceM)).toBeLessThan(20);
  await openTrip(page, 'Langtang');
  await expect(getFigure(page, `Distance ${formatDistance(totals.distanceM, 'km')}`)).toBeVisible();
  await expect(getFigure(page, `Moving ${formatDuration(totals.movingTimeS)}`)).toBeVisible();
  await expect(getFigure(page, `Climb ${formatAltitude(totals.climbM, 'km')}`)).toBeVisible();
  for (const [index, day] of days.entries()) {
    await expect(getDayRow(page, index + 1)).toContainText(
      formatDistance(day.totals.distanceM, 'km'),
    );
  }

  const [stored] = await querySql(
    `SELECT sum(distance_m) AS "distanceM", sum(climb_m) AS "climbM",
            sum(moving_time_s) AS "movingTimeS"
     FROM days WHERE trip_id = $1`,
    [id],
  );
  expect(stored).toEqual({
    distanceM: expect.closeTo(totals.distanceM),
    climbM: expect.closeTo(totals.climbM),
    movingTimeS: expect.closeTo(totals.movingTimeS),
  });
  const storedPositions = await querySql(
    'SELECT DISTINCT lat, lon FROM track_points JOIN days ON days.id = day_id WHERE trip_id = $1',
    [id],
  );
  expect(storedPositions.length).toBe(new Set(points.map(({ lat, lon }) => `${lat},${lon}`)).size);
});

test('a day is recorded on a blank map when the tiles fail', async ({
  page,
  phone,
  account,
  tileUrl,
}) => {
  await page.route(`${tileUrl}/**`, (route) => route.fulfill({ status: 503 }));
  await phone.launchApp({ account });
  await phone.loadTrack(createSteadyAscent(2000, 60));
  await createTrip(page, 'No tiles');
  await startDay(page);
  await expect.poll(() => phone.countPixels(mapColors.track)).toBe(0);
  await phone.moveAlongTrack();

  await expect(getFigure(page, 'Distance 2.0 km')).toBeVisible();
  await expect.poll(() => phone.countPixels(mapColors.track)).toBeGreaterThan(100);
});

test.describe('on a small phone with large text', () => {
  test.beforeEach(async ({ page, phone, account }) => {
    await phone.launchApp({ account });
    await createTrip(page, 'Camino 2025');
    await startDay(page);
    await showSmallPhoneWithLargeText(page);
  });

  test('the panel starts collapsed, below the middle of the screen', async ({ page }) => {
    const totals = await page.getByRole('button', { expanded: false }).boundingBox();

    expect(totals!.y).toBeGreaterThan(page.viewportSize()!.height / 2);
  });

  test('a press on the totals shows altitude and grade', async ({ page }) => {
    await page.getByRole('button', { expanded: false }).click();

    await expect(page.getByText('Altitude')).toBeInViewport();
    await expect(page.getByText('Grade')).toBeInViewport();
  });
});
