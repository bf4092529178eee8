import { HOUR_MS } from '@core/durations';

import { flushPromises } from '../../../test/support/fakeClock';
import { createError } from '../../../test/support/fakeTripRoutes';
import {
  answerOk,
  createGuardedPhone,
  createSafetyPhone,
  getAlerts,
  GUARDIAN,
  pressPrompt,
  sendSos,
  holdPosition,
} from '../../../test/support/guardedPhone';
import type { TestPhone } from '../../../test/support/testPhone';

/** Fails every request, and returns the times of the attempts to upload an alert. */
function recordAttempts(phone: TestPhone, fault = 'timeout') {
  const timesMs: number[] = [];
  phone.device.connection.fault = ({ method, path }) => {
    if (method === 'POST' && path === '/alerts') timesMs.push(phone.clock.getNowMs());
    return fault as never;
  };
  return timesMs;
}

test('with no trip and no fix, an SOS goes to pals at once', async () => {
  const { phone, safety } = await createSafetyPhone();
  await sendSos(phone);
  expect(safety.listRaisedAlerts()).toMatchObject([
    { kind: 'sos', tripId: null, fix: null, alertPals: true, batteryPercent: 80 },
  ]);
});

test('an offline SOS is retried every 30 s', async () => {
  const { phone } = await createSafetyPhone();
  const timesMs = recordAttempts(phone);
  await sendSos(phone);
  await phone.clock.advance(120_000);
  expect(timesMs.map((timeMs) => (timeMs - timesMs[0]) / 1000)).toEqual([0, 30, 60, 90, 120]);
});

test('fixes drive the retries while timers are suspended', async () => {
  const { phone } = await createSafetyPhone();
  const timesMs = recordAttempts(phone);
  phone.clock.areTimersSuspended = true;
  await sendSos(phone);
  await holdPosition(phone, 2);
  expect(timesMs).toHaveLength(5);
});

