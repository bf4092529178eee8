import { HOUR_MS, MINUTE_MS } from '@core/durations';

import { createGuardedPhone, getAlerts, holdPosition } from '../../../test/support/guardedPhone';
import type { TestPhone } from '../../../test/support/testPhone';

/** A phone that is two minutes into the countdown. */
async function createPromptedPhone({ isOnline, isInForeground }) {
  const fixture = await createGuardedPhone();
  await fixture.phone.setOnline(isOnline);
  await fixture.phone.setForeground(isInForeground);
  await holdPosition(fixture.phone, 17);
  return fixture;
}

function shiftWallClock({ clock }: TestPhone, shiftMs: number) {
  clock.setNowMs(clock.getNowMs() + shiftMs);
}

test.each([
  { shiftH: 1, isOnline: true, isInForeground: true },
  { shiftH: 1, isOnline: true, isInForeground: false },
  { shiftH: 1, isOnline: false, isInForeground: true },
  { shiftH: -1, isOnline: true, isInForeground: true },
  { shiftH: -1, isOnline: false, isInForeground: false },
])('the countdown still lasts five minutes after a clock change: %j', async (conditions) => {
  const { phone, safety, serverClock } = await createPromptedPhone(conditions);
  shiftWallClock(phone, conditions.shiftH * HOUR_MS);
  serverClock.offsetMs = -conditions.shiftH * HOUR_MS;
  await holdPosition(phone, 2.5);
  expect(getAlerts(phone)).toMatchObject([{ state: 'pending' }]);
  expect(safety.listRaisedAlerts()).toEqual([]);
  await holdPosition(phone, 0.5);
  expect(getAlerts(phone)).toMatchObject([{ state: 'sent' }]);
});

test('sleep does not postpone an alert that the server does not know of', async () => {
  const { phone } = await createPromptedPhone({ isOnline: false, isInForeground: false });
  shiftWallClock(phone, 3 * MINUTE_MS);
  await phone.setForeground(true);
  expect(getAlerts(phone)).toMatchObject([{ state: 'sent' }]);
});

test('after sleeping through the deadline, the phone learns of the alert from the server', async () => {
  const { phone } = await createPromptedPhone({ isOnline: true, isInForeground: false });
  shiftWallClock(phone, 3 * MINUTE_MS);
  await phone.deliverFixes([phone.createFix()]);
  expect(getAlerts(phone)).toMatchObject([{ state: 'sent' }]);
});

test('after a short sleep, the countdown shows the time left until the server raises the alert', async () => {
  const { phone } = await createPromptedPhone({ isOnline: true, isInForeground: false });
  shiftWallClock(phone, 2 * MINUTE_MS);
  await phone.setForeground(true);
  expect(getAlerts(phone)[0].deadlineMs - phone.clock.getNowMs()).toBe(MINUTE_MS);
});

test('after sleeping offline through the server’s deadline, movement does not end the alert', async () => {
  const { phone, safety } = await createPromptedPhone({ isOnline: true, isInForeground: false });
  await phone.setOnline(false);
  shiftWallClock(phone, 10 * MINUTE_MS);
  await phone.walk(8);
  await phone.setOnline(true);
  expect(safety.listAlerts()).toMatchObject([{ state: 'sent' }]);
});

test('setting the clock back does not postpone the prompt', async () => {
  const { phone } = await createGuardedPhone();
  await holdPosition(phone, 10);
  shiftWallClock(phone, -HOUR_MS);
  await holdPosition(phone, 5);
  expect(getAlerts(phone)).toMatchObject([{ state: 'pending' }]);
});

test('a clock set back while the app is not running postpones the alert by five minutes at most', async () => {
  const { phone } = await createPromptedPhone({ isOnline: false, isInForeground: true });
  shiftWallClock(phone, -HOUR_MS);
  await phone.restart();
  await holdPosition(phone, 5);
  expect(getAlerts(phone)).toMatchObject([{ state: 'sent' }]);
});
