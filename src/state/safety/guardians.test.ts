import { HOUR_MS } from '@core/durations';

import { flushPromises, START_TIME_MS } from '../../../test/support/fakeClock';
import {
  createGuardedPhone,
  getAlerts,
  getPresented,
  getScheduled,
  GUARDIAN,
  sendSos,
} from '../../../test/support/guardedPhone';

const EXTENDED = { ...GUARDIAN, returnAtMs: GUARDIAN.returnAtMs + 24 * HOUR_MS };

test('schedules reminders an hour before and at the return time', async () => {
  const { phone, tripId } = await createGuardedPhone();
  expect(getScheduled(phone, 'return-soon')?.triggerAtMs).toBe(GUARDIAN.returnAtMs - HOUR_MS);
  expect(getScheduled(phone, 'return-due')).toMatchObject({
    triggerAtMs: GUARDIAN.returnAtMs,
    link: `/trips/${tripId}/check-in`,
  });
});

test('an extension moves the reminders only once the server has confirmed it', async () => {
  const { phone, tripId } = await createGuardedPhone();
  await phone.setOnline(false);
  await phone.services.guardians.saveGuardian(tripId, EXTENDED);
  await phone.restart();
  expect(getScheduled(phone, 'return-due')).toMatchObject({
    triggerAtMs: GUARDIAN.returnAtMs,
    body: expect.stringContaining('hasn’t reached us'),
  });
  await phone.setOnline(true);
  await phone.clock.advance(2000);
  expect(getScheduled(phone, 'return-due')?.triggerAtMs).toBe(EXTENDED.returnAtMs);
});

test('finishing the trip cancels the reminders', async () => {
  const { phone, tripId } = await createGuardedPhone();
  const cancelNotification = jest.mocked(phone.adapters.notifications.cancelNotification);
  cancelNotification.mockClear();
  await phone.services.trips.finishTrip(tripId);
  await flushPromises();
  expect(cancelNotification.mock.calls.flat()).toEqual(
    expect.arrayContaining(['return-soon', 'return-due', 'are-you-ok']),
  );
});

test('a trip that is finished offline keeps its reminders', async () => {
  const { phone, tripId } = await createGuardedPhone();
  await phone.setOnline(false);
  await phone.services.trips.finishTrip(tripId);
  await phone.restart();
  expect(getScheduled(phone, 'return-due')?.body).toContain('hasn’t reached us');
});

test('the no-contact reminder comes the evening before an early deadline', async () => {
  const { phone } = await createGuardedPhone({ noContactH: 24 });
  // The deadline is 08:00 in Madrid, and the reminder 20:00.
  expect(getScheduled(phone, 'no-contact')?.triggerAtMs).toBe(START_TIME_MS + 12 * HOUR_MS);
});

test('opening the app is contact, and moves the deadline by the phone’s clock', async () => {
  const { phone, tripId, serverClock } = await createGuardedPhone({ noContactH: 24 });
  await phone.endDay();
  serverClock.offsetMs = HOUR_MS;
  phone.clock.setNowMs(START_TIME_MS + 5 * HOUR_MS);
  await phone.setForeground(true);
  const { confirmed } = phone.services.guardians.getTripGuardian(tripId);
  expect(confirmed?.noContactDeadlineMs).toBe(START_TIME_MS + 29 * HOUR_MS);
});

test('an alert that the server raised appears, with a notification', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  safety.raiseOverdueAlert(tripId);
  await phone.clock.advance(30_000);
  expect(getAlerts(phone)).toMatchObject([{ kind: 'overdue', state: 'sent', guardianName: 'Tom' }]);
  expect(getPresented(phone)).toMatchObject([{ title: 'You’re overdue' }]);
});

test('after a decline, the traveller is told and an SOS goes to pals', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  safety.invitationState = 'declined';
  phone.server.inbox.addMessage({ type: 'guardianAnswered', tripId });
  await phone.clock.advance(30_000);
  expect(getPresented(phone)).toMatchObject([{ title: 'Tom declined' }]);
  await sendSos(phone);
  expect(safety.listAlerts()).toMatchObject([{ alertPals: true }]);
});

test('a delayed refresh does not undo a newer save', async () => {
  const { phone, tripId } = await createGuardedPhone();
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  phone.device.connection.delayResponse = ({ path }) =>
    path.endsWith('contact') ? promise : undefined;
  const refresh = phone.services.guardians.refreshGuardian(tripId);
  await flushPromises();
  await phone.services.guardians.saveGuardian(tripId, EXTENDED);
  await flushPromises();
  resolve();
  await refresh;
  expect(phone.services.guardians.getTripGuardian(tripId).confirmed).toMatchObject(EXTENDED);
});

test('a trip that is deleted offline keeps its reminders until the server has the deletion', async () => {
  const { phone, tripId } = await createGuardedPhone();
  await phone.setOnline(false);
  await phone.services.trips.deleteTrip(tripId);
  await phone.restart();
  const { store } = phone.services.guardians;
  expect(store.getState().finishingTripId).toBe(tripId);
  expect(getScheduled(phone, 'return-due')?.body).toContain('hasn’t reached us');
  await phone.setOnline(true);
  await phone.clock.advance(2000);
  expect(store.getState().finishingTripId).toBeNull();
  expect(store.getState().byTripId).toEqual({});
});

test('deleting a finished trip offline gives no warning', async () => {
  const { phone, tripId } = await createGuardedPhone();
  await phone.services.trips.finishTrip(tripId);
  await flushPromises();
  await phone.setOnline(false);
  await phone.services.trips.deleteTrip(tripId);
  expect(phone.services.guardians.store.getState().finishingTripId).toBeNull();
});
