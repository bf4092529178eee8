import { randomUUID } from 'node:crypto';

import { signInThroughOutbox } from '../../dev/demo/apiSession';
import { createLangtangDescent } from '../../dev/simulator/demoTracks';
import { createTrip, endDay, openTab, openTrip, pressButton } from '../harness/actions';
import { createEmailAddress, expect, test } from '../harness/fixtures';
import {
  addGuardian,
  dragSosHandle,
  getGuardianPageUrl,
  slideSos,
  waitForMessage,
} from '../harness/safety';

test('safety', async ({ page, phone, backend, account }) => {
  const capture = (name, text?) => phone.captureScreen(`safety-${name}`, text);
  const waitForText = (text) => expect(page.getByText(text).last()).toBeVisible();
  const traveller = await signInThroughOutbox(backend.apiUrl, createEmailAddress(), 'Maya');
  await phone.launchApp({ account: traveller, permissions: { background: 'denied' } });
  await createTrip(page, 'Langtang Valley');
  await pressButton(page, 'Add a Guardian');
  await pressButton(page, 'Save Guardian');
  await capture('guardian-errors');
  await capture('guardian-return-date', '1 week');
  await pressButton(page, 'Back');
  await phone.setPermissions({ background: 'granted' });
  await phone.restartApp('/record');
  await addGuardian(page);
  await pressButton(page, 'Guardian: Tom');
  await pressButton(page, 'Increase time without contact');
  await capture('guardian', 'Tom is invited');
  await pressButton(page, 'Save Guardian');

  await pressButton(page, 'Start day 1');
  await waitForText('Be visible');
  await capture('consent');
  await pressButton(page, 'Be visible');
  await phone.moveAlongTrack(1200);
  await capture('record');
  await pressButton(page, 'Full-screen map');
  await dragSosHandle(page, 0.6);
  await capture('sliding');
  await page.mouse.up();
  await pressButton(page, 'Leave full screen');

  await phone.holdPosition(15 * 60);
  await phone.holdPosition(78);
  await waitForText('Are you OK?');
  await capture('prompt');
  await phone.setState({ isOnline: false });
  await pressButton(page, 'I’m OK');
  await pressButton(page, /may still be alerted/);
  await capture('unsent-answer');
  await pressButton(page, 'Got it');
  await slideSos(page);
  await waitForText('Waiting for signal');
  await capture('sos-offline');
  await phone.setState({ isOnline: true });
  await waitForText('SOS sent');
  await capture('sos-sent');
  await pressButton(page, 'Hide this screen');
  await openTrip(page, 'Langtang Valley');
  await capture('banner');
  await pressButton(page, 'SOS sent');
  await pressButton(page, 'I’m OK');
  await pressButton(page, 'End SOS');
  await pressButton(page, 'Back');
  await openTab(page, 'Record');

  const { lat, lon } = createLangtangDescent().samples[0];
  const alert = { id: randomUUID(), kind: 'sos', alertPals: true } as const;
  const fix = { lat, lon, altM: 3860, accuracyM: 8, timeMs: await phone.getNowMs() };
  const request = { endpoint: 'POST /alerts', acknowledgement: { field: 'id' } } as const;
  await account.api.send({ ...request, body: { ...alert, fix, state: 'sent' } });
  await phone.holdPosition(60);
  await page.getByRole('button', { name: /^Near you/ }).click({ timeout: 60_000 });
  await capture('nearby');
  await account.api.send({ ...request, body: { ...alert, state: 'resolved' } });
  await phone.holdPosition(60);
  await waitForText('This alert has ended');
  await pressButton(page, 'Done');

  await endDay(page);
  await capture('day-ended');
  await pressButton(page, 'Extend');
  await capture('check-in');
});

test('safety problems', async ({ page, phone, account, server, createBrowserPage }) => {
  const capture = (name, text?) => phone.captureScreen(`safety-${name}`, text);
  await phone.launchApp({ account, path: '/record', state: { hasGpsSignal: false } });
  await slideSos(page);
  await expect(page.getByRole('heading', { name: 'Nobody reached' })).toBeVisible();
  await capture('nobody-reached');
  await pressButton(page, 'I’m OK');
  await pressButton(page, 'End SOS');

  await createTrip(page, 'Langtang Valley');
  const contact = await addGuardian(page);
  await pressButton(page, 'Guardian: Tom');
  await page.getByRole('textbox', { name: 'Name' }).fill('Great-aunt Wilhelmina Featherstonehaugh');
  await page.getByRole('switch', { name: 'Also alert nearby pals' }).click();
  await capture('guardian-end', 'Remove Guardian');
  await pressButton(page, 'Save Guardian');
  await expect(page.getByRole('button', { name: /^Guardian: Great/ })).toBeVisible();
  await phone.advanceClock(43 * 3600);
  const message = await waitForMessage(server, contact, /is overdue/);
  await phone.restartApp('/record');
  await expect(page.getByRole('button', { name: 'Overdue alert sent' })).toBeVisible();
  await capture('long-name');
  await pressButton(page, 'Overdue alert sent');
  await capture('overdue');
  await pressButton(page, 'Extend or finish trip');
  await pressButton(page, 'Extend by 1 day');

  await waitForMessage(server, contact, /new return time/);
  const guardianPage = await createBrowserPage();
  await guardianPage.goto(getGuardianPageUrl(message));
  await guardianPage.getByText(/^Stop messages about/).click();
  await pressButton(guardianPage, 'Stop being a Guardian');
  await expect(guardianPage.getByText('You’ve declined')).toBeVisible();
  await pressButton(page, 'All Guardian settings');
  await expect(page.getByText(/ declined$/).last()).toBeVisible();
  await capture('declined');
});
