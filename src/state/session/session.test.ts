import { flushPromises } from '../../../test/support/fakeClock';
import { SIGN_IN_CODE } from '../../../test/support/fakeServer';
import {
  createRecordingPhone,
  createSignedInPhone,
  createTestPhone,
  TEST_EMAIL,
} from '../../../test/support/testPhone';
import { getErrorMessage } from '../errorMessage';

test('a new account needs a profile, and is then signed in across restarts', async () => {
  const phone = createTestPhone();
  expect(phone.getSession().status).toBe('loading');
  await phone.services.ready;
  expect(phone.getSession().status).toBe('signedOut');

  await phone.services.session.requestCode(TEST_EMAIL);
  await phone.services.session.verifyCode(TEST_EMAIL, SIGN_IN_CODE);
  expect(phone.getSession().status).toBe('needsProfile');

  await phone.services.session.updateProfile({ displayName: 'Traveller', units: 'mi' });
  await phone.restart();
  expect(phone.getSession()).toMatchObject({ status: 'signedIn', user: { units: 'mi' } });
});

test('a wrong code is explained', async () => {
  const { services } = createTestPhone();
  await services.ready;
  const message = await services.session.verifyCode(TEST_EMAIL, '000000').catch(getErrorMessage);
  expect(message).toBe('That code is not right. Check it and try again.');
});

test('a profile change made offline applies at once and uploads later', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.services.session.updateProfile({ units: 'mi' });
  expect(phone.getSession().user?.units).toBe('mi');
  await phone.setOnline(true);
  expect(phone.server.users.get(TEST_EMAIL)?.units).toBe('mi');
  expect(phone.getSession().user?.units).toBe('mi');
});

test('after a 401 recording continues, and signing in again uploads everything', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  server.sessions.clear();
  await phone.walk(10);
  await phone.restart();
  await phone.walk(10);
  expect(phone.getSession().status).toBe('expired');

  await phone.signIn();
  expect(phone.getSession().status).toBe('signedIn');
  expect(server.days.get(dayId)?.points.size).toBe(20);
});

test('a late 401 for a replaced token does not end the new session', async () => {
  const { phone, server } = await createRecordingPhone();
  let deliverResponse = () => {};
  server.sessions.clear();
  phone.device.connection.delayResponse = () =>
    new Promise((resolve) => (deliverResponse = resolve));
  await phone.walk(2);
  phone.device.connection.delayResponse = null;
  await phone.signIn();
  deliverResponse();
  await flushPromises();
  expect(phone.getSession().status).toBe('signedIn');
});

test('another account never receives unsent data, which waits for its owner', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  server.sessions.clear();
  await phone.walk(10);
  await phone.signIn('other@example.com');
  await phone.clock.advance(300_000);

  const requestsOfOther = server.requests.filter(({ token = '' }) => server.sessions.has(token));
  expect(requestsOfOther.filter(({ path }) => path.includes(dayId))).toEqual([]);
  expect(phone.getTrips().trips).toEqual([]);
  expect(phone.device.trackingMode).toBe('off');

  await phone.services.session.signOut();
  await phone.signIn();
  expect(server.days.get(dayId)).toMatchObject({ state: 'ended', finalPointCount: 10 });
  expect(server.days.get(dayId)?.points.size).toBe(10);
});

test('a kill between storing a new token and its session sends nothing as the wrong account', async () => {
  const phone = await createSignedInPhone();
  phone.server.sessions.clear();
  await phone.createTrip();
  phone.device.disk.writeCountUntilKill = 1;
  void phone.signIn('other@example.com');
  await flushPromises();
  await phone.restart();

  expect(phone.server.trips.size).toBe(0);
  expect(phone.getSession().status).toBe('expired');
});

test('an unreadable keychain delays uploads and does not sign out', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  phone.device.disk.isKeychainLocked = true;
  await phone.restart();
  await phone.walk(10);
  expect(phone.getSession().status).toBe('signedIn');
  expect(server.days.get(dayId)?.points.size).toBe(0);

  phone.device.disk.isKeychainLocked = false;
  await phone.clock.advance(60_000);
  expect(server.days.get(dayId)?.points.size).toBe(10);
});

test('sign-out uploads the open day, revokes the session and removes the data', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.walk(5);
  await phone.services.session.signOut();
  await phone.clock.advance(300_000);

  const { files, values, token } = phone.device.disk;
  expect(server.days.get(dayId)).toMatchObject({ state: 'ended', finalPointCount: 5 });
  expect(server.sessions.size).toBe(0);
  expect([...files.keys(), ...values.keys()].filter((name) => name.includes('accounts'))).toEqual(
    [],
  );
  expect(token).toBeNull();
  expect(phone.getSession()).toEqual({ status: 'signedOut', user: null });
});

test('sign-out keeps unsent data for the next sign-in', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.setOnline(false);
  await phone.walk(5);
  expect(phone.services.session.countUnsentItems()).toBe(5);
  await phone.services.session.signOut();

  await phone.setOnline(true);
  await phone.signIn();
  expect(server.days.get(dayId)?.points.size).toBe(5);
});

test('sign-out keeps the data while another queue has pending items', async () => {
  const phone = await createSignedInPhone();
  await phone.services.getAccount()?.storage.getFile('photo.json').write('pending');
  phone.services.sync.addPendingCounter(() => 1);
  await phone.services.session.signOut();
  await phone.signIn();
  expect(await phone.services.getAccount()?.storage.getFile('photo.json').read()).toBe('pending');
});
