import type { Page } from '@playwright/test';

import { signInThroughOutbox } from '../dev/demo/apiSession';
import { loadDemoGuardian } from '../dev/demo/demoGuardian';
import { loadDemoData } from '../dev/demo/loadDemoData';
import { createTrip, pressButton, startDay } from './harness/actions';
import { showSmallPhoneWithLargeText } from './harness/displayMatrix';
import { createEmailAddress, expect, test } from './harness/fixtures';
import {
  dragSosHandle,
  getGuardianPageUrl,
  slideSos,
  startGuardedDay,
  waitForMessage,
} from './harness/safety';
import { createSteadyAscent } from './harness/tracks';

const MINUTE_S = 60;
const TRACK = createSteadyAscent(2000, 60);
const [START] = TRACK.samples;
const START_COORDINATES = `${START.lat.toFixed(5)}° N, ${START.lon.toFixed(5)}° E`;
const ALERTS_SQL = 'SELECT kind::text, state::text FROM alerts WHERE owner_id = $1';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test.describe('with a Guardian', () => {
  let contact: string;

  test.beforeEach(async ({ page, phone, account, server }) => {
    await phone.launchApp({ account });
    await phone.loadTrack(TRACK);
    contact = await startGuardedDay(page);
    await waitForMessage(server, contact, /Guardian/);
  });

  test('acceptance 5: 15 still minutes bring the prompt, and 5 more the alert', async ({
    page,
    phone,
    server,
  }) => {
    await phone.holdPosition(13 * MINUTE_S);
    await expect(getHeading(page, 'Are you OK?')).toBeHidden();
    await phone.holdPosition(2 * MINUTE_S);
    await expect(getHeading(page, 'Are you OK?')).toBeVisible();
    expect((await phone.getNotifications()).shown).toContainEqual(
      expect.objectContaining({ title: 'Are you OK?', priority: 'urgent' }),
    );
    await phone.holdPosition(3 * MINUTE_S);
    expect(await server.listMessages(contact)).toHaveLength(1);
    await phone.holdPosition(2 * MINUTE_S);

    const message = await waitForMessage(server, contact, /Test Traveller isn’t answering/);
    expect(message.text).toContain(START_COORDINATES);
    await expect(getHeading(page, 'Alert sent')).toBeVisible();
  });

  test('acceptance 6: "I’m OK" at the prompt sends no alert', async ({
    page,
    phone,
    account,
    server,
    querySql,
  }) => {
    await phone.holdPosition(15 * MINUTE_S);
    await pressButton(page, 'I’m OK');
    const expected = [{ kind: 'inactivity', state: 'cancelled' }];
    await expect.poll(() => querySql(ALERTS_SQL, [account.user.id])).toEqual(expected);
    await phone.holdPosition(10 * MINUTE_S);

    await expect(page.getByRole('button', { name: 'End day' })).toBeVisible();
    expect(await querySql(ALERTS_SQL, [account.user.id])).toEqual(expected);
    expect(await server.listMessages(contact)).toHaveLength(1);
  });

  test('acceptance 7: sliding fully sends an SOS at once', async ({
    page,
    account,
    server,
    querySql,
  }) => {
    await slideSos(page, 0.5);
    await expect(page.getByText('Keep sliding')).toBeHidden();
    expect(await querySql(ALERTS_SQL, [account.user.id])).toEqual([]);
    await slideSos(page);

    const message = await waitForMessage(server, contact, /Test Traveller has sent an SOS/);
    expect(message.text).toContain(START_COORDINATES);
    expect(await querySql(ALERTS_SQL, [account.user.id])).toEqual([{ kind: 'sos', state: 'sent' }]);
    await expect(getHeading(page, 'SOS sent')).toBeVisible();
  });

  test('the prompt needs no scrolling on a small phone with large text', async ({
    page,
    phone,
  }) => {
    await showSmallPhoneWithLargeText(page);
    await phone.holdPosition(15 * MINUTE_S);

    for (const text of ['Are you OK?', /^If you don’t answer/, 'Done for today']) {
      await expect(page.getByText(text).last()).toBeInViewport({ ratio: 0.99 });
    }
  });

  test('at the far end, the slider says that letting go sends', async ({ page }) => {
    await dragSosHandle(page, 1);

    await expect(page.getByText('Let go to send')).toBeVisible();
  });

  test('an offline SOS survives a restart, is seen by the Guardian and is resolved', async ({
    page,
    phone,
    server,
    createBrowserPage,
  }) => {
    await phone.setState({ isOnline: false });
    await slideSos(page);
    await expect(getHeading(page, 'Waiting for signal')).toBeVisible();
    await phone.restartApp();
    await expect(getHeading(page, 'Waiting for signal')).toBeVisible();
    await phone.setState({ isOnline: true });

    const guardianPage = await createBrowserPage();
    await guardianPage.goto(getGuardianPageUrl(await waitForMessage(server, contact, /SOS/)));
    await pressButton(guardianPage, 'I’ve seen this');
    await expect(guardianPage.getByRole('button', { name: 'I’ve seen this' })).toBeHidden();
    await phone.holdPosition(MINUTE_S);
    await expect(page.getByText(/^Seen \d\d:\d\d$/)).toBeVisible();

    await pressButton(page, 'I’m OK');
    await pressButton(page, 'End SOS');
    await waitForMessage(server, contact, /Test Traveller is OK/);
  });

  test('the alert still goes when the phone vanishes after the prompt', async ({
    page,
    phone,
    account,
    server,
    querySql,
  }) => {
    await phone.holdPosition(15 * MINUTE_S);
    await expect
      .poll(() => querySql(ALERTS_SQL, [account.user.id]))
      .toEqual([{ kind: 'inactivity', state: 'pending' }]);
    await page.close();
    await server.advanceClockTo((await server.getNowMs()) + 5 * MINUTE_S * 1000);

    const message = await waitForMessage(server, contact, /isn’t answering/);
    expect(message.text).toContain(START_COORDINATES);
  });

  test('an overdue alert appears in the app, and a late Extend resolves it', async ({
    page,
    phone,
    server,
  }) => {
    await pressButton(page, 'Pause');
    await phone.advanceClock(43 * 60 * MINUTE_S);
    await waitForMessage(server, contact, /is overdue/);
    await phone.restartApp();
    await pressButton(page, 'Overdue alert sent');
    await pressButton(page, 'Extend or finish trip');
    await pressButton(page, 'Extend by 1 day');

    await waitForMessage(server, contact, /has a new return time/);
    await expect(page.getByRole('button', { name: 'Overdue alert sent' })).toBeHidden();
  });
});

