import { flushPromises } from '../../../test/support/fakeClock';
import { createSignedInPhone } from '../../../test/support/testPhone';

async function createPhoneSignedOutOffline() {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.services.session.signOut();
  await flushPromises();
  return phone;
}

test('a sign-out made offline revokes the session later, also after a restart', async () => {
  const phone = await createPhoneSignedOutOffline();
  await phone.restart();
  expect(phone.getSession().status).toBe('signedOut');

  await phone.setOnline(true);

  expect(phone.server.sessions.size).toBe(0);
  expect(phone.device.disk.token).toBeNull();
});

test('a pending revocation outlives a sign-in and leaves the new session valid', async () => {
  const phone = await createPhoneSignedOutOffline();
  phone.device.connection.fault = ({ path }) => (path === '/auth/session' ? 'timeout' : null);
  await phone.signIn('other@example.com');

  phone.device.connection.fault = null;
  await phone.clock.advance(60_000);
  await phone.restart();

  const emails = [...phone.server.sessions.values()].map(({ email }) => email);
  expect(emails).toEqual(['other@example.com']);
  expect(phone.getSession().status).toBe('signedIn');
});

test("signing in to another account revokes the previous account's session", async () => {
  const phone = await createSignedInPhone();
  await phone.signIn('other@example.com');
  expect(phone.server.sessions.size).toBe(1);
});

test('a token that the server refuses to revoke is deleted', async () => {
  const phone = await createPhoneSignedOutOffline();
  phone.server.routes['DELETE /auth/session'] = () => {
    throw { status: 401, body: { code: 'unauthorized', message: 'unauthorized' } };
  };
  await phone.setOnline(true);
  expect(phone.device.disk.token).toBeNull();
});
