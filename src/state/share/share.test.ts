import { flushPromises } from '../../../test/support/fakeClock';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

const getShare = (phone, tripId) => phone.services.shares.store.getState().sharesByTripId[tripId];

async function startShare(phone, tripId) {
  await phone.services.shares.startShare(tripId);
  await flushPromises();
}

async function createSharingPhone() {
  const setup = await createRecordingPhone();
  await startShare(setup.phone, setup.tripId);
  await setup.phone.walk(2);
  return setup;
}

/** The number of point uploads in the next minute of walking. */
async function countUploadsPerMinute(phone) {
  const { requests } = phone.server;
  requests.length = 0;
  await phone.walk(6);
  return requests.filter(({ path }) => path.endsWith('/points')).length;
}

test('a double tap creates one link, with the account’s default anonymity', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await phone.services.session.updateProfile({ anonymousDefault: true });
  await Promise.all([startShare(phone, tripId), startShare(phone, tripId)]);

  const { url } = server.shares.get(tripId);
  expect(getShare(phone, tripId)).toMatchObject({ status: 'active', url, anonymous: true });
  expect(server.requests.filter(({ path }) => path.endsWith('/share'))).toHaveLength(1);
});

test('a link requested offline is created on reconnect', async () => {
  const { phone, tripId } = await createRecordingPhone();
  await phone.setOnline(false);
  await startShare(phone, tripId);
  expect(getShare(phone, tripId)).toMatchObject({ status: 'creating', url: null });

  await phone.setOnline(true);
  expect(getShare(phone, tripId).status).toBe('active');
});

test('a revocation made offline is pending across a restart until it is confirmed', async () => {
  const { phone, server, tripId } = await createSharingPhone();
  await phone.setOnline(false);
  await phone.services.shares.revokeShare(tripId);
  await phone.restart();
  expect(getShare(phone, tripId).status).toBe('revoking');

  await phone.setOnline(true);
  expect([getShare(phone, tripId), server.shares.size]).toEqual([undefined, 0]);
});

test('sharing again after a revocation gives a new link', async () => {
  const { phone, tripId } = await createSharingPhone();
  const { url } = getShare(phone, tripId);
  await phone.services.shares.revokeShare(tripId);
  await flushPromises();
  await startShare(phone, tripId);
  expect(getShare(phone, tripId)).toMatchObject({ status: 'active', url: expect.any(String) });
  expect(getShare(phone, tripId).url).not.toBe(url);
});

test('hiding the name offline is pending until it is confirmed', async () => {
  const { phone, server, tripId } = await createSharingPhone();
  await phone.setOnline(false);
  await phone.services.shares.setAnonymous(tripId, true);
  expect(getShare(phone, tripId)).toMatchObject({ anonymous: true, isAnonymityPending: true });

  await phone.setOnline(true);
  expect(getShare(phone, tripId).isAnonymityPending).toBe(false);
  expect(server.shares.get(tripId).anonymous).toBe(true);
});

test('switching the default on offline hides the name on a link, pending until it is confirmed', async () => {
  const { phone, tripId } = await createSharingPhone();
  await phone.setOnline(false);
  await phone.services.session.updateProfile({ anonymousDefault: true });
  expect(getShare(phone, tripId)).toMatchObject({ anonymous: true, isAnonymityPending: true });

  await phone.setOnline(true);
  expect(getShare(phone, tripId)).toMatchObject({ anonymous: true, isAnonymityPending: false });
});

test('points upload every 10 s while the link is on, and every 60 s after it', async () => {
  const { phone, tripId } = await createSharingPhone();
  expect(await countUploadsPerMinute(phone)).toBe(6);

  await phone.services.shares.revokeShare(tripId);
  expect(await countUploadsPerMinute(phone)).toBe(1);
});

test('points upload every 10 s after a restart in the background', async () => {
  const { phone } = await createSharingPhone();
  await phone.setForeground(false);
  phone.clock.areTimersSuspended = true;
  phone.device.connection.fault = ({ path }) => (path === '/shares' ? 'timeout' : null);
  await phone.restart();
  expect(await countUploadsPerMinute(phone)).toBe(6);
});

test('the recording phone finds another phone’s link from the background', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await phone.setForeground(false);
  await startShare(await createSignedInPhone({ server }), tripId);
  await phone.walk(7);
  expect(await countUploadsPerMinute(phone)).toBe(6);
});

test('a list that predates a revocation does not bring the link back', async () => {
  const { phone, tripId } = await createSharingPhone();
  phone.device.connection.delayResponse = async ({ path }) => {
    if (path !== '/shares') return;
    await phone.services.shares.revokeShare(tripId);
    await flushPromises();
  };
  await phone.services.shares.refreshShares();
  expect(getShare(phone, tripId)).toBeUndefined();
});
