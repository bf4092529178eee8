import { HOUR_MS } from '@core/durations';

import { flushPromises } from '../../../test/support/fakeClock';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

async function createTwoPhones() {
  const recording = await createRecordingPhone();
  const secondPhone = await createSignedInPhone({ server: recording.server });
  return { ...recording, secondPhone };
}

test('a second phone sees the open day and does not record it', async () => {
  const { secondPhone, dayId } = await createTwoPhones();
  expect(secondPhone.getRecording()).toMatchObject({ openDay: null, otherPhoneDay: { id: dayId } });
  expect(secondPhone.device.trackingMode).toBe('off');
});

test('continuing on a second phone stops the first, whose points still upload', async () => {
  const { phone, secondPhone, server, dayId } = await createTwoPhones();
  await phone.setOnline(false);
  await phone.walk(10);
  await secondPhone.services.recording.continueOnThisPhone();
  await flushPromises();
  expect(secondPhone.getRecording().openDay?.dayNumber).toBe(2);

  await phone.setOnline(true);
  expect(phone.getRecording()).toMatchObject({ openDay: null, otherPhoneDay: { dayNumber: 2 } });
  expect(phone.getSync().refusals).toHaveLength(1);
  expect(server.days.get(dayId)).toMatchObject({ state: 'ended', finalPointCount: 10 });
  expect(server.days.get(dayId)?.points.size).toBe(10);
});

test('a trip created offline is stored although another phone has an active trip', async () => {
  const offlinePhone = await createSignedInPhone();
  await offlinePhone.setOnline(false);
  const { server } = await createRecordingPhone({ server: offlinePhone.server });
  await offlinePhone.createTrip('Offline');
  const dayIds = [await offlinePhone.recordDay(5), await offlinePhone.recordDay(5)];
  await offlinePhone.setOnline(true);

  expect(dayIds.map((id) => server.days.get(id)?.points.size)).toEqual([5, 5]);
  expect(offlinePhone.getTrips().trips).toHaveLength(2);
});

test('a delayed rename does not undo a newer one', async () => {
  const { phone, secondPhone, tripId } = await createTwoPhones();
  await phone.setOnline(false);
  await phone.services.trips.renameTrip(tripId, 'Older');
  await secondPhone.clock.advance(60_000);
  await secondPhone.services.trips.renameTrip(tripId, 'Newer');
  await flushPromises();
  await phone.setOnline(true);
  expect(phone.getTrips().activeTrip?.name).toBe('Newer');
});

test('a trip deleted on another phone is removed here, with a notice, and not recreated', async () => {
  const { phone, secondPhone, server, tripId } = await createTwoPhones();
  await phone.setOnline(false);
  await phone.walk(5);
  await secondPhone.services.trips.deleteTrip(tripId);
  await flushPromises();
  await phone.setOnline(true);

  expect(phone.getTrips().trips).toEqual([]);
  expect(phone.getSync()).toMatchObject({ status: 'saved', pendingPointCount: 0 });
  expect(phone.getSync().refusals[0].message).toContain('deleted on another phone');
  expect(server.trips.size).toBe(0);
});

test('a day deleted on another phone disappears here', async () => {
  const { phone, secondPhone, tripId } = await createTwoPhones();
  await phone.walk(5);
  await phone.endDay();
  await secondPhone.services.trips.deleteDay(secondPhone.getTrips().daysByTripId[tripId][0]);
  await flushPromises();
  await phone.services.trips.refreshTrips();
  expect(phone.getTrips().daysByTripId[tripId]).toEqual([]);
});

test('a day added offline to a trip whose days were never fetched continues its totals', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await phone.walk(9);
  await phone.services.trips.finishTrip(tripId);
  await flushPromises();
  const secondPhone = await createSignedInPhone({ server });
  await secondPhone.setOnline(false);
  await secondPhone.clock.advance(HOUR_MS);
  await secondPhone.services.trips.reopenTrip(tripId);
  await secondPhone.recordDay(9);

  const expectedTrip = { dayCount: 2, totals: { distanceM: expect.closeTo(200) } };
  expect(secondPhone.getTrips().activeTrip).toMatchObject(expectedTrip);
  await secondPhone.setOnline(true);
  expect(secondPhone.getTrips().activeTrip).toMatchObject(expectedTrip);
});
