import { MINUTE_MS } from '@core/durations';

import { createPosition } from '../../../test/fixtures/fixes';
import { flushPromises } from '../../../test/support/fakeClock';
import { addRouteEndpoints } from '../../../test/support/fakeRouteEndpoints';
import {
  createSignedInPhone,
  FIX_INTERVAL_MS,
  type TestPhone,
} from '../../../test/support/testPhone';

/** A recording phone at the start of a 10 km route, with a closure at 3 km. */
async function startFollowing(routeOverrides = {}) {
  const phone = await createSignedInPhone();
  const library = addRouteEndpoints(phone.server);
  const routeId = library.addLibraryRoute(phone.position, routeOverrides);
  library.addClosure(routeId, { ...createPosition(3000, 0, phone.position), note: 'Bridge down' });
  await phone.services.trips.createTrip({ name: 'Camino', tripMode: false, routeId });
  await phone.startDay();
  return { phone, library, routeId };
}

async function deliverFixesEastOfRoute(phone: TestPhone, eastM: number, fixCount: number) {
  for (let index = 0; index < fixCount; index += 1) {
    await phone.clock.advance(FIX_INTERVAL_MS);
    await phone.deliverFixes([phone.createFix(createPosition(0, eastM, phone.position))]);
  }
}

async function leaveRoute(phone: TestPhone) {
  await phone.walk(1);
  await deliverFixesEastOfRoute(phone, 150, 3);
}

const getFollowing = (phone: TestPhone) => phone.services.following.store.getState();

/** Since the latest launch. */
const getNotifications = (phone: TestPhone) =>
  jest.mocked(phone.adapters.notifications.presentNotification).mock.calls.map(([first]) => first);

test('the third fix off the route gives one nudge with the distance and direction', async () => {
  const { phone } = await startFollowing();
  await phone.walk(1);
  await deliverFixesEastOfRoute(phone, 150, 2);
  expect(getNotifications(phone)).toEqual([]);

  await deliverFixesEastOfRoute(phone, 150, 5);
  expect(getNotifications(phone)).toMatchObject([
    { title: 'You’re off the route', body: 'It’s 150 m to the west.', link: '/record' },
  ]);
});

test('the nudge fires offline, in a process that was launched with no screen', async () => {
  const { phone } = await startFollowing();
  await phone.walk(1);
  await phone.setOnline(false);
  await phone.setForeground(false);
  await deliverFixesEastOfRoute(phone, 150, 2);

  phone.relaunch();
  await deliverFixesEastOfRoute(phone, 150, 1);
  expect(getNotifications(phone)).toHaveLength(1);
  expect(phone.device.reportedErrors).toEqual([]);
});

test('a restart does not shorten the 10 minutes between nudges', async () => {
  const { phone } = await startFollowing();
  await leaveRoute(phone);
  await phone.restart();
  await deliverFixesEastOfRoute(phone, 150, 5);
  expect(getNotifications(phone)).toHaveLength(0);

  await phone.clock.advance(10 * MINUTE_MS);
  await deliverFixesEastOfRoute(phone, 150, 1);
  expect(getNotifications(phone)).toHaveLength(1);
});

test('the nudge fires when the disk is full', async () => {
  const { phone } = await startFollowing();
  phone.device.disk.isFull = true;
  await leaveRoute(phone);
  expect(getNotifications(phone)).toHaveLength(1);
});

test('returning to the route removes the nudge', async () => {
  const { phone } = await startFollowing();
  await leaveRoute(phone);
  expect(getFollowing(phone).offRoute?.distanceM).toBeCloseTo(150, -1);

  await phone.walk(1);
  expect(getFollowing(phone).offRoute).toBeNull();
  expect(phone.adapters.notifications.cancelNotification).toHaveBeenCalledWith('off-route');
});

test('muting survives a restart and ends with the day', async () => {
  const { phone } = await startFollowing();
  await leaveRoute(phone);
  await phone.services.following.setMuted(true);
  await phone.restart();
  await phone.clock.advance(11 * MINUTE_MS);
  await leaveRoute(phone);
  expect(getNotifications(phone)).toEqual([]);
  expect(getFollowing(phone).offRoute).toBeNull();

  await phone.endDay();
  await phone.startDay();
  await leaveRoute(phone);
  expect(getNotifications(phone)).toHaveLength(1);
});

test('undoing a mute brings the nudges back', async () => {
  const { phone } = await startFollowing();
  await phone.services.following.setMuted(true);
  await phone.services.following.setMuted(false);
  await leaveRoute(phone);
  expect(getNotifications(phone)).toHaveLength(1);
});

