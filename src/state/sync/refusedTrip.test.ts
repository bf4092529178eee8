import { HOUR_MS } from '@core/durations';

import { flushPromises } from '../../../test/support/fakeClock';
import { createError } from '../../../test/support/fakeTripRoutes';
import { createSignedInPhone } from '../../../test/support/testPhone';

const REFUSED_NAME = 'Refused';

/** A phone with a recorded day in a trip that the server refuses until `acceptTrips`. */
async function createRefusedTrip() {
  const phone = await createSignedInPhone();
  const { server } = phone;
  const createTrip = server.routes['PUT /trips/{id}'];
  server.routes['PUT /trips/{id}'] = (input) => {
    if (input.body.name === REFUSED_NAME) throw createError(422, 'invalid_field');
    return createTrip(input);
  };
  const tripId = await phone.createTrip(REFUSED_NAME);
  const dayId = await phone.recordDay(5);
  const acceptTrips = () => void (server.routes['PUT /trips/{id}'] = createTrip);
  return { phone, server, tripId, dayId, acceptTrips };
}

test('the user is told once, and the trip stays visible with its day', async () => {
  const { phone, tripId } = await createRefusedTrip();
  await phone.restart();
  await phone.services.trips.refreshTrips();

  expect(phone.getSync().refusals).toEqual([
    { id: expect.any(String), message: expect.stringContaining(REFUSED_NAME) },
  ]);
  expect(phone.getTrips().daysByTripId[tripId]).toHaveLength(1);
});

test('the sync state counts the trip as refused, not as uploading', async () => {
  const { phone } = await createRefusedTrip();
  expect(phone.getSync()).toMatchObject({ status: 'saved', refusedTripCount: 1 });
});

test('its day is not sent, and its creation is not retried on a timer', async () => {
  const { phone, server } = await createRefusedTrip();
  await phone.clock.advance(HOUR_MS);
  const writes = server.requests.filter(
    ({ method, path }) => method !== 'GET' && /^\/(trips\/[^/]+$|days)/.test(path),
  );
  expect(writes).toHaveLength(1);
});

test('everything uploads at the next foreground once the server accepts the trip', async () => {
  const { phone, server, tripId, dayId, acceptTrips } = await createRefusedTrip();
  await phone.services.trips.finishTrip(tripId);
  await flushPromises();

  acceptTrips();
  await phone.setForeground(true);

  expect(server.trips.get(tripId)?.state).toBe('finished');
  expect(server.days.get(dayId)?.points.size).toBe(5);
  expect(phone.getSync()).toMatchObject({ pendingCommandCount: 0, refusedTripCount: 0 });
});

test('renaming the trip uploads it at once', async () => {
  const { phone, server, tripId, dayId } = await createRefusedTrip();
  await phone.services.trips.renameTrip(tripId, 'Camino');
  await flushPromises();

  expect(server.trips.get(tripId)?.name).toBe('Camino');
  expect(server.days.get(dayId)?.points.size).toBe(5);
});

test('a later trip uploads past it', async () => {
  const { phone, server } = await createRefusedTrip();
  await phone.createTrip('Camino');
  const dayId = await phone.recordDay(3);
  expect(server.days.get(dayId)?.points.size).toBe(3);
});

test('deleting the trip empties the queue', async () => {
  const { phone, tripId } = await createRefusedTrip();
  await phone.services.trips.deleteTrip(tripId);
  await flushPromises();
  expect(phone.getSync()).toMatchObject({ pendingCommandCount: 0, refusedTripCount: 0 });
});

test('the trip survives sign-out', async () => {
  const { phone, server, dayId, acceptTrips } = await createRefusedTrip();
  await phone.services.session.signOut();

  acceptTrips();
  await phone.signIn();

  expect(server.days.get(dayId)?.points.size).toBe(5);
});
