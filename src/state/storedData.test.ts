import STORED from '../../test/fixtures/phoneStorageV1.json';
import { flushPromises } from '../../test/support/fakeClock';
import { addRouteEndpoints } from '../../test/support/fakeRouteEndpoints';
import { addSafetyRoutes } from '../../test/support/fakeSafety';
import { listPhotos } from '../../test/support/photoFixtures';
import { createTestPhone } from '../../test/support/testPhone';

// The fixture is the disk of a phone that ran the first release, which wrote format version 1. Never
// regenerate or edit it. Its trip has an uploaded day, an unsent day and an open day.
const [{ id: TRIP_ID, routeId: ROUTE_ID }] = STORED.server.trips;

/** Launches this version on the stored disk, with no network. */
async function launchOffline() {
  const phone = createTestPhone();
  await phone.services.ready;
  await phone.setOnline(false);
  Object.assign(phone.device.disk, {
    token: STORED.disk.token,
    values: new Map(Object.entries(STORED.disk.values)),
    files: new Map(Object.entries(STORED.disk.files)),
  });
  phone.clock.setNowMs(STORED.nowMs);
  phone.position = STORED.position;
  await phone.restart();
  return phone;
}

let phone: Awaited<ReturnType<typeof launchOffline>>;

beforeEach(async () => {
  phone = await launchOffline();
});

afterEach(() => expect(phone.device.reportedErrors).toEqual([]));

test('the session and the preferences open', () => {
  expect(phone.getSession()).toMatchObject({
    status: 'signedIn',
    user: { displayName: 'Maya Lindqvist', isVisibleToPals: true },
  });
  expect(phone.services.preferences.store.getState()).toMatchObject({ mapKind: 'topo' });
});

test('the trip opens with its days and the unsent note', async () => {
  await phone.services.trips.loadDay(phone.getTrips().daysByTripId[TRIP_ID][0]);

  const lines = [expect.any(String)];
  expect(phone.getTrips().activeTrip).toMatchObject({ name: 'Camino', routeId: ROUTE_ID });
  expect(phone.getTrips().daysByTripId[TRIP_ID]).toMatchObject([
    { state: 'ended', totals: { pointCount: 5 }, lines },
    { state: 'ended', totals: { pointCount: 6 }, lines, note: 'Rain all day' },
    { state: 'recording', totals: { pointCount: 4 }, lines },
  ]);
});

test('the open day continues', async () => {
  await phone.walk(2);
  await phone.endDay();
  expect(phone.getTrips().daysByTripId[TRIP_ID][2].totals.pointCount).toBe(6);
});

test('the Guardian and the alerts open', () => {
  const { alerts, guardians, nearbyAlerts } = phone.services;
  expect(guardians.getTripGuardian(TRIP_ID).confirmed).toMatchObject({
    contact: 'tom@example.com',
    noContactH: 48,
  });
  expect(alerts.store.getState().alerts).toMatchObject([{ kind: 'sos', guardianName: 'Tom' }]);
  expect(nearbyAlerts.store.getState().alerts).toMatchObject([{ name: 'Jonas' }]);
});

test('the photos open', async () => {
  await phone.services.photos.loadPhotos(TRIP_ID);
  expect(listPhotos(phone, TRIP_ID)).toMatchObject([{ status: 'uploaded' }, { status: 'queued' }]);
});

test('the routes open with their lines and closures', async () => {
  const { routes } = phone.services;
  for (const { id } of routes.store.getState().storedRoutes) await routes.loadStoredRoute(id);

  const lines = [expect.any(Array)];
  expect(Object.values(routes.store.getState().contentByRouteId)).toMatchObject([
    { route: { name: 'Library Way' }, lines, closures: [{ note: 'Landslide' }] },
    { route: { name: 'Own Way' }, lines, closures: [{ note: 'Bridge down', isPending: true }] },
  ]);
});

test('the progress along the followed route opens', () => {
  const { distanceLeft } = phone.services.following.store.getState();
  expect(distanceLeft?.distanceM).toBeCloseTo(8076, 0);
});

test('the live link and the public page open', async () => {
  const { publicPages, shares } = phone.services;
  await publicPages.loadPage(TRIP_ID);

  expect(shares.store.getState().sharesByTripId[TRIP_ID].url).toContain('/live-map/8e543749');
  expect(publicPages.store.getState().pagesByTripId[TRIP_ID].url).toContain('/f6aed566');
});

test('the passive points and the statistics open', async () => {
  const { tripMode, tripStats } = phone.services;
  await tripMode.loadPoints(TRIP_ID);
  await tripStats.loadStats(TRIP_ID);

  expect(tripMode.store.getState().pointsByTripId[TRIP_ID]).toHaveLength(3);
  expect(tripStats.store.getState()[TRIP_ID].stats?.records.distanceM?.value).toBe(50);
});

test('the pals, the purchase and the refusals open', () => {
  const { pals, pro } = phone.services;
  expect(pals.store.getState()).toMatchObject({
    requests: [{ message: 'Tea?' }],
    cheers: [{ name: 'Jonas' }],
  });
  expect(pro.store.getState()).toMatchObject({ freeTripId: TRIP_ID, hasPendingPurchase: true });
  expect(phone.getSync().refusals).toHaveLength(1);
});

test('everything unsent uploads', async () => {
  const { server } = phone;
  const safety = addSafetyRoutes(server, () => phone.clock.getNowMs());
  const library = addRouteEndpoints(server);
  const [[token, user]] = structuredClone(STORED.server.sessions) as any;
  server.sessions.set(token, user);
  server.trips.set(TRIP_ID, structuredClone(STORED.server.trips[0]) as any);
  const [uploadedDay] = phone.getTrips().daysByTripId[TRIP_ID];
  const body = { tripId: TRIP_ID, startedAt: new Date(uploadedDay.startedAtMs).toISOString() };
  server.handleRequest({ method: 'PUT', path: `/days/${uploadedDay.id}`, token, body });

  await phone.setOnline(true);
  await flushPromises();

  expect([...server.days.values()].map(({ points }) => points.size)).toEqual([0, 6, 4]);
  expect(safety.listRaisedAlerts()).toMatchObject([{ kind: 'sos' }]);
  expect(server.pro.passivePoints.size).toBe(2);
  expect([server.photos.size, library.routes.size, library.closures.size]).toEqual([1, 1, 1]);
  expect(user.isPro).toBe(true);
  expect(phone.getSync()).toMatchObject({ status: 'saved', refusals: [expect.anything()] });
});
