import { LANGTANG_VERTICES } from '../../dev/simulator/demoTracks';
import { pressButton } from '../harness/actions';
import { capturePageSizes } from '../harness/browserPages';
import { test } from '../harness/fixtures';
import { capturePage } from '../harness/screenshots';
import { loadPublicPage, recordTrek, recordTrekWithTransfer } from '../harness/publicTrip';
import { SharedTrip } from '../harness/sharedTrip';

const PREVIEW_SIZE = { width: 1200, height: 630 };

test('public page of a finished trip', async ({ createAccount, createBrowserPage }) => {
  const account = await createAccount('Walker');
  const trip = await recordTrek(account);
  await trip.finish();
  const { url } = await loadPublicPage(account, trip.id);
  const reader = await createBrowserPage();
  await reader.goto(url);
  await capturePageSizes(reader, 'public-top');
  await reader.getByRole('button', { name: 'Day 2' }).click();
  await capturePageSizes(reader, 'public-day');

  await reader.setViewportSize(PREVIEW_SIZE);
  await reader.goto(`${url}/preview.jpg`);
  await capturePage(reader, 'public-preview');
});

test('public page of an active trip', async ({ createAccount, createBrowserPage }) => {
  const account = await createAccount('A traveller with a very long name indeed');
  const name = 'The very long way round from Syabru Bensi to the glaciers';
  const trip = await recordTrek(account, { name, hasPhotos: false });
  const reader = await createBrowserPage();
  await reader.route('**/main.js', (route) => route.abort());
  await reader.goto((await loadPublicPage(account, trip.id)).url);
  await capturePageSizes(reader, 'public-no-photos-no-script');

  const emptyTrip = await SharedTrip.create(account);
  await reader.goto((await loadPublicPage(account, emptyTrip.id)).url);
  await capturePageSizes(reader, 'public-empty');
});

test('trip mode lines', async ({ createAccount, createBrowserPage }) => {
  const account = await createAccount('Walker');
  const trip = await recordTrekWithTransfer(account);
  await trip.finish();
  const reader = await createBrowserPage();
  await reader.goto(trip.url);
  await reader.getByRole('img', { name: /position/ }).waitFor();
  await capturePageSizes(reader, 'live-trip-mode');
  await reader.goto((await loadPublicPage(account, trip.id)).url);
  await reader.getByRole('region', { name: 'Route' }).scrollIntoViewIfNeeded();
  await capturePageSizes(reader, 'public-trip-mode');
});

test('public page screen', async ({ page, phone, account, captureScreen }) => {
  const trip = await recordTrek(account);
  const shortTrip = await SharedTrip.create(account, 'Round the village');
  await shortTrip.startDay(LANGTANG_VERTICES.slice(0, 30));
  await shortTrip.uploadPoints();
  await shortTrip.changeDay({ state: 'ended' });
  await shortTrip.finish();
  await phone.launchApp({ account, path: `/trips/${trip.id}/public-page` });
  await page.getByRole('button', { name: 'Copy link' }).waitFor();
  await captureScreen('public-screen-on');
  await phone.captureScreen('public-screen-hidden', 'Hidden from readers');
  await phone.setState({ isOnline: false });
  await pressButton(page, 'Reset link');
  await page.getByRole('button', { name: 'Keep this link' }).waitFor();
  await captureScreen('public-screen-confirm');
  await pressButton(page, 'Reset');
  await page.getByRole('switch', { name: 'Public page is on' }).click();
  await captureScreen('public-screen-pending');

  await phone.restartApp(`/trips/${shortTrip.id}/public-page`);
  await captureScreen('public-screen-offline');
  await phone.setState({ isOnline: true });
  await phone.restartApp(`/trips/${shortTrip.id}/public-page`);
  await phone.captureScreen('public-screen-short', 'Zones hide most of this trip');
});
