import { flushPromises } from '../../../test/support/fakeClock';
import { createRecordingPhone } from '../../../test/support/testPhone';

async function createPhoneWithData() {
  const { phone } = await createRecordingPhone();
  await phone.walk(5);
  return phone;
}

async function deleteAccount(phone) {
  await phone.services.session.deleteAccount();
  await flushPromises();
}

function listAccountPaths({ device: { disk } }) {
  return [...disk.files.keys(), ...disk.values.keys()].filter((path) =>
    path.startsWith('accounts'),
  );
}

test('no file, value or token of the account stays on the phone', async () => {
  const phone = await createPhoneWithData();
  const { user, status } = phone.getSession();
  expect([status, listAccountPaths(phone).length > 0]).toEqual(['signedIn', true]);

  await deleteAccount(phone);
  await phone.walk(5);

  const { files, values, token } = phone.device.disk;
  expect([...files.keys()]).toEqual([]);
  expect([...values].join()).not.toMatch(new RegExp(`${user.id}|${user.email}`));
  expect(token).toBeNull();
  expect(phone.getSession().status).toBe('signedOut');
});

test('tracking and notifications stop', async () => {
  const phone = await createPhoneWithData();
  await deleteAccount(phone);
  expect(phone.device.trackingMode).toBe('off');
  expect(phone.adapters.notifications.cancelAllNotifications).toHaveBeenCalled();
});

test.each(['timeout', 'captivePortal', 'serverError'])(
  'a %s leaves the account and its open day in place',
  async (fault) => {
    const phone = await createPhoneWithData();
    const expectedPaths = listAccountPaths(phone);
    phone.device.connection.fault = fault;

    await expect(deleteAccount(phone)).rejects.toThrow();

    expect(listAccountPaths(phone)).toEqual(expectedPaths);
    expect(phone.getRecording().openDay.state).toBe('recording');
  },
);

test('a deletion whose response was lost can be repeated', async () => {
  const phone = await createPhoneWithData();
  phone.device.connection.fault = 'lostResponse';
  await expect(deleteAccount(phone)).rejects.toThrow();
  phone.device.connection.fault = null;
  await phone.restart();
  expect(phone.getSession().status).toBe('expired');

  await deleteAccount(phone);

  expect(listAccountPaths(phone)).toEqual([]);
});
