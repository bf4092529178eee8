import { HOUR_MS, MINUTE_MS } from '@core/durations';
import { computeDestination } from '@core/geometry/geodesic';
import fc from 'fast-check';

import { flushPromises, START_TIME_MS } from '../../../test/support/fakeClock';
import {
  answerOk,
  createGuardedPhone,
  getAlerts,
  getPresented,
  getScheduled,
  pressPrompt,
  holdPosition,
} from '../../../test/support/guardedPhone';
import { createRecordingPhone } from '../../../test/support/testPhone';
import { FALLBACK_DELAY_MS } from './promptNotifier';

async function createPromptedPhone() {
  const fixture = await createGuardedPhone();
  await holdPosition(fixture.phone, 15);
  expect(getAlerts(fixture.phone)).toMatchObject([{ state: 'pending' }]);
  return fixture;
}

test('prompts at the threshold and alerts with the position five minutes later', async () => {
  const { phone, safety } = await createGuardedPhone();
  await holdPosition(phone, 14.5);
  expect(getAlerts(phone)).toEqual([]);
  await holdPosition(phone, 0.5);
  expect(getPresented(phone)).toMatchObject([{ priority: 'urgent', hasCheckInActions: true }]);
  await holdPosition(phone, 4.5);
  expect(safety.listRaisedAlerts()).toEqual([]);
  await holdPosition(phone, 0.5);
  expect(safety.listRaisedAlerts()).toMatchObject([{ kind: 'inactivity', fix: phone.position }]);
});

test('the prompt sounds again with three minutes and one minute left', async () => {
  const { phone } = await createPromptedPhone();
  phone.clock.areTimersSuspended = true;
  await holdPosition(phone, 4.5);
  const remainingTimes = getPresented(phone).map(({ body }) => /\d minutes?/.exec(body)?.[0]);
  expect(remainingTimes).toEqual(['5 minutes', '3 minutes', '1 minute']);
});

test('never prompts without a Guardian', async () => {
  const { phone } = await createRecordingPhone();
  await holdPosition(phone, 200);
  expect(getAlerts(phone)).toEqual([]);
});

test('fixes that scatter at 30 m accuracy delay neither the prompt nor the alert', async () => {
  const { phone, safety } = await createGuardedPhone();
  const draw = fc.noBias(
    fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: 999 })),
  );
  const draws = fc.sample(draw, { seed: 1, numRuns: 240 });
  for (const [index, [bearingDeg, permille]] of draws.entries()) {
    await phone.clock.advance(5000);
    // A Rayleigh distribution with 68% of the fixes within 30 m.
    const distanceM = 20 * Math.sqrt(-2 * Math.log(permille / 1000));
    const position = computeDestination(phone.position, bearingDeg, distanceM);
    await phone.deliverFixes([phone.createFix({ ...position, accuracyM: 30 })]);
    expect(getAlerts(phone)).toHaveLength(index >= 179 ? 1 : 0);
  }
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('an hour on a train leads to no prompt', async () => {
  const { phone } = await createGuardedPhone();
  for (let count = 0; count < 360; count += 1) {
    await phone.clock.advance(10_000);
    phone.move(333);
    await phone.deliverFixes([phone.createFix()]);
  }
  expect(getPresented(phone)).toEqual([]);
});

test('a day of walking with no network raises no alert', async () => {
  const { phone, safety } = await createGuardedPhone();
  await phone.setOnline(false);
  phone.clock.areTimersSuspended = true;
  for (let count = 0; count < 24; count += 1) await phone.deliverFixes(phone.createWalk(120));
  await phone.setOnline(true);
  expect(getPresented(phone)).toEqual([]);
  expect(safety.listAlerts()).toEqual([]);
});

test('walking leads to no prompt when the fixes are an hour behind the clock', async () => {
  const { phone } = await createGuardedPhone();
  for (let count = 0; count < 10; count += 1) {
    const fixes = phone.createWalk(30).map((fix) => ({ ...fix, timeMs: fix.timeMs - HOUR_MS }));
    await phone.deliverFixes(fixes);
  }
  expect(getPresented(phone)).toEqual([]);
});

