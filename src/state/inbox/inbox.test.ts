import { createSignedInPhone, type TestPhone } from '../../../test/support/testPhone';
import { INBOX_POLL_INTERVAL_MS } from './inboxService';

const MESSAGE = { type: 'nearbyAlert', alertId: 'first' } as const;

function setHandler(phone: TestPhone) {
  const handler = jest.fn(async ({ alertId }) => ({
    id: alertId,
    title: 'Title',
    body: 'Body',
    priority: 'normal' as const,
    link: '/',
  }));
  phone.services.inbox.setHandler('nearbyAlert', handler);
  return handler;
}

function getShownIds({ adapters }: TestPhone) {
  return jest.mocked(adapters.notifications.presentNotification).mock.calls.map(([{ id }]) => id);
}

test('shows and acknowledges a message that arrives while the app is open', async () => {
  const phone = await createSignedInPhone();
  setHandler(phone);
  phone.server.inbox.addMessage(MESSAGE);
  await phone.clock.advance(INBOX_POLL_INTERVAL_MS);
  expect(getShownIds(phone)).toEqual(['first']);
  expect(phone.server.inbox.messages).toEqual([]);
});

test('collects in the background only when an upload reports unread messages', async () => {
  const phone = await createSignedInPhone();
  setHandler(phone);
  await phone.setForeground(false);
  await phone.clock.advance(INBOX_POLL_INTERVAL_MS);
  phone.server.inbox.addMessage(MESSAGE);
  await phone.clock.advance(10 * INBOX_POLL_INTERVAL_MS);
  expect(getShownIds(phone)).toEqual([]);
  await phone.services.events.unreadMessagesReported.emit();
  await phone.clock.advance(0);
  expect(getShownIds(phone)).toEqual(['first']);
});

test('does not show a message again after a failed acknowledgement and a restart', async () => {
  const phone = await createSignedInPhone();
  setHandler(phone);
  phone.server.inbox.addMessage(MESSAGE);
  phone.device.connection.fault = ({ path }) => (path.endsWith('acknowledge') ? 'timeout' : null);
  await phone.clock.advance(INBOX_POLL_INTERVAL_MS);
  phone.device.connection.fault = null;
  phone.relaunch();
  setHandler(phone);
  await phone.clock.advance(0);
  expect(getShownIds(phone)).toEqual([]);
  expect(phone.server.inbox.messages).toEqual([]);
});

test('retries a message whose handler failed, without delaying later ones', async () => {
  const phone = await createSignedInPhone();
  setHandler(phone).mockRejectedValueOnce(new Error('No response'));
  phone.server.inbox.addMessage(MESSAGE);
  phone.server.inbox.addMessage({ ...MESSAGE, alertId: 'second' });
  await phone.clock.advance(INBOX_POLL_INTERVAL_MS);
  expect(getShownIds(phone)).toEqual(['second', 'first']);
});

test('acknowledges a message of an unknown type', async () => {
  const phone = await createSignedInPhone();
  phone.server.inbox.addMessage({ type: 'unknown' } as never);
  await phone.clock.advance(INBOX_POLL_INTERVAL_MS);
  expect(phone.server.inbox.messages).toEqual([]);
});

test('a full disk neither repeats a message nor holds up the next', async () => {
  const phone = await createSignedInPhone();
  setHandler(phone);
  phone.device.disk.isFull = true;
  phone.server.inbox.addMessage(MESSAGE);
  phone.server.inbox.addMessage({ ...MESSAGE, alertId: 'second' });
  await phone.clock.advance(2 * INBOX_POLL_INTERVAL_MS);
  expect(getShownIds(phone)).toEqual(['first', 'second']);
});
