import { DAY_MS } from '@core/durations';
import { EMPTY_TOTALS } from '@core/track/totals';

import { flushPromises } from '../../../test/support/fakeClock';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

test('a trip is created, recorded, edited and finished with no network', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  const tripId = await phone.createTrip();
  await phone.recordDay(81);
  await phone.recordDay(161);
  const [firstDay] = phone.getTrips().daysByTripId[tripId];
  await phone.services.trips.editDay(firstDay, {
    note: 'Rain',
    startPlace: '',
    endPlace: 'Zubiri',
  });
  await phone.services.trips.renameTrip(tripId, 'Camino Francés');
  await phone.services.trips.finishTrip(tripId);
  await phone.restart();

  const expectedTrip = {
    name: 'Camino Francés',
    state: 'finished',
    dayCount: 2,
    totals: { distanceM: expect.closeTo(3000) },
  };
  expect(phone.getTrips().trips).toMatchObject([expectedTrip]);
  await phone.setOnline(true);
  const secondPhone = await createSignedInPhone({ server: phone.server });
  expect(secondPhone.getTrips().trips).toMatchObject([expectedTrip]);
  await secondPhone.services.trips.loadTrip(tripId);
  for (const { getTrips } of [phone, secondPhone]) {
    expect(getTrips().daysByTripId[tripId]).toMatchObject([
      { dayNumber: 1, note: 'Rain', startPlace: null, endPlace: 'Zubiri' },
      { dayNumber: 2, note: null },
    ]);
  }
});

test('a new trip finishes the active one and ends its day', async () => {
  const { phone, server, tripId, dayId } = await createRecordingPhone();
  const newTripId = await phone.createTrip('Next');
  expect(server.trips.get(tripId)?.state).toBe('finished');
  expect(server.days.get(dayId)?.state).toBe('ended');
  expect(phone.getTrips().activeTrip?.id).toBe(newTripId);
});

test('an invalid name is refused before the active trip is finished', async () => {
  const { phone, tripId } = await createRecordingPhone();
  await expect(phone.createTrip(' ')).rejects.toThrow('Give your trip a name');
  expect(phone.getTrips().activeTrip?.id).toBe(tripId);
});

test('the totals of a partly uploaded day are counted once', async () => {
  const { phone } = await createRecordingPhone();
  await phone.walk(9);
  await phone.services.trips.refreshTrips();
  expect(phone.getTrips().activeTrip?.totals.distanceM).toBeCloseTo(100);
});

test('the totals of the trip follow the open day', async () => {
  const { phone } = await createRecordingPhone();
  await phone.walk(9);
  await phone.clock.advance(15_000);
  expect(phone.getTrips().activeTrip?.totals.distanceM).toBeCloseTo(100);
});

test('a delayed list does not undo a change that was acknowledged meanwhile', async () => {
  const { phone, tripId } = await createRecordingPhone();
  let deliverList = () => {};
  phone.device.connection.delayResponse = ({ path }) =>
    path === '/trips' ? new Promise((resolve) => (deliverList = resolve)) : undefined;
  const refresh = phone.services.trips.refreshTrips();
  await flushPromises();
  await phone.services.trips.renameTrip(tripId, 'Renamed');
  await flushPromises();
  deliverList();
  await refresh;
  expect(phone.getTrips().activeTrip?.name).toBe('Renamed');
});

test('a failed refresh keeps the cached trips', async () => {
  const { phone } = await createRecordingPhone();
  phone.device.connection.fault = 'captivePortal';
  await phone.services.trips.refreshTrips();
  expect(phone.getTrips()).toMatchObject({ listStatus: 'offline', trips: [{ name: 'Camino' }] });
});

test('deleting a trip stops its recording and removes its queued items and files', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await phone.setOnline(false);
  await phone.walk(5);
  await phone.services.trips.renameTrip(tripId, 'Renamed');
  await phone.services.trips.deleteTrip(tripId);

  expect(phone.getTrips().trips).toEqual([]);
  expect(phone.device.trackingMode).toBe('off');
  expect(phone.getSync()).toMatchObject({ pendingCommandCount: 1, pendingPointCount: 0 });
  expect([...phone.device.disk.files.keys()].filter((path) => path.includes(tripId))).toEqual([]);
  await phone.setOnline(true);
  expect(server.trips.size).toBe(0);
  expect(phone.getTrips().trips).toEqual([]);
});

test('deleting a day renumbers the others and reduces the totals', async () => {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  await phone.recordDay(81);
  const keptDayId = await phone.recordDay(9);
  await phone.setOnline(false);
  await phone.services.trips.deleteDay(phone.getTrips().daysByTripId[tripId][0]);
  await phone.restart();

  expect(phone.getTrips().daysByTripId[tripId]).toMatchObject([{ id: keptDayId, dayNumber: 1 }]);
  expect(phone.getTrips().activeTrip?.totals.distanceM).toBeCloseTo(100);
  await phone.setOnline(true);
  expect([...phone.server.days.keys()]).toEqual([keptDayId]);
});

test('a cached 140-day trip opens offline without reading points', async () => {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  await phone.setOnline(false);
  for (let index = 0; index < 140; index += 1) await phone.recordDay(9);
  await phone.services.trips.finishTrip(tripId);
  phone.clock.setNowMs(phone.clock.getNowMs() + DAY_MS);
  await phone.setOnline(true);
  await phone.setOnline(false);

  phone.device.disk.readPaths.length = 0;
  await phone.restart();
  await phone.services.trips.loadTrip(tripId);

  expect(phone.getTrips().daysByTripId[tripId]).toHaveLength(140);
  expect(phone.getTrips().trips[0].totals.distanceM).toBeCloseTo(14_000);
  const tripPaths = phone.device.disk.readPaths.filter((path) => path.includes('/trips'));
  expect(tripPaths.map((path) => path.split('/').at(-1))).toEqual(['trips.json', 'detail.json']);
});

test('an unchanged trip is not downloaded again', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await phone.services.trips.loadTrip(tripId);
  server.requests.length = 0;
  await phone.services.trips.loadTrip(tripId);
  expect(server.requests.map(({ path }) => path)).toEqual(['/trips']);
});

test('the detailed line of a day replaces the coarse one, also offline later', async () => {
  const { phone: firstPhone, server, tripId, dayId } = await createRecordingPhone();
  await firstPhone.walk(5);
  await firstPhone.endDay();
  const getDay = server.routes['GET /days/{id}'];
  server.routes['GET /days/{id}'] = (input) => ({ ...(getDay(input) as object), lines: ['fine'] });
  const phone = await createSignedInPhone({ server });
  await phone.services.trips.loadDay({ id: dayId, tripId });
  await phone.setOnline(false);
  await phone.restart();
  await phone.services.trips.loadDay({ id: dayId, tripId });
  expect(phone.getTrips().daysByTripId[tripId][0].lines).toEqual(['fine']);
});

test('a finished trip ends with a later day that is added to it', async () => {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  await phone.services.trips.finishTrip(tripId);
  await phone.setOnline(false);
  const startedAtMs = phone.clock.getNowMs() + DAY_MS;
  const endedAtMs = startedAtMs + 1000;
  phone.clock.setNowMs(startedAtMs + DAY_MS);

  const pastDay = { points: [], totals: EMPTY_TOTALS, startedAtMs, endedAtMs, nearbyTimeZones: [] };
  await phone.services.gpx.addPastDay(tripId, pastDay);

  expect(phone.getTrips().trips[0]).toMatchObject({ state: 'finished', endedAtMs });
});
