import { EMPTY_ROUTE_FILTER } from '@core/route/routeFilter';

import { flushPromises } from '../../../test/support/fakeClock';
import { addRouteEndpoints, createNorthwardLine } from '../../../test/support/fakeRouteEndpoints';
import { createError } from '../../../test/support/fakeTripRoutes';
import { createSignedInPhone, type TestPhone } from '../../../test/support/testPhone';

const PHOTO = { uri: 'file:///a.jpg', sourceId: 'a', position: null, localTime: null };

async function createRoutesPhone() {
  const phone = await createSignedInPhone();
  jest.mocked(phone.adapters.photos.storePhoto).mockImplementation(async (_, path) => {
    await phone.adapters.files.writeText(path, 'JPEG');
    return { byteCount: 4, widthPx: 4, heightPx: 3 };
  });
  return { phone, library: addRouteEndpoints(phone.server) };
}

const getRoutes = (phone: TestPhone) => phone.services.routes.store.getState();
const getClosures = (phone: TestPhone, id: string) =>
  getRoutes(phone).contentByRouteId[id].closures;

async function importRoute(phone: TestPhone) {
  const lines = [createNorthwardLine(phone.position, 5000)];
  const routeId = await phone.services.routes.saveImportedRoute({
    name: 'Mine',
    lengthM: 5000,
    lines,
  });
  await flushPromises();
  return routeId;
}

async function reportClosure(phone: TestPhone, routeId: string, note = 'Bridge down') {
  await phone.services.routes.reportClosure({
    routeId,
    position: phone.position,
    note,
    photo: PHOTO,
  });
  await flushPromises();
}

test('a route and a closure created offline upload in order after a restart', async () => {
  const { phone, library } = await createRoutesPhone();
  await phone.setOnline(false);
  const routeId = await importRoute(phone);
  await reportClosure(phone, routeId);
  await phone.restart();
  await phone.services.routes.loadRoute(routeId);
  expect(getClosures(phone, routeId)).toMatchObject([{ note: 'Bridge down', isPending: true }]);
  expect(phone.getSync().pendingOtherCount).toBe(2);

  await phone.setOnline(true);
  expect(library.routes.get(routeId)).toMatchObject({ name: 'Mine', lengthM: 5000 });
  expect(library.closures.size).toBe(1);
  expect(getClosures(phone, routeId)).toMatchObject([{ note: 'Bridge down', isPending: false }]);
  expect(phone.getSync()).toMatchObject({ pendingOtherCount: 0, refusals: [] });
});

test('an unsent route survives sign-out and never reaches another account', async () => {
  const { phone, library } = await createRoutesPhone();
  const { 'PUT /routes/{id}': createRoute } = phone.server.routes;
  phone.server.routes['PUT /routes/{id}'] = () => {
    throw createError(503, 'unavailable');
  };
  await importRoute(phone);
  await phone.services.session.signOut();
  phone.server.routes['PUT /routes/{id}'] = createRoute;
  await phone.signIn('other@example.com');
  await phone.clock.advance(120_000);
  expect(getRoutes(phone).storedRoutes).toEqual([]);
  expect(library.routes.size).toBe(0);

  await phone.services.session.signOut();
  await phone.signIn();
  expect(library.routes.size).toBe(1);
});

test('a report that is removed while offline is never posted', async () => {
  const { phone, library } = await createRoutesPhone();
  const routeId = await importRoute(phone);
  await phone.setOnline(false);
  await reportClosure(phone, routeId);
  await phone.services.routes.deleteClosure(routeId, getClosures(phone, routeId)[0].id);
  expect(getClosures(phone, routeId)).toEqual([]);

  await phone.setOnline(true);
  expect(library.closures.size).toBe(0);
  expect(phone.getSync()).toMatchObject({ pendingOtherCount: 0, refusals: [] });
});

test('a refused report leaves the queue and the user is told why', async () => {
  const { phone } = await createRoutesPhone();
  phone.server.routes['POST /closures'] = () => {
    throw createError(422, 'too_far_from_route');
  };
  const routeId = await importRoute(phone);
  await reportClosure(phone, routeId);
  expect(getClosures(phone, routeId)).toEqual([]);
  expect(phone.getSync().refusals[0].message).toMatch(/too far from the route/);
});

test('a route over the account’s quota stays on the phone and the user is told why', async () => {
  const { phone } = await createRoutesPhone();
  phone.server.routes['PUT /routes/{id}'] = () => {
    throw createError(422, 'quota_exceeded');
  };
  const routeId = await importRoute(phone);
  expect(getRoutes(phone).storedRoutes).toMatchObject([{ id: routeId }]);
  expect(phone.getSync().refusals[0].message).toMatch(/no room for more routes/);
});

