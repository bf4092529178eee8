import { MINUTE_MS } from '@core/durations';

import { LANGTANG_VERTICES } from '../../dev/simulator/demoTracks';
import { capturePageState } from '../harness/browserPages';
import { expect, test } from '../harness/fixtures';
import { capturePage } from '../harness/screenshots';
import { SharedTrip } from '../harness/sharedTrip';

const PHOTO_FRACTIONS = { aitzgorri: 0.2, seeding: 0.62, life: 0.85, sunset: 0.86 };

function sliceRoute(startFraction, endFraction) {
  const { length } = LANGTANG_VERTICES;
  return LANGTANG_VERTICES.slice(
    Math.floor(length * startFraction),
    Math.ceil(length * endFraction),
  );
}

function captureState(viewer, text, name) {
  return capturePageState(viewer, text, `live-${name}`);
}

test('live page while recording', async ({ createAccount, createBrowserPage, server }) => {
  const trip = await SharedTrip.create(await createAccount('Walker'));
  await trip.startDay(sliceRoute(0, 0.3), 1);
  await trip.uploadPoints();
  await trip.changeDay({ state: 'ended' });
  await trip.startDay(sliceRoute(0.3, 0.55));
  await trip.changeDay({ startPlace: 'Sherpagaon' });
  await trip.uploadPoints();
  for (const [name, fraction] of Object.entries(PHOTO_FRACTIONS))
    await trip.addPhoto(name, fraction);
  const viewer = await createBrowserPage();
  await viewer.goto(trip.url);
  await expect(viewer.getByRole('button', { name: 'Open 2 photos' })).toBeVisible();
  await captureState(viewer, 'is on the move', 'recording');

  await viewer.getByRole('button', { name: 'Show more' }).click();
  await capturePage(viewer, 'live-expanded-phone');
  await viewer
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  await captureState(viewer, '1 of 4', 'photo');
  await viewer.getByRole('button', { name: 'Close' }).click();
  await viewer.getByRole('button', { name: 'Show less' }).click();

  await server.advanceClockTo((await server.getNowMs()) + 25 * MINUTE_MS);
  await trip.changeDay({ state: 'paused' });
  await captureState(viewer, 'is taking a break', 'paused');
  await trip.changeDay({ state: 'ended', endPlace: 'Ghoda Tabela' });
  await captureState(viewer, 'is done for the day', 'day-ended');
  await trip.finish();
  await captureState(viewer, 'has finished the trip', 'finished');
  await viewer.route('**/live/*', (route) => route.abort());
  await captureState(viewer, 'Can’t reach Daymark', 'unreachable');
});

test('live page without a track', async ({ createAccount, createBrowserPage }) => {
  const account = await createAccount('A traveller with a very long name indeed');
  const trip = await SharedTrip.create(account, 'The very long way round to John o’ Groats');
  const viewer = await createBrowserPage();
  await viewer.goto(trip.url);
  await captureState(viewer, 'Waiting for the first position', 'waiting');

  await trip.revoke();
  await captureState(viewer, 'This share has ended', 'ended');
  await viewer.goto(`${trip.url}x`);
  await captureState(viewer, 'This link doesn’t work', 'unknown');
});
