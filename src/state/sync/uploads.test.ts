import { flushPromises } from '../../../test/support/fakeClock';
import type { FakeServer } from '../../../test/support/fakeServer';
import { createError } from '../../../test/support/fakeTripRoutes';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

const POINTS_ENDPOINT = 'POST /days/{id}/points';

function getBatches(server: FakeServer) {
  return server.requests.filter(({ path }) => path.endsWith('/points'));
}

function extendPointsResponse(server: FakeServer, fields: object) {
  const storePoints = server.routes[POINTS_ENDPOINT];
  server.routes[POINTS_ENDPOINT] = (input) => ({ ...(storePoints(input) as object), ...fields });
}

test('50,000 points recorded offline upload in order after a restart', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.createTrip();
  for (let index = 0; index < 10; index += 1) await phone.recordDay(5_000);
  await phone.restart();
  expect(phone.getSync()).toMatchObject({ status: 'offline', pendingPointCount: 50_000 });

  await phone.setOnline(true);

  const times = getBatches(phone.server).flatMap(({ body }) => body.points.map((p) => p.timeMs));
  expect(times).toHaveLength(50_000);
  expect(times.every((timeMs, index) => index === 0 || timeMs > times[index - 1])).toBe(true);
  expect(phone.getSync()).toMatchObject({ status: 'saved', pendingPointCount: 0 });
});

test('the first batch of a backlog carries the newest fix of its own trip', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.createTrip();
  await phone.recordDay(5);
  await phone.recordDay(5);
  const expectedFix = phone.createFix();
  await phone.createTrip('Another trip');
  await phone.recordDay(5);
  await phone.setOnline(true);

  expect(getBatches(phone.server)[0].body).toMatchObject({
    latestFix: expectedFix,
    batteryPercent: 80,
  });
});

test.each(['timeout', 'captivePortal', 'serverError', 'lostResponse'] as const)(
  'a %s is retried without a connectivity event',
  async (fault) => {
    const phone = await createSignedInPhone();
    phone.device.connection.fault = fault;
    await phone.createTrip();
    const dayId = await phone.recordDay(20);
    await phone.clock.advance(600_000);
    expect(phone.getSync()).toMatchObject({ status: 'offline', pendingPointCount: 20 });

    phone.device.connection.fault = null;
    await phone.clock.advance(60_000);
    expect(phone.server.days.get(dayId)?.points.size).toBe(20);
    expect(phone.getSync()).toMatchObject({ status: 'saved', refusals: [] });
  },
);

test('fixes drive the retries while timers are suspended', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  phone.clock.areTimersSuspended = true;
  phone.device.connection.fault = 'timeout';
  await phone.walk(30);
  phone.device.connection.fault = null;
  await phone.walk(7);
  expect(server.days.get(dayId)?.points.size).toBeGreaterThan(30);
});

test('fixes do not shorten the backoff', async () => {
  const { phone } = await createRecordingPhone();
  const fault = jest.fn((_request: { path: string }) => 'timeout' as const);
  phone.device.connection.fault = fault;
  await phone.walk(60);
  const uploads = fault.mock.calls.filter(([{ path }]) => path.endsWith('/points'));
  expect(uploads.length).toBeLessThanOrEqual(15);
});

test('a request that never returns does not delay recording', async () => {
  const { phone } = await createRecordingPhone();
  phone.device.connection.delayResponse = () => new Promise(() => undefined);
  await phone.walk(20);
  await phone.restart();
  expect(phone.getRecording().totals.pointCount).toBe(20);
});

test.each([
  [60, false, 10],
  [10, true, 60],
])('points upload every %i s when fast uploads are %s', async (_, isFast, expectedCount) => {
  const { phone, server } = await createRecordingPhone();
  phone.services.sync.requestFastUploads('share', isFast);
  await phone.walk(61);
  expect(getBatches(server)).toHaveLength(expectedCount);
});

test('the last points upload when no further fix arrives', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.walk(4);
  await phone.clock.advance(120_000);
  expect(server.days.get(dayId)?.points.size).toBe(4);
});

test.each([{ dayId: 'another-day' }, { acknowledgedSequence: 1 }])(
  'the acknowledgement %o does not move the cursor',
  async (fields) => {
    const { phone, server } = await createRecordingPhone();
    extendPointsResponse(server, fields);
    await phone.deliverFixes(phone.createWalk(5));
    expect(phone.getSync().pendingPointCount).toBe(5);
  },
);

test('a rejected point is reported once and does not hold up the queue', async () => {
  const { phone, server } = await createRecordingPhone();
  extendPointsResponse(server, { rejectedPoints: [{ sequence: 1, field: 'altM' }] });
  await phone.walk(10);
  await phone.endDay();
  expect(phone.getSync().pendingPointCount).toBe(0);
  expect(phone.getSync().refusals).toHaveLength(1);
});

test('a refused batch stays on the phone and uploads at the next attempt', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  const storePoints = server.routes[POINTS_ENDPOINT];
  server.routes[POINTS_ENDPOINT] = (input) => {
    if (input.id === dayId) throw createError(422, 'invalid_field');
    return storePoints(input);
  };
  await phone.walk(5);
  await phone.endDay();
  const nextDayId = await phone.recordDay(5);
  expect(server.days.get(nextDayId)?.points.size).toBe(5);
  expect(phone.getSync().refusals).toHaveLength(1);
  expect(phone.services.session.countUnsentItems()).toBe(5);

  server.routes[POINTS_ENDPOINT] = storePoints;
  await phone.restart();
  expect(server.days.get(dayId)?.points.size).toBe(5);
});

test('a refused command is undone, and reported until the user dismisses it', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  server.routes['PATCH /trips/{id}'] = () => {
    throw createError(422, 'invalid_field');
  };
  await phone.services.trips.renameTrip(tripId, 'Refused');
  await flushPromises();
  await phone.restart();
  expect(phone.getTrips().activeTrip?.name).toBe('Camino');

  await phone.services.sync.dismissRefusal(phone.getSync().refusals[0].id);
  expect(phone.getSync()).toMatchObject({ status: 'saved', refusals: [] });
});

test.each([408, 429])('a command that gets status %i stays queued', async (status) => {
  const phone = await createSignedInPhone();
  phone.server.routes['PUT /trips/{id}'] = () => {
    throw createError(status, 'busy');
  };
  await phone.createTrip();
  expect(phone.getSync()).toMatchObject({ pendingCommandCount: 1, refusals: [] });
});

test('unread messages in a response are announced', async () => {
  const { phone, server } = await createRecordingPhone();
  const listener = jest.fn();
  phone.services.events.unreadMessagesReported.subscribe(listener);
  extendPointsResponse(server, { hasUnreadMessages: true });
  await phone.walk(2);
  expect(listener).toHaveBeenCalledTimes(1);
});