test('a day that starts away from the route gives no nudge', async () => {
  const { phone } = await startFollowing();
  await phone.walk(1);
  await phone.endDay();
  await phone.startDay();
  await deliverFixesEastOfRoute(phone, 400, 5);
  expect(getNotifications(phone)).toEqual([]);
});

test('fixes between days give no nudge', async () => {
  const { phone } = await startFollowing();
  await phone.walk(1);
  await phone.endDay();
  await deliverFixesEastOfRoute(phone, 400, 5);
  expect(getNotifications(phone)).toEqual([]);
});

test('an overview line gives no nudge, and a distance scaled to its published length', async () => {
  const { phone } = await startFollowing({ isOverview: true, lengthM: 20_000 });
  await leaveRoute(phone);
  expect(getNotifications(phone)).toEqual([]);
  expect(getFollowing(phone)).toMatchObject({
    offRoute: null,
    distanceLeft: { isApproximate: true },
  });
  expect(getFollowing(phone).distanceLeft?.distanceM).toBeCloseTo(19_975, -1);
});

test('the distance left falls with each fix and is restored after a restart', async () => {
  const { phone } = await startFollowing();
  await phone.walk(42);
  expect(getFollowing(phone).distanceLeft?.distanceM).toBeCloseTo(9475, -1);

  await phone.setOnline(false);
  await phone.restart();
  expect(getFollowing(phone).distanceLeft?.distanceM).toBeCloseTo(9475, -2);
});

test('there is no distance left while the traveller is far from the route', async () => {
  const { phone } = await startFollowing();
  await deliverFixesEastOfRoute(phone, 50_000, 1);
  expect(getFollowing(phone).distanceLeft).toBeNull();
});

test('a stored closure is announced once, 2 km ahead, with no network', async () => {
  const { phone, routeId } = await startFollowing();
  await phone.setOnline(false);
  await phone.restart();
  await phone.deliverFixes(phone.createWalk(79));
  expect(getNotifications(phone)).toEqual([]);

  await phone.deliverFixes(phone.createWalk(5));
  expect(getNotifications(phone)).toMatchObject([
    {
      title: 'Closure 2.0 km away',
      body: 'Bridge down',
      link: expect.stringContaining(`/routes/${routeId}?closureId=`),
    },
  ]);
  await phone.restart();
  await phone.walk(2);
  expect(getNotifications(phone)).toEqual([]);
});

test('a closure that was blocked offline is not announced', async () => {
  const { phone, library } = await startFollowing();
  const [closureId] = library.closures.keys();
  await phone.setOnline(false);
  await phone.services.pals.blockAuthor({ type: 'closure', id: closureId });
  await phone.restart();

  await phone.deliverFixes(phone.createWalk(90));
  expect(getNotifications(phone)).toEqual([]);
});

test('a closure is not announced after its reporter is blocked as a pal', async () => {
  const { phone, library } = await startFollowing();
  phone.server.routes['POST /blocks'] = ({ body: { id, subject } }) => {
    library.closures.clear();
    const createdAt = new Date(phone.clock.getNowMs()).toISOString();
    return { id, subjectType: subject.type, subjectId: subject.id, name: null, createdAt };
  };
  await phone.services.pals.blockAuthor({ type: 'pal', id: 'pal-1' });
  await flushPromises();

  await phone.deliverFixes(phone.createWalk(90));
  expect(getNotifications(phone)).toEqual([]);
});

test('a closure reported during the day is fetched in the background', async () => {
  const { phone, library, routeId } = await startFollowing();
  await phone.setForeground(false);
  library.addClosure(routeId, { ...createPosition(500, 0, phone.position), note: 'Rockfall' });
  await phone.clock.advance(31 * MINUTE_MS);
  await phone.walk(2);
  expect(getNotifications(phone)).toMatchObject([{ body: 'Rockfall' }]);
});

test('a route chosen offline in mid-trip is downloaded when the network returns', async () => {
  const phone = await createSignedInPhone();
  const routeId = addRouteEndpoints(phone.server).addLibraryRoute(phone.position);
  const tripId = await phone.createTrip();
  await phone.startDay();
  await phone.setOnline(false);
  await phone.services.trips.setTripRoute(tripId, routeId);
  await flushPromises();
  await phone.setOnline(true);

  await leaveRoute(phone);
  expect(getNotifications(phone)).toHaveLength(1);
  expect(phone.server.trips.get(tripId)?.routeId).toBe(routeId);
});