test('an offline SOS survives a restart and keeps the location task running', async () => {
  const { phone, safety } = await createSafetyPhone();
  await phone.setOnline(false);
  await sendSos(phone);
  phone.device.trackingMode = 'off';
  await phone.restart();
  expect(phone.device.trackingMode).toBe('continuous');
  phone.device.connection.fault = null;
  await phone.clock.advance(30_000);
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('an SOS is stored before its first request', async () => {
  const { phone } = await createSafetyPhone();
  let storedText = '';
  phone.device.connection.fault = () => (
    (storedText ||= [...phone.device.disk.values.values()].join()),
    null
  );
  await sendSos(phone);
  expect(storedText).toContain(getAlerts(phone)[0].id);
});

test('an SOS retried ten times is one alert', async () => {
  const { phone, safety } = await createGuardedPhone();
  const timesMs = recordAttempts(phone, 'lostResponse');
  await sendSos(phone);
  await sendSos(phone);
  await phone.clock.advance(300_000);
  expect(timesMs.length).toBeGreaterThan(10);
  expect(safety.listAlerts()).toHaveLength(1);
});

test('a captive portal does not count as the server’s confirmation', async () => {
  const { phone } = await createGuardedPhone();
  phone.device.connection.fault = 'captivePortal';
  await sendSos(phone);
  expect(getAlerts(phone)).toMatchObject([{ confirmation: null }]);
});

test('behind five days of backlog, an SOS goes first with the last known fix and its time', async () => {
  const { phone, safety } = await createSafetyPhone();
  await phone.setOnline(false);
  await phone.createTrip();
  for (let count = 0; count < 5; count += 1) await phone.recordDay(300);
  const lastFix = phone.createFix();
  phone.clock.setNowMs(lastFix.timeMs + HOUR_MS);
  await phone.restart();
  await sendSos(phone);
  phone.device.connection.fault = ({ path }) => (path === '/alerts' ? null : 'timeout');
  await phone.clock.advance(30_000);
  expect(phone.server.trips.size).toBe(0);
  expect(safety.listRaisedAlerts()).toMatchObject([{ fix: lastFix }]);
});

test('a Guardian saved offline with pals off travels with the SOS', async () => {
  const { phone, safety } = await createSafetyPhone();
  phone.device.connection.fault = ({ path }) => (path === '/alerts' ? null : 'timeout');
  await phone.services.guardians.saveGuardian(await phone.createTrip(), GUARDIAN);
  await sendSos(phone);
  expect(safety.listRaisedAlerts()).toMatchObject([
    { alertPals: false, guardian: { contact: GUARDIAN.contact } },
  ]);
});

test('an SOS is sent with an expired session', async () => {
  const { phone, safety } = await createGuardedPhone();
  phone.server.routes['GET /me'] = () => {
    throw createError(401, 'unauthorized');
  };
  await phone.setForeground(true);
  expect(phone.getSession().status).toBe('expired');
  await sendSos(phone);
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('an SOS is sent when the disk is full', async () => {
  const { phone, safety } = await createGuardedPhone();
  phone.device.disk.isFull = true;
  await sendSos(phone);
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('an SOS does not wait for a request or a position that never returns', async () => {
  const { phone, safety } = await createGuardedPhone();
  phone.device.connection.delayResponse = () => new Promise(() => undefined);
  await holdPosition(phone, 15);
  jest
    .mocked(phone.adapters.location.getLastKnownFix)
    .mockReturnValue(new Promise(() => undefined));
  await sendSos(phone);
  await phone.clock.advance(1000);
  expect(safety.listRaisedAlerts()).toMatchObject([{ kind: 'sos' }]);
});

test('an open SOS reports newer positions', async () => {
  const { phone, safety } = await createSafetyPhone();
  await sendSos(phone);
  await holdPosition(phone, 1);
  expect(safety.listAlerts()).toMatchObject([{ fix: phone.position }]);
});

test('an SOS that is raised and resolved offline arrives once, as resolved', async () => {
  const { phone } = await createGuardedPhone();
  await phone.setOnline(false);
  await sendSos(phone);
  await answerOk(phone);
  await phone.setOnline(true);
  const uploads = phone.server.requests.filter(({ body }) => body?.kind === 'sos');
  expect(uploads).toMatchObject([{ body: { state: 'resolved' } }]);
});

test('"I’m OK" resolves an SOS and stops the location task', async () => {
  const { phone, safety } = await createSafetyPhone();
  await sendSos(phone);
  await answerOk(phone);
  expect(safety.listAlerts()).toMatchObject([{ state: 'resolved' }]);
  expect(phone.device.trackingMode).toBe('off');
});

test('"I’m OK" on a leftover notification does not end an SOS', async () => {
  const { phone, safety } = await createGuardedPhone();
  await sendSos(phone);
  await pressPrompt(phone, 'confirmOk');
  expect(safety.listAlerts()).toMatchObject([{ state: 'sent' }]);
});

test('a delayed response does not reopen a resolved SOS', async () => {
  const { phone } = await createGuardedPhone();
  let deliverResponse = () => {};
  phone.device.connection.delayResponse = ({ body }) =>
    body?.state === 'sent' ? new Promise((resolve) => (deliverResponse = resolve)) : undefined;
  await sendSos(phone);
  await answerOk(phone);
  deliverResponse();
  await flushPromises();
  expect(getAlerts(phone)).toEqual([]);
});

test('deleting the trip keeps its unsent SOS', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  await phone.setOnline(false);
  await sendSos(phone);
  await phone.services.trips.deleteTrip(tripId);
  await phone.setOnline(true);
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('an unsent SOS is kept through sign-out, and never sent as another account', async () => {
  const { phone, safety } = await createSafetyPhone();
  await phone.setOnline(false);
  await sendSos(phone);
  await phone.services.session.signOut();
  await phone.setOnline(true);
  await phone.signIn('other@example.com');
  expect(safety.listAlerts()).toEqual([]);
  await phone.services.session.signOut();
  await phone.signIn();
  await flushPromises();
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('an SOS goes under a new id if another phone has ended the alert that it replaced', async () => {
  const { phone, safety } = await createGuardedPhone();
  await holdPosition(phone, 20);
  await phone.setOnline(false);
  safety.listAlerts()[0].state = 'resolved';
  await sendSos(phone);
  await phone.setOnline(true);
  expect(safety.listAlerts()).toMatchObject([
    { kind: 'inactivity', state: 'resolved' },
    { kind: 'sos', state: 'sent' },
  ]);
  expect(phone.services.alerts.store.getState().shownAlertId).toBe(getAlerts(phone)[0].id);
});

/** Makes reads of the stored alerts fail until the returned spy is restored. */
function failAlertReads({ device }: TestPhone) {
  const { values } = device.disk;
  return jest.spyOn(values, 'get').mockImplementation((key) => {
    if (key.endsWith('safety')) throw new Error(`Reading ${key} failed`);
    return Map.prototype.get.call(values, key);
  });
}

test('an SOS is sent when the stored alerts are unreadable', async () => {
  const { phone, safety } = await createGuardedPhone();
  failAlertReads(phone);
  await phone.restart();
  await sendSos(phone);
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});

test('an unsent SOS that is unreadable at launch is sent once it can be read', async () => {
  const { phone, safety } = await createGuardedPhone();
  await phone.setOnline(false);
  await sendSos(phone);
  const spy = failAlertReads(phone);
  await phone.restart();
  await phone.setOnline(true);
  spy.mockRestore();
  await phone.clock.advance(60_000);
  expect(safety.listRaisedAlerts()).toHaveLength(1);
});
