import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { formatAltitude, formatDistance, formatDuration } from '@core/format/quantity';
import { parseGpx } from '@core/gpx/parseGpx';
import { recordGpx } from '@core/gpx/recordGpx';
import { sumTotals } from '@core/track/totals';

import { createGpxTrack } from '../dev/simulator/playbackTrack';
import { createTrip, endDay, getFigure, openTrip, startDay } from './harness/actions';
import { expect, test } from './harness/fixtures';
import { waitForUploadedDays } from './harness/serverTrips';

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY;
const DAY_COUNT = 8;
const NIGHT_S = 16 * 3600;
const BATCH_DURATION_S = 2 * 3600;

function expectWithinFraction(actual: number, expected: number, fraction: number) {
  expect(Math.abs(actual - expected), `${actual} against ${expected}`).toBeLessThan(
    expected * fraction,
  );
}

if (CORPUS_DIRECTORY) {
  test('eight Camino days recorded as one trip sum correctly in app and API', async ({
    page,
    phone,
    account,
  }) => {
    test.slow();
    await phone.launchApp({ account });
    await createTrip(page, 'Camino del Norte');

    const replayedTotals = [];
    for (let dayNumber = 1; dayNumber <= DAY_COUNT; dayNumber++) {
      const file = path.join(
        CORPUS_DIRECTORY,
        `recordings/walk-camino-del-norte/day-${dayNumber}.gpx`,
      );
      const document = await parseGpx(await readFile(file));
      replayedTotals.push((await recordGpx(document)).totals);
      await phone.loadTrack(createGpxTrack(document));
      await phone.advanceClock(NIGHT_S);
      await startDay(page);
      await phone.moveAlongTrack(Infinity, BATCH_DURATION_S);
      await endDay(page);
    }

    const { totals, days } = await waitForUploadedDays(account, DAY_COUNT);
    for (const [index, expected] of replayedTotals.entries()) {
      expectWithinFraction(days[index].totals.distanceM, expected.distanceM, 0.001);
    }
    const expected = sumTotals(replayedTotals);
    expectWithinFraction(totals.distanceM, expected.distanceM, 0.001);
    expectWithinFraction(totals.movingTimeS, expected.movingTimeS, 0.005);
    expectWithinFraction(totals.climbM, expected.climbM, 0.005);

    await openTrip(page, 'Camino del Norte');
    await expect(
      getFigure(page, `Distance ${formatDistance(totals.distanceM, 'km')}`),
    ).toBeVisible();
    await expect(getFigure(page, `Moving ${formatDuration(totals.movingTimeS)}`)).toBeVisible();
    await expect(getFigure(page, `Climb ${formatAltitude(totals.climbM, 'km')}`)).toBeVisible();
  });
}