test('a rate-limited report does not delay the removal of a posted one', async () => {
  const { phone, library } = await createRoutesPhone();
  const routeId = await importRoute(phone);
  await reportClosure(phone, routeId);
  const [postedId] = library.closures.keys();
  phone.server.routes['POST /closures'] = () => {
    throw createError(429, 'rate_limited');
  };
  await reportClosure(phone, routeId);

  await phone.services.routes.deleteClosure(routeId, postedId);
  await phone.clock.advance(10_000);

  expect(library.closures.size).toBe(0);
  expect(phone.getSync().pendingOtherCount).toBe(1);
});

test('a failing route upload delays its own closures and no others', async () => {
  const { phone, library } = await createRoutesPhone();
  const libraryRouteId = library.addLibraryRoute(phone.position);
  phone.server.routes['PUT /routes/{id}'] = () => {
    throw createError(500, 'internal');
  };
  await reportClosure(phone, await importRoute(phone));

  await reportClosure(phone, libraryRouteId);
  await phone.clock.advance(10_000);

  expect([...library.closures.values()]).toMatchObject([{ routeId: libraryRouteId }]);
  expect(phone.getSync()).toMatchObject({ pendingOtherCount: 2, refusals: [] });
});

test('a note of 281 characters is rejected, and one of 280 emoji is accepted', async () => {
  const { phone, library } = await createRoutesPhone();
  const routeId = await importRoute(phone);
  await expect(reportClosure(phone, routeId, 'a'.repeat(281))).rejects.toThrow();
  await reportClosure(phone, routeId, '🌉'.repeat(280));
  expect(library.closures.size).toBe(1);
});

test('deleting a route removes its files and clears it from its trip', async () => {
  const { phone, library } = await createRoutesPhone();
  const routeId = await importRoute(phone);
  await phone.services.trips.createTrip({ name: 'Camino', tripMode: false, routeId });
  await phone.services.routes.deleteRoute(routeId);
  await flushPromises();

  expect(library.routes.size).toBe(0);
  expect(phone.getTrips().activeTrip?.routeId).toBeNull();
  expect([...phone.device.disk.files.keys()].filter((path) => path.includes(routeId))).toEqual([]);
});

test('a route that another phone deleted is removed when the list is fetched', async () => {
  const { phone, library } = await createRoutesPhone();
  library.deleteRoute(await importRoute(phone));
  await phone.services.routes.fetchPage(EMPTY_ROUTE_FILTER, 0);
  expect(getRoutes(phone).storedRoutes).toEqual([]);
});

test('stored lines are downloaded again only when the list shows a new version', async () => {
  const { phone, library } = await createRoutesPhone();
  const { routes } = phone.services;
  const routeId = library.addLibraryRoute(phone.position, { isOverview: true });
  const countDownloads = () =>
    phone.server.requests.filter(({ path }) => path === `/routes/${routeId}`).length;
  await routes.loadRoute(routeId);
  await routes.loadRoute(routeId);
  expect(countDownloads()).toBe(1);

  Object.assign(library.routes.get(routeId)!, { isOverview: false, version: '2' });
  await routes.fetchPage(EMPTY_ROUTE_FILTER, 0);
  await routes.loadRoute(routeId);
  expect(getRoutes(phone).contentByRouteId[routeId].route.isOverview).toBe(false);
});

test('a report whose photo is lost does not block later writes', async () => {
  const { phone, library } = await createRoutesPhone();
  await phone.setOnline(false);
  await reportClosure(phone, await importRoute(phone));
  await importRoute(phone);
  const [, photoPath] = jest.mocked(phone.adapters.photos.storePhoto).mock.lastCall!;
  await phone.adapters.files.deletePath(photoPath);
  await phone.setOnline(true);

  expect(library.routes.size).toBe(2);
  expect(phone.getSync().refusals[0].message).toMatch(/photo is missing/);
});

test('an imported route’s closures are fetched as soon as it has uploaded', async () => {
  const { phone } = await createRoutesPhone();
  const routeId = await importRoute(phone);
  expect(getRoutes(phone).contentByRouteId[routeId].hasFetchedClosures).toBe(true);
});

test('an imported route that the server does not have is uploaded when it is opened', async () => {
  const { phone, library } = await createRoutesPhone();
  const routeId = await importRoute(phone);
  library.routes.clear();
  await phone.services.routes.loadRoute(routeId);
  await flushPromises();
  expect(library.routes.has(routeId)).toBe(true);
});
