import type { Page } from '@playwright/test';

import type { ApiSession } from '../../dev/demo/apiSession';
import { loadDemoGuardian } from '../../dev/demo/demoGuardian';
import { createDemoId } from '../../dev/demo/demoId';
import { loadDemoPals } from '../../dev/demo/demoPals';
import { fetchLangtangRoute } from '../../dev/demo/followedRoute';
import { LANGTANG_TRIP_NAME } from '../../dev/demo/langtangTrip';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { endDay, getDayRow, openTab, openTrip, pressButton, startDay } from '../harness/actions';
import { captureMatrix } from '../harness/displayMatrix';
import { test } from '../harness/fixtures';
import { grantPro } from '../harness/pro';
import { slideSos } from '../harness/safety';

function captureLayout(page: Page, name: string, scrollRatio = 0) {
  return captureMatrix(page, `layout-${name}`, scrollRatio);
}

/** Every feature at once, in miles. Resolves to the path of the active trip. */
async function loadFullAccount(account: ApiSession) {
  const acknowledgement = { field: 'id' } as const;
  await loadDemoData(account);
  await loadDemoGuardian(account);
  const body = { units: 'mi', changedAtMs: await account.server.getNowMs() } as const;
  account.user = await account.api.send({ endpoint: 'PATCH /me', body, acknowledgement });
  return `/trips/${createDemoId(account, LANGTANG_TRIP_NAME)}`;
}

test('layouts of Record', async ({ page, phone, account }) => {
  const tripPath = await loadFullAccount(account);
  await grantPro(account);
  await phone.launchApp({ account, path: tripPath });
  await pressButton(page, 'Trip options');
  await pressButton(page, /^Trip mode/);
  await page.getByRole('switch', { name: 'Trip mode' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Record');
  await pressButton(page, 'Share live');
  await page.getByRole('button', { name: 'Copy link' }).waitFor();
  await captureLayout(page, 'share');
  await pressButton(page, 'Close');
  await captureLayout(page, 'ready');
  await startDay(page);
  await phone.moveAlongTrack(3600);
  await captureLayout(page, 'recording');
  await phone.setState({ offRouteM: 150, isOnline: false });
  await phone.moveAlongTrack(120);
  await page.getByRole('button', { name: 'Mute' }).waitFor();
  await captureLayout(page, 'off-route');
  await pressButton(page, 'Full-screen map');
  await captureLayout(page, 'full-screen');
  await pressButton(page, 'Leave full screen');
  await phone.setState({ offRouteM: 0, isOnline: true });
  await phone.moveAlongTrack(120);
  await phone.holdPosition(46 * 60, 600);
  await page.getByRole('heading', { name: 'Are you OK?' }).waitFor();
  await captureLayout(page, 'prompt');
  await pressButton(page, 'I’m OK');
  await pressButton(page, 'Pause');
  await captureLayout(page, 'paused');
  await slideSos(page);
  await page.getByRole('heading', { name: 'SOS sent' }).waitFor();
  await captureLayout(page, 'sos');
  await pressButton(page, 'Hide this screen');
  await captureLayout(page, 'open-alert');
  await pressButton(page, 'SOS sent');
  await pressButton(page, 'I’m OK');
  await pressButton(page, 'End SOS');
  await endDay(page);
  await captureLayout(page, 'ended');
});

test('layouts of trips and settings', async ({ page, phone, account }) => {
  await loadFullAccount(account);
  await grantPro(account);
  await phone.launchApp({ account });
  await page.getByRole('button', { name: LANGTANG_TRIP_NAME }).waitFor();
  await captureLayout(page, 'trips');
  await openTrip(page, LANGTANG_TRIP_NAME);
  await getDayRow(page, 1).waitFor();
  for (const [index, scrollRatio] of [0, 0.2, 0.5, 1].entries()) {
    await captureLayout(page, `trip-${index}`, scrollRatio);
  }
  await getDayRow(page, 2).click();
  await captureLayout(page, 'day-0');
  await captureLayout(page, 'day-1', 1);
  await phone.restartApp('/trips/new');
  await page.getByRole('textbox', { name: 'Trip name' }).waitFor();
  await captureLayout(page, 'new-trip');
  await pressButton(page, 'Close');
  await pressButton(page, 'Settings');
  for (const [index, scrollRatio] of [0, 0.5, 1].entries()) {
    await captureLayout(page, `settings-${index}`, scrollRatio);
  }
});

test('layouts of other screens', async ({ page, phone, account, backend, createPhone }) => {
  const captureScrolled = async (name: string, text: string | RegExp) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await captureLayout(page, `${name}-0`);
    await captureLayout(page, `${name}-1`, 0.6);
  };
  const tripPath = await loadFullAccount(account);
  const updatePals = await loadDemoPals(backend.apiUrl);
  await phone.launchApp({ account, path: `${tripPath}/guardian` });
  await captureScrolled('guardian', 'Save Guardian');
  await phone.restartApp(`/routes/${(await fetchLangtangRoute(account)).id}`);
  await captureScrolled('route', 'Closures');
  await pressButton(page, 'Back');
  await openTab(page, 'Routes');
  await captureScrolled('routes', 'Langtang Valley Trek');
  await openTab(page, 'Record');
  await startDay(page);
  await openTab(page, 'Pals');
  await pressButton(page, 'Appear to pals');
  await phone.moveAlongTrack(120);
  await updatePals();
  await captureScrolled('pals', 'Jonas');
  await openTrip(page, LANGTANG_TRIP_NAME);
  await pressButton(page, 'Public page');
  await captureScrolled('public-page', 'Reset link');
  await phone.restartApp('/pro');
  await captureScrolled('paywall', /^Subscribe for/);
  await phone.setState({ isOnline: false });
  await phone.restartApp(`${tripPath}/reel`);
  await captureScrolled('reel', 'Reels need signal');

  const signedOutPhone = await createPhone();
  await signedOutPhone.launchApp();
  await signedOutPhone.page.getByText('Continue with e-mail').waitFor();
  await captureLayout(signedOutPhone.page, 'sign-in');
});
