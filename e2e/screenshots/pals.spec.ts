import { randomUUID } from 'node:crypto';

import { loadDemoPals } from '../../dev/demo/demoPals';
import {
  followLangtangRoute,
  listPals,
  startVisibleTrip,
  uploadPosition,
} from '../../dev/demo/palActions';
import { createTrip, endDay, openTab, pressButton, startDay } from '../harness/actions';
import { expect, test } from '../harness/fixtures';
import { hideEarlierAccounts } from '../harness/pals';
import { followOnNewTrip, LANGTANG_ROUTE_NAME, openRoute } from '../harness/routeActions';

test.beforeEach(({ querySql }) => hideEarlierAccounts(querySql));

test('pals', async ({ page, phone, createAccount, backend, querySql }) => {
  test.slow();
  async function captureWithText(name: string, text: string | RegExp) {
    await expect(page.getByText(text).last()).toBeVisible({ timeout: 30_000 });
    await phone.captureScreen(`pals-${name}`);
  }
  await querySql(`DELETE FROM users WHERE email LIKE 'pal-%'`);
  const account = await createAccount('Maya Lindqvist');
  await querySql('UPDATE users SET is_visible_to_pals = NULL WHERE id = $1', [account.user.id]);
  await phone.launchApp({ account, path: '/pals', state: { hasGpsSignal: false } });
  await captureWithText('hidden', 'See who’s out with you');
  await pressButton(page, /^Inbox/);
  await captureWithText('inbox-empty', 'Nothing here yet');
  await pressButton(page, 'Back');

  await openTab(page, 'Record');
  await createTrip(page, 'Langtang');
  await pressButton(page, 'Start day 1');
  await captureWithText('consent', 'Let other travellers see you?');
  await pressButton(page, 'Be visible');
  await openTab(page, 'Pals');
  await captureWithText('no-position', 'Waiting for your position');
  await phone.setState({ hasGpsSignal: true });
  await phone.moveAlongTrack(120);
  await captureWithText('nobody', 'Nobody out right now');

  const [trip] = await querySql('SELECT id FROM trips WHERE owner_id = $1', [account.user.id]);
  await followLangtangRoute(account, String(trip!.id));
  const updatePals = await loadDemoPals(backend.apiUrl);
  await updatePals();
  await phone.restartApp('/pals');
  await pressButton(page, 'Cheer Inês');
  await expect(page.getByText('You cheered Inês on')).toBeVisible();
  await expect(page.getByText('You cheered Inês on')).toBeHidden({ timeout: 30_000 });
  await captureWithText('list', 'Inês asked to meet');

  await pressButton(page, 'Block or report Jonas');
  await captureWithText('menu', 'Block Jonas');
  await pressButton(page, 'Report Jonas');
  await captureWithText('report', 'Send report');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ask to meet Jonas');
  await page.getByRole('textbox', { name: 'Message' }).fill('Lunch at Ghoda Tabela tomorrow?');
  await captureWithText('ask', 'Send request');
  await pressButton(page, 'Send request');
  await pressButton(page, 'Asked');
  await captureWithText('inbox', 'Waiting for an answer');
  await pressButton(page, 'Accept');
  await captureWithText('accept', 'Share and meet');
  await pressButton(page, 'Share and meet');
  await captureWithText('meeting', /km .*west/);
  await querySql(`UPDATE users SET anonymous_default = true WHERE email = 'pal-1@daymark.test'`);
  await captureWithText('meeting-rounded', /^About/);

  await phone.setState({ isOnline: false });
  await captureWithText('meeting-offline', /^No signal/);
  await pressButton(page, 'Stop sharing');
  await captureWithText('meeting-stopping', /^This is sent/);
  await pressButton(page, 'Back to Pals');
  await captureWithText('list-offline', /^No signal/);
  await phone.restartApp('/pals');
  await captureWithText('offline', /when you’re back online/);
  await phone.setState({ isOnline: true });

  await pressButton(page, 'Block or report Jonas');
  await pressButton(page, 'Block Jonas');
  await captureWithText('block', 'Block Jonas?');
  await pressButton(page, 'Block');
  await expect(page.getByText('Out now · 2')).toBeVisible();
  await phone.restartApp('/settings');
  await page.getByText('Day 2 · Seen 3 min ago').scrollIntoViewIfNeeded();
  await captureWithText('settings', 'Blocked people');
  await pressButton(page, 'Blocked people');
  await captureWithText('blocked', 'Blocked just now');

  await page.route('**/presence', (route) =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'internal', message: 'internal server error' },
    }),
  );
  await phone.restartApp('/pals');
  await captureWithText('error', 'Couldn’t load who’s out');
  await openTab(page, 'Record');
  await endDay(page);
  await openTab(page, 'Pals');
  await captureWithText('no-day', 'Start a day to see pals');
});

test('long text in miles', async ({ page, phone, createAccount, captureScreen }) => {
  const pal = await createAccount('Wolfeschlegelsteinhausen-Bergerdorff');
  const dayId = await startVisibleTrip(pal, {
    dayNumber: 140,
    isAnonymous: false,
    isOnRoute: true,
  });
  const account = await createAccount();
  await phone.launchApp({ account, path: '/settings' });
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('switch', { name: 'Visible to pals' }).click();
  await pressButton(page, 'Back');
  await openRoute(page, LANGTANG_ROUTE_NAME);
  await followOnNewTrip(page);
  await startDay(page);
  await phone.moveAlongTrack(120);
  await uploadPosition(pal, dayId, { lat: 42.9, lon: -8.5, altM: 250 });
  await expect.poll(() => listPals(pal)).toHaveLength(1);
  const message = 'Dinner at the hut by the bridge? '.repeat(6);
  await pal.api.send({
    endpoint: 'POST /meet',
    body: { id: randomUUID(), palId: (await listPals(pal))[0]!.id, message },
    acknowledgement: { field: 'id' },
  });
  await openTab(page, 'Pals');
  await page.getByRole('button', { name: 'Reply' }).waitFor();
  await captureScreen('pals-long-list');
  await pressButton(page, 'Reply');
  await captureScreen('pals-long-inbox');
  await pressButton(page, 'Accept');
  await pressButton(page, 'Share and meet');
  await page.getByText(/ mi .*west/).waitFor();
  await captureScreen('pals-long-meeting');
});