test('prompts and escalates from the location task while timers are suspended', async () => {
  const { phone, safety } = await createGuardedPhone();
  phone.clock.areTimersSuspended = true;
  await holdPosition(phone, 20);
  expect(getAlerts(phone)).toMatchObject([{ state: 'sent' }]);
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('a position request that hangs while timers are suspended does not stop the alert', async () => {
  const { phone, safety } = await createGuardedPhone();
  phone.clock.areTimersSuspended = true;
  phone.adapters.location.getLastKnownFix = () => new Promise(() => undefined);
  await holdPosition(phone, 20);
  expect(safety.listRaisedAlerts()).toMatchObject([{ fix: phone.position }]);
});

test('missing fixes lead to the prompt', async () => {
  const { phone } = await createGuardedPhone();
  await phone.clock.advance(15 * MINUTE_MS);
  expect(getAlerts(phone)).toMatchObject([{ state: 'pending' }]);
});

test('schedules a fallback notification, and starts the countdown when code next runs', async () => {
  const { phone } = await createGuardedPhone();
  const triggerAtMs = START_TIME_MS + 15 * MINUTE_MS + FALLBACK_DELAY_MS;
  expect(getScheduled(phone, 'are-you-ok')).toMatchObject({ triggerAtMs, hasCheckInActions: true });
  phone.clock.setNowMs(START_TIME_MS + HOUR_MS);
  await phone.restart();
  const deadlineMs = START_TIME_MS + HOUR_MS + 5 * MINUTE_MS;
  expect(getAlerts(phone)).toMatchObject([{ state: 'pending', deadlineMs }]);
});

test('restarts postpone neither the prompt nor the alert', async () => {
  const { phone } = await createGuardedPhone();
  await phone.setOnline(false);
  for (let count = 0; count < 10; count += 1) {
    await phone.restart();
    await holdPosition(phone, 2);
  }
  expect(getAlerts(phone)).toMatchObject([{ state: 'sent' }]);
});

test('the alert still goes when the phone vanishes after the prompt', async () => {
  const { phone, safety } = await createPromptedPhone();
  phone.process.state.isKilled = true;
  await phone.clock.advance(5 * MINUTE_MS);
  expect(safety.listRaisedAlerts()).toMatchObject([{ fix: phone.position }]);
});

test('a phone clock that is an hour wrong does not move the server’s deadline', async () => {
  const { phone, safety, serverClock } = await createGuardedPhone();
  serverClock.offsetMs = HOUR_MS;
  await holdPosition(phone, 19.5);
  expect(safety.listAlerts()).toMatchObject([{ state: 'pending' }]);
});

test.each([
  ['"I’m OK"', (phone) => answerOk(phone)],
  ['confirmed movement', (phone) => phone.walk(8)],
  ['ending the day', (phone) => phone.endDay()],
  [
    '"I’m OK" on the notification that launches the app',
    (phone) => (phone.relaunch(), pressPrompt(phone, 'confirmOk')),
  ],
])('%s cancels the prompt', async (_, answerPrompt) => {
  const { phone, safety } = await createPromptedPhone();
  await answerPrompt(phone);
  await holdPosition(phone, 10);
  expect(safety.listAlerts()).toMatchObject([{ state: 'cancelled' }]);
  expect(getAlerts(phone)).toEqual([]);
});

test('"I’m OK" that overtakes the pending request raises no alert', async () => {
  const { phone, safety } = await createGuardedPhone();
  const delayedRequests = [];
  phone.device.connection.fault = (request) =>
    request.body?.state === 'pending' && delayedRequests.push(request) ? 'timeout' : null;
  await holdPosition(phone, 15);
  await answerOk(phone);
  expect(phone.server.handleRequest(delayedRequests[0]).status).toBe(200);
  await holdPosition(phone, 10);
  expect(safety.listRaisedAlerts()).toEqual([]);
});

test('a prompt that is cancelled offline raises nothing', async () => {
  const { phone, safety } = await createGuardedPhone();
  await phone.setOnline(false);
  await holdPosition(phone, 15);
  await answerOk(phone);
  await holdPosition(phone, 10);
  await phone.setOnline(true);
  expect(safety.listRaisedAlerts()).toEqual([]);
});

test('an unsent cancellation stops the location task once the deadline has passed', async () => {
  const { phone } = await createPromptedPhone();
  await phone.setOnline(false);
  await phone.endDay();
  expect(phone.device.trackingMode).toBe('continuous');
  await holdPosition(phone, 6);
  expect(phone.device.trackingMode).toBe('off');
});

test('a cancellation that arrives late tells the traveller that the Guardian was alerted', async () => {
  const { phone } = await createPromptedPhone();
  await phone.setOnline(false);
  await answerOk(phone);
  await holdPosition(phone, 6);
  await phone.setOnline(true);
  expect(getPresented(phone).at(-1)?.body).toContain('already alerted Tom');
});

test('a break replaces the threshold once', async () => {
  const { phone } = await createPromptedPhone();
  await answerOk(phone, 60);
  await holdPosition(phone, 59.5);
  expect(getAlerts(phone)).toEqual([]);
  await holdPosition(phone, 0.5);
  await answerOk(phone);
  await holdPosition(phone, 15);
  expect(getAlerts(phone)).toMatchObject([{ state: 'pending' }]);
});

test('"Send help" on the notification raises an SOS under the prompt’s id', async () => {
  const { phone, safety } = await createPromptedPhone();
  const [{ id }] = getAlerts(phone);
  await pressPrompt(phone, 'sendHelp');
  expect(safety.listAlerts()).toMatchObject([{ id, kind: 'sos', state: 'sent' }]);
});

test('movement does not end an alert that was raised', async () => {
  const { phone, safety } = await createPromptedPhone();
  await holdPosition(phone, 5);
  await phone.walk(20);
  expect(safety.listAlerts()).toMatchObject([{ state: 'sent' }]);
});

test('a paused day is not checked', async () => {
  const { phone } = await createGuardedPhone();
  await phone.services.recording.pauseDay();
  await flushPromises();
  await holdPosition(phone, 30);
  expect(getAlerts(phone)).toEqual([]);
});
