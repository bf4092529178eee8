import type { Page } from '@playwright/test';

import type { ApiSession } from '../dev/demo/apiSession';
import { loadDemoPals } from '../dev/demo/demoPals';
import { fetchLangtangRoute, reportDemoClosure } from '../dev/demo/followedRoute';
import { LANGTANG_VERTICES } from '../dev/simulator/demoTracks';
import { createTrip, endDay, openTab, pressButton, startDay } from './harness/actions';
import { expect, test } from './harness/fixtures';
import { hideEarlierAccounts } from './harness/pals';
import type { Phone } from './harness/phone';

/** Longer than one poll of the list or the meeting. */
const POLL_TIMEOUT = { timeout: 30_000 };

test.beforeEach(({ querySql }) => hideEarlierAccounts(querySql));

async function appearWithOpenDay(phone: Phone, account: ApiSession, walkDurationS: number) {
  await phone.launchApp({ account, path: '/pals' });
  await pressButton(phone.page, 'Appear to pals');
  await openTab(phone.page, 'Record');
  await createTrip(phone.page, 'Langtang');
  await startDay(phone.page);
  await phone.moveAlongTrack(walkDurationS);
}

function getMarker(page: Page, name: string) {
  return page.getByRole('img', { name: `${name}’s position` });
}

async function getNotification(phone: Phone, title: string) {
  return (await phone.getNotifications()).shown.find((shown) => shown.title === title);
}

/** Walks, since a recording phone learns of a message from its next upload. */
async function waitForNotification(phone: Phone, title: string) {
  await phone.moveAlongTrack(90);
  await expect.poll(() => getNotification(phone, title), POLL_TIMEOUT).toBeDefined();
  return (await getNotification(phone, title))!;
}

async function startMeeting(maya: Phone, jonas: Phone) {
  await pressButton(jonas.page, 'Ask to meet Maya');
  await jonas.page.getByRole('textbox', { name: 'Message' }).fill('Tea at one?');
  await pressButton(jonas.page, 'Send request');
  await expect(jonas.page.getByRole('button', { name: 'Asked' })).toBeVisible();

  await maya.pressNotification((await waitForNotification(maya, 'Jonas asked to meet')).id);
  await expect(maya.page.getByText('“Tea at one?”').last()).toBeVisible();
  await pressButton(maya.page, 'Accept');
  await pressButton(maya.page, 'Share and meet');
  await jonas.pressNotification(
    (await waitForNotification(jonas, 'Maya accepted your request')).id,
  );

  await expect(getMarker(maya.page, 'Jonas')).toBeVisible();
  await expect(getMarker(jonas.page, 'Maya')).toBeVisible();
}

test.describe('two travellers', () => {
  let maya: Phone;
  let jonas: Phone;

  test.beforeEach(async ({ phone, createPhone, createAccount }) => {
    [maya, jonas] = [phone, await createPhone()];
    await appearWithOpenDay(maya, await createAccount('Maya Lindqvist'), 1200);
    await appearWithOpenDay(jonas, await createAccount('Jonas Weber'), 120);
    await openTab(jonas.page, 'Pals');
  });

  test('cheer, meet, and lose sight on Stop sharing', async () => {
    await maya.setState({ isInForeground: false });
    await pressButton(jonas.page, 'Cheer Maya');
    await expect(jonas.page.getByRole('button', { name: 'Cheered Maya' })).toBeVisible();
    await waitForNotification(maya, 'Jonas cheered you on');
    await maya.setState({ isInForeground: true });
    await startMeeting(maya, jonas);

    await maya.setState({ isOnline: false });
    await pressButton(maya.page, 'Stop sharing');
    await expect(maya.page.getByRole('heading', { name: 'Stopping…' })).toBeVisible();
    await maya.setState({ isOnline: true });

    for (const { page } of [maya, jonas]) {
      await expect(page.getByText('Sharing has ended')).toBeVisible(POLL_TIMEOUT);
    }
  });

  test('lose sight at End day, regain it the next day, and lose it after 24 hours', async () => {
    await startMeeting(maya, jonas);

    await maya.restartApp('/record');
    await endDay(maya.page);
    await expect(jonas.page.getByText('Not out right now')).toBeVisible(POLL_TIMEOUT);
    await expect(getMarker(jonas.page, 'Maya')).toBeHidden();

    await maya.advanceClock(23 * 3600);
    await startDay(maya.page);
    await maya.moveAlongTrack(120);
    await jonas.advanceClock(1);
    await jonas.moveAlongTrack(120);
    await expect(getMarker(jonas.page, 'Maya')).toBeVisible(POLL_TIMEOUT);

    await jonas.advanceClock(3600);
    await expect(jonas.page.getByText('Sharing has ended')).toBeVisible(POLL_TIMEOUT);
  });

  test('a block hides both, until it is removed in Settings', async () => {
    await openTab(maya.page, 'Pals');
    await pressButton(maya.page, 'Block or report Jonas');
    await pressButton(maya.page, 'Block Jonas');
    await pressButton(maya.page, 'Block');
    for (const { page } of [maya, jonas]) {
      await expect(page.getByText('Nobody out right now')).toBeVisible(POLL_TIMEOUT);
    }

    await pressButton(maya.page, 'Settings');
    await pressButton(maya.page, 'Blocked people');
    await pressButton(maya.page, 'Unblock Jonas');
    await pressButton(maya.page, 'Unblock');

    await expect(jonas.page.getByRole('button', { name: 'Cheer Maya' })).toBeVisible(POLL_TIMEOUT);
  });
});

test('the demo pals walk, and greet a traveller once', async ({
  phone,
  page,
  account,
  backend,
}) => {
  const updatePals = await loadDemoPals(backend.apiUrl);
  await appearWithOpenDay(phone, account, 120);
  await updatePals();
  await updatePals();
  await openTab(page, 'Pals');
  await expect(page.getByText('Out now · 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Inês asked to meet' })).toHaveCount(1);
  const nearestDistance = page.getByRole('group', { name: /^away/ }).first();
  const initialLabel = await nearestDistance.getAttribute('aria-label');

  await phone.holdPosition(1800);
  await updatePals();

  await expect(nearestDistance).not.toHaveAttribute('aria-label', initialLabel!, POLL_TIMEOUT);
});

test('a closure can be reported and its reporter blocked, without naming them', async ({
  phone,
  page,
  account,
  createAccount,
  querySql,
}) => {
  await querySql('DELETE FROM closures');
  const route = await fetchLangtangRoute(account);
  await reportDemoClosure(await createAccount('Jonas Weber'), route.id, LANGTANG_VERTICES[100]!);
  await phone.launchApp({ account, path: `/routes/${route.id}` });

  await page.getByText(/^Closed at/).click();
  await pressButton(page, 'Report as false or offensive');
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await page.getByRole('switch', { name: 'Also block whoever posted it' }).click();
  await pressButton(page, 'Send report');

  await expect(page.getByText('None reported in the last 14 days.')).toBeVisible();
  const listReports = () =>
    querySql('SELECT reason FROM reports WHERE reporter_id = $1', [account.user.id]);
  await expect.poll(listReports).toEqual([{ reason: 'misleading' }]);
  await phone.restartApp('/pals/blocked');
  await expect(page.getByText('Reporter of a closure')).toBeVisible();
  await expect(page.getByText('Jonas')).toHaveCount(0);
  await querySql('DELETE FROM closures');
});
