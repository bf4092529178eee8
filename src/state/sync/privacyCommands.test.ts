import { MINUTE_MS } from '@core/durations';
import { createUpdateCommand } from '@data/publicPage/publicPage';

import { flushPromises } from '../../../test/support/fakeClock';
import { createPalsPhone, PAL } from '../../../test/support/fakePals';
import { createError } from '../../../test/support/fakeTripRoutes';

async function createSharingPhone() {
  const { phone, server, data } = await createPalsPhone();
  const tripId = String(phone.getTrips().activeTrip?.id);
  server.routes['PATCH /trips/{id}/public-page'] = () => {
    throw createError(404, 'not_found');
  };
  await phone.services.shares.startShare(tripId);
  await phone.walk(3);
  const requestId = data.addRequest({ state: 'accepted' }).id;
  return { phone, server, tripId, requestId };
}

function failEndpoint(server, endpoint) {
  const handler = server.routes[endpoint];
  server.routes[endpoint] = () => {
    throw createError(500, 'internal');
  };
  server.requests.length = 0;
  return () => (server.routes[endpoint] = handler);
}

const countPointUploads = (server) =>
  server.requests.filter(({ path }) => path.endsWith('/points')).length;

test.each([
  ['POST /meet/{id}/stop', (services, { requestId }) => services.pals.stopMeeting(requestId)],
  ['POST /blocks', ({ pals }) => pals.blockAuthor({ type: 'pal', id: PAL.id })],
  ['PATCH /me', ({ session }) => session.updateProfile({ isVisibleToPals: false })],
  ['DELETE /trips/{id}/share', ({ shares }, { tripId }) => shares.revokeShare(tripId)],
  [
    'PATCH /trips/{id}/public-page',
    ({ getAccount }, { tripId }) =>
      getAccount().commands.enqueue(
        createUpdateCommand(tripId, { isEnabled: false, changedAtMs: 1 }),
      ),
  ],
])('points wait for a queued %s', async (endpoint, enqueueCommand) => {
  const setup = await createSharingPhone();
  const { phone, server } = setup;
  await phone.setOnline(false);
  await enqueueCommand(phone.services, setup);
  await phone.walk(10);
  const restoreEndpoint = failEndpoint(server, endpoint);

  await phone.setOnline(true);
  await phone.walk(10);
  expect(countPointUploads(server)).toBe(0);

  restoreEndpoint();
  await phone.clock.advance(2 * MINUTE_MS);
  expect(phone.getSync()).toMatchObject({ pendingCommandCount: 0, pendingPointCount: 0 });
});

test('a Revoke overtakes a failing command, and the points follow it', async () => {
  const { phone, server, tripId } = await createSharingPhone();
  failEndpoint(server, 'PATCH /trips/{id}');
  await phone.services.trips.renameTrip(tripId, 'Renamed');
  await phone.services.shares.revokeShare(tripId);
  await flushPromises();

  await phone.walk(10);

  const paths = server.requests.map(({ method, path }) => `${method} ${path.split('/').at(-1)}`);
  expect(paths.filter((path) => /DELETE share|points/.test(path)).slice(0, 2)).toEqual([
    'DELETE share',
    'POST points',
  ]);
});

test('points are uploaded once the server has failed a privacy command for half an hour', async () => {
  const { phone, server, requestId } = await createSharingPhone();
  failEndpoint(server, 'POST /meet/{id}/stop');
  await phone.services.pals.stopMeeting(requestId);
  await phone.walk(10);

  await phone.clock.advance(20 * MINUTE_MS);
  expect(countPointUploads(server)).toBe(0);

  await phone.clock.advance(10 * MINUTE_MS);
  expect(phone.getSync().pendingPointCount).toBe(0);
});