test('the demo trip’s Guardian appears on a new phone', async ({ page, phone, account }) => {
  await loadDemoData(account);
  await loadDemoGuardian(account);
  await loadDemoGuardian(account);
  await phone.launchApp({ account, path: '/record' });
  await pressButton(page, 'Guardian: Tom');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('guardian@daymark.test');
});

test('a pal who chose to be visible receives a nearby SOS with its position', async ({
  page,
  phone,
  account,
  backend,
  createPhone,
}) => {
  const pal = await createPhone();
  await pal.launchApp({
    account: await signInThroughOutbox(backend.apiUrl, createEmailAddress(), 'Pal'),
  });
  await pal.loadTrack(TRACK);
  await createTrip(pal.page, 'Valley walk');
  await pressButton(pal.page, 'Start day 1');
  await pressButton(pal.page, 'Be visible');
  await pal.moveAlongTrack();

  await phone.launchApp({ account });
  await phone.loadTrack(TRACK);
  await createTrip(page, 'Langtang Valley');
  await startDay(page);
  await slideSos(page);
  await expect(page.getByText('1 within 10 km')).toBeVisible();
  await expect(getHeading(page, 'SOS sent')).toBeVisible();

  await pal.holdPosition(2 * MINUTE_S);
  const findNotification = async () =>
    (await pal.getNotifications()).shown.find(({ title }) => title.includes('has sent an SOS'));
  await expect.poll(findNotification).toBeDefined();
  await pal.pressNotification((await findNotification())!.id);
  await expect(getHeading(pal.page, 'Test Traveller has sent an SOS')).toBeVisible();
  await expect(pal.page.getByText(`${START.lat.toFixed(5)}° N`)).toBeVisible();
  await expect(pal.page.getByText(/^2\.0 km to the/)).toBeVisible();
});
