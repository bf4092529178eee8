import { DAY_MS } from '@core/durations';

import { flushPromises } from '../../../test/support/fakeClock';
import { purchasePro } from '../../../test/support/proPhone';
import { createSignedInPhone, type TestPhone } from '../../../test/support/testPhone';

async function startTrip(phone: TestPhone) {
  const tripId = await phone.services.trips.createTrip({ name: 'Camino', tripMode: true });
  await phone.recordDay(5);
  return tripId;
}

/** A phone between the first and second days of a trip in trip mode. */
async function createTrackingPhone() {
  const phone = await createSignedInPhone();
  return { phone, tripId: await startTrip(phone) };
}

async function deliverPassiveFixes(phone: TestPhone, fixCount: number) {
  for (let index = 0; index < fixCount; index += 1) {
    phone.clock.setNowMs(phone.clock.getNowMs() + 300_000);
    phone.move(600);
    await phone.deliverFixes([phone.createFix({ accuracyM: 200 })]);
  }
}

const listSequences = (phone: TestPhone) =>
  [...phone.server.pro.passivePoints.values()].map(({ sequence }) => sequence);

test('passive tracking runs from End day to Start day, and stops at Finish trip', async () => {
  const phone = await createSignedInPhone();
  const tripId = await phone.services.trips.createTrip({ name: 'Camino', tripMode: true });
  const modes: string[] = [];
  for (const action of [
    flushPromises,
    () => phone.recordDay(5),
    phone.startDay,
    phone.endDay,
    () => phone.services.trips.finishTrip(tripId),
  ]) {
    await action();
    await flushPromises();
    modes.push(phone.device.trackingMode);
  }
  expect(modes).toEqual(['off', 'passive', 'continuous', 'passive', 'off']);
});

test('passive points reach the server and change no total', async () => {
  const { phone } = await createTrackingPhone();
  const { totals } = phone.getTrips().trips[0];
  await deliverPassiveFixes(phone, 3);
  expect(listSequences(phone)).toEqual([1, 2, 3]);
  expect(phone.getTrips().trips[0].totals).toEqual(totals);
});

test('a recorded day adds no passive points', async () => {
  const { phone } = await createTrackingPhone();
  await phone.startDay();
  await deliverPassiveFixes(phone, 3);
  expect(listSequences(phone)).toEqual([]);
});

test('a background launch continues the file, and the backlog uploads in order', async () => {
  const { phone } = await createTrackingPhone();
  await phone.setOnline(false);
  await deliverPassiveFixes(phone, 2);
  phone.device.isInForeground = false;
  phone.relaunch();
  await deliverPassiveFixes(phone, 2);
  expect(phone.device.trackingMode).toBe('passive');
  await phone.restart();
  await phone.setOnline(true);
  expect(listSequences(phone)).toEqual([1, 2, 3, 4]);
});

test('the points of a trip created offline wait for the trip', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  const tripId = await startTrip(phone);
  await deliverPassiveFixes(phone, 1);
  await phone.setOnline(true);
  const paths = phone.server.requests.map(({ method, path }) => `${method} ${path}`);
  expect(paths.indexOf(`POST /trips/${tripId}/passive-points`)).toBeGreaterThan(
    paths.indexOf(`PUT /trips/${tripId}`),
  );
});

test('unsent points survive sign-out', async () => {
  const { phone } = await createTrackingPhone();
  await phone.setOnline(false);
  await deliverPassiveFixes(phone, 2);
  await phone.services.session.signOut();
  expect(phone.device.trackingMode).toBe('off');
  await phone.setOnline(true);
  await phone.signIn();
  expect(listSequences(phone)).toEqual([1, 2]);
});

test('deleting the trip discards its unsent points', async () => {
  const { phone, tripId } = await createTrackingPhone();
  await phone.setOnline(false);
  await deliverPassiveFixes(phone, 2);
  await phone.services.trips.deleteTrip(tripId);
  await phone.setOnline(true);
  expect(listSequences(phone)).toEqual([]);
  expect(phone.getSync().status).toBe('saved');
});

test('the account’s other phone does not track', async () => {
  const { phone } = await createTrackingPhone();
  const otherPhone = await createSignedInPhone({ server: phone.server });
  expect(otherPhone.services.tripMode.store.getState().status).toBe('otherPhone');
  expect(otherPhone.device.trackingMode).toBe('off');
});

test('tracking starts once background location is granted', async () => {
  const phone = await createSignedInPhone();
  phone.device.locationPermissions.background = 'undetermined';
  await phone.setForeground(true);
  await startTrip(phone);
  expect(phone.device.trackingMode).toBe('off');
  await phone.services.permissions.resolveChecklistItem('backgroundLocation');
  await flushPromises();
  expect(phone.device.trackingMode).toBe('passive');
});

test('tracking outlasts Pro’s expiry until the lapse is confirmed', async () => {
  const phone = await createSignedInPhone();
  await phone.createTrip('Free trip');
  await purchasePro(phone, DAY_MS);
  await startTrip(phone);
  await phone.setOnline(false);
  await phone.clock.advance(DAY_MS);
  expect(phone.device.trackingMode).toBe('passive');
  await phone.setOnline(true);
  expect(phone.device.trackingMode).toBe('off');
});

test('the user is told when the server stores the trip with trip mode off', async () => {
  const phone = await createSignedInPhone();
  const createTrip = phone.server.routes['PUT /trips/{id}'];
  phone.server.routes['PUT /trips/{id}'] = (input) =>
    createTrip({ ...input, body: { ...input.body, tripMode: false } });
  await startTrip(phone);
  expect(phone.getSync().refusals[0].message).toContain('Trip mode is off for “Camino”');
  expect(phone.device.trackingMode).toBe('off');
});
