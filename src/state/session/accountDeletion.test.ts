import { MINUTE_MS } from '@core/durations';

import { flushPromises } from '../../../test/support/fakeClock';
import { createGuardedPhone, sendSos } from '../../../test/support/guardedPhone';
import {
  createPickedPhotos,
  importPhotos,
  mockPhotoFiles,
} from '../../../test/support/photoFixtures';

async function createPhoneWithData() {
  const { phone, tripId } = await createGuardedPhone();
  await phone.walk(5);
  mockPhotoFiles(phone);
  await importPhotos(phone, tripId, createPickedPhotos(2));
  await sendSos(phone);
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
  expect([...values].join()).not.toMatch(new RegExp(`${user.id}|@example.com`));
  expect(token).toBeNull();
  expect(phone.getSession().status).toBe('signedOut');
});

test('tracking and notifications stop', async () => {
  const phone = await createPhoneWithData();
  await deleteAccount(phone);
  expect(phone.device.trackingMode).toBe('off');
  const { cancelAllNotifications, scheduleNotification } = phone.adapters.notifications;
  const lastScheduleOrder = scheduleNotification.mock.invocationCallOrder.at(-1);
  expect(cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(lastScheduleOrder);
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

test('the deletion request has a five-minute timeout, since a large account is slow', async () => {
  const phone = await createPhoneWithData();

  await deleteAccount(phone);

  expect(phone.server.requests).toContainEqual(
    expect.objectContaining({ method: 'DELETE', path: '/me', timeoutMs: 5 * MINUTE_MS }),
  );
});
