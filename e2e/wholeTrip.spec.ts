import { DAY_MS } from '@core/durations';
import { formatIsoDate } from '@core/format/dateTime';

import { acceptRequests, startVisibleTrip, uploadPosition } from '../dev/demo/palActions';
import { createLangtangDescent } from '../dev/simulator/demoTracks';
import {
  endDay,
  getDayRow,
  openTab,
  openTrip,
  pressButton,
  signInByEmail,
  startDay,
} from './harness/actions';
import { createEmailAddress, expect, test } from './harness/fixtures';
import { hideEarlierAccounts } from './harness/pals';
import type { Phone } from './harness/phone';
import { createPhotoFile } from './harness/photos';
import { followOnNewTrip, LANGTANG_ROUTE_NAME, openRoute } from './harness/routeActions';
import { addGuardian, waitForMessage } from './harness/safety';

const TRIP_DURATION_MS = 5 * DAY_MS;
const WALK_DURATION_S = 1200;
const NIGHT_DURATION_S = 10 * 3600;
/** Longer than one poll of the pals list or the meeting. */
const POLL_TIMEOUT = { timeout: 40_000 };

async function copyLink(phone: Phone) {
  await pressButton(phone.page, 'Copy link');
  return (await phone.getSystemOutput()).copiedText!;
}

test('a traveller goes from sign-up to account deletion through one whole trip', async ({
  page,
  phone,
  server,
  createAccount,
  createBrowserPage,
  querySql,
}) => {
  test.slow();
  await hideEarlierAccounts(querySql);
  const email = createEmailAddress();
  const viewer = await createBrowserPage();

  await test.step('sign up and follow a route', async () => {
    await phone.launchApp();
    await signInByEmail(page, server, email);
    await page.getByRole('textbox', { name: 'Your name' }).fill('Maya');
    await pressButton(page, 'Continue');
    await openRoute(page, LANGTANG_ROUTE_NAME);
    await followOnNewTrip(page);
  });

  const guardianAddress = await test.step('name a Guardian', async () => {
    const address = await addGuardian(page);
    await waitForMessage(server, address, /Guardian/);
    await pressButton(page, 'Guardian: Tom');
    await pressButton(page, /^Return date/);
    const returnAtMs = (await phone.getNowMs()) + TRIP_DURATION_MS;
    await page.getByLabel('Date picker').fill(formatIsoDate(returnAtMs, 'Asia/Kathmandu'));
    await pressButton(page, 'Save Guardian');
    await expect(page.getByRole('button', { name: 'Guardian: Tom' })).toBeVisible();
    return address;
  });

  const liveUrl = await test.step('share the live map', async () => {
    await pressButton(page, 'Share live');
    const url = await copyLink(phone);
    await pressButton(page, 'Close');
    return url;
  });

  await test.step('record day 1 with a photo', async () => {
    await pressButton(page, 'Start day 1');
    await pressButton(page, 'Be visible');
    await phone.moveAlongTrack(WALK_DURATION_S);
    await phone.chooseFiles(() => pressButton(page, 'Camera'), createPhotoFile('first'));
    await expect(page.getByText('Photo added to your map')).toBeVisible();
    await phone.moveAlongTrack(WALK_DURATION_S);
    await viewer.goto(liveUrl);
    await expect(viewer.getByRole('img', { name: /’s position/ })).toBeVisible();
    await viewer.goto('about:blank');
    await endDay(page);
  });

  await test.step('record day 2 without signal', async () => {
    await phone.setState({ isOnline: false });
    await phone.advanceClock(NIGHT_DURATION_S);
    await startDay(page);
    await phone.moveAlongTrack(WALK_DURATION_S);
    await endDay(page);
    await phone.restartApp('/record');
    await phone.setState({ isOnline: true });
  });

  await test.step('answer the prompt on day 3', async () => {
    await phone.advanceClock(NIGHT_DURATION_S);
    await startDay(page);
    await phone.moveAlongTrack(WALK_DURATION_S);
    await phone.holdPosition(16 * 60, 240);
    await expect(page.getByRole('heading', { name: 'Are you OK?' })).toBeVisible();
    await pressButton(page, 'I’m OK');
    await phone.moveAlongTrack(120);
  });

  await test.step('meet a pal', async () => {
    const pal = await createAccount('Jonas');
    const dayId = await startVisibleTrip(pal, {
      dayNumber: 1,
      isAnonymous: false,
      isOnRoute: true,
    });
    await uploadPosition(pal, dayId, createLangtangDescent().samples[0]);
    await openTab(page, 'Pals');
    await pressButton(page, 'Ask to meet Jonas');
    await page.getByRole('textbox', { name: 'Message' }).fill('Tea at one?');
    await pressButton(page, 'Send request');
    await expect(page.getByRole('button', { name: 'Asked' })).toBeVisible();
    await acceptRequests(pal);
    await phone.moveAlongTrack(90);
    const findAcceptance = async () =>
      (await phone.getNotifications()).shown.find(({ title }) => title.includes('accepted'));
    await expect.poll(findAcceptance, POLL_TIMEOUT).toBeDefined();
    await phone.pressNotification((await findAcceptance())!.id);
    await expect(page.getByRole('img', { name: 'Jonas’s position' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('finish the trip', async () => {
    await openTrip(page, LANGTANG_ROUTE_NAME);
    await expect(getDayRow(page, 3)).toBeVisible();
    await pressButton(page, 'Trip options');
    await page.getByText('Finish trip', { exact: true }).click();
    await pressButton(page, 'Finish trip');
    await expect(page.getByText('Trip finished')).toBeVisible();
  });

  const publicUrl = await test.step('open the public page', async () => {
    await pressButton(page, 'Public page');
    const url = await copyLink(phone);
    await expect(async () => {
      await viewer.goto(url);
      await expect(viewer.getByRole('button', { name: 'Day 3' })).toBeVisible({ timeout: 5000 });
    }).toPass(POLL_TIMEOUT);
    await expect(viewer.getByRole('button', { name: 'Day 2' })).toBeVisible();
    await expect(viewer.getByRole('link', { name: 'Photo from day 1' })).toBeVisible();
    const subjects = (await server.listMessages(guardianAddress)).map(({ subject }) => subject);
    expect(subjects.join()).not.toMatch(/isn’t answering|overdue/);
    return url;
  });

  await test.step('delete the account', async () => {
    await pressButton(page, /^(Back|Close)$/);
    await pressButton(page, 'Back');
    await pressButton(page, 'Settings');
    await page.getByRole('button', { name: 'Delete account' }).click();
    await pressButton(page, 'Delete my account');
    await pressButton(page, 'Delete everything');
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await viewer.goto(liveUrl);
    await expect(viewer.getByRole('heading', { name: 'This share has ended' })).toBeVisible();
    await viewer.goto(publicUrl);
    await expect(viewer.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible();
  });
});
