import { createPalsPhone, PAL } from '../../../test/support/fakePals';
import { createError } from '../../../test/support/fakeTripRoutes';
import type { TestPhone } from '../../../test/support/testPhone';

function getState({ services }: TestPhone) {
  return services.pals.store.getState();
}

async function collectNotifications({ services, adapters, clock }: TestPhone) {
  await services.events.unreadMessagesReported.emit();
  await clock.advance(0);
  return jest.mocked(adapters.notifications.presentNotification).mock.calls.map(([shown]) => shown);
}

test('a cheer reaches a locked phone as a notification', async () => {
  const { phone, server, data } = await createPalsPhone();
  await phone.setForeground(false);
  data.addCheer({ name: 'Traveller', isAnonymous: true });
  server.inbox.addMessage({ type: 'cheered', cheerId: 'cheer-1' });

  expect(await collectNotifications(phone)).toMatchObject([
    { title: 'A traveller cheered you on', link: '/pals/inbox' },
  ]);
});

test('a request’s notification leaves out its message', async () => {
  const { phone, server, data } = await createPalsPhone();
  server.inbox.addMessage({ type: 'meetRequested', requestId: data.addRequest().id });

  const notifications = await collectNotifications(phone);

  expect(notifications).toMatchObject([{ title: 'Jonas asked to meet' }]);
  expect(JSON.stringify(notifications)).not.toContain('Tea?');
});

test('a request that was withdrawn before it was collected shows nothing', async () => {
  const { phone, server, data } = await createPalsPhone();
  const requestId = data.addRequest({ state: 'expired' }).id;
  server.inbox.addMessage({ type: 'meetRequested', requestId });

  expect(await collectNotifications(phone)).toEqual([]);
  expect(server.inbox.messages).toEqual([]);
});

test('a meeting can be stopped offline after a restart, and is pending until it is sent', async () => {
  const { phone, data } = await createPalsPhone();
  const request = data.addRequest({ state: 'accepted' });
  await phone.services.pals.refreshInbox();
  await phone.setOnline(false);
  await phone.restart();

  await phone.services.pals.stopMeeting(request.id);
  await phone.restart();
  expect(getState(phone)).toMatchObject({
    hasUnsentPrivacyChange: true,
    requests: [{ state: 'accepted', isStopPending: true }],
  });

  await phone.setOnline(true);
  await phone.clock.advance(60_000);
  expect(request.state).toBe('ended');
  expect(getState(phone)).toMatchObject({
    hasUnsentPrivacyChange: false,
    requests: [{ state: 'ended' }],
  });
});

test('accepting offline fails, and is not sent later', async () => {
  const { phone, data } = await createPalsPhone();
  const request = data.addRequest();
  await phone.setOnline(false);

  await expect(phone.services.pals.acceptRequest(request.id)).rejects.toThrow();

  await phone.setOnline(true);
  expect(request.state).toBe('pending');
});

test.each([
  ['a cheer', (pals) => pals.sendCheer(PAL.id)],
  ['a request', (pals) => pals.askToMeet({ id: 'request-2', palId: PAL.id, message: '' })],
  ['an acceptance', (pals) => pals.acceptRequest('request-1')],
])('%s is not sent while "Hide my name" is unsent', async (_, sendAction) => {
  const { phone, server, data } = await createPalsPhone();
  data.addRequest();
  server.routes['PATCH /me'] = () => {
    throw createError(503, 'unavailable');
  };
  await phone.services.session.updateProfile({ anonymousDefault: true });

  await expect(sendAction(phone.services.pals)).rejects.toThrow('privacy command');

  expect(server.requests.filter(({ path }) => /^\/(cheers|meet)/.test(path))).toEqual([]);
});

test('blocking a pal offline removes their request at once', async () => {
  const { phone, data } = await createPalsPhone();
  const { palId } = data.addRequest();
  await phone.services.pals.refreshInbox();
  await phone.setOnline(false);

  await phone.services.pals.blockAuthor({ type: 'pal', id: palId });

  expect(getState(phone)).toMatchObject({ requests: [], blocks: [{ createdAtMs: null }] });
});

test('a cheer stays read after a refresh', async () => {
  const { phone, data } = await createPalsPhone();
  data.addCheer();
  await phone.services.pals.refreshInbox();
  await phone.services.pals.markCheersRead();
  data.addCheer({ id: 'cheer-2' });

  await phone.services.pals.refreshInbox();

  expect(getState(phone).cheers.map(({ isRead }) => isRead)).toEqual([true, false]);
});

test('the next account sees nothing of the previous one’s inbox', async () => {
  const { phone, data } = await createPalsPhone();
  data.addRequest();
  await phone.services.pals.refreshInbox();

  await phone.signIn('other@example.com');

  expect(getState(phone).requests).toEqual([]);
});
