import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';
import { SIGN_IN_CODE } from '../../../test/support/fakeServer';
import {
  createRecordingPhone,
  createSignedInPhone,
  createTestPhone,
} from '../../../test/support/testPhone';
import { createQueryClient } from './queryClient';

test.each(['/', '/record', '/settings', '/trips/new', '/trips/1', '/days/1'])(
  '%s leads to Sign-in while signed out',
  async (path) => {
    await renderApp(createTestPhone(), path);
    expect(screen).toHavePathname('/sign-in');
  },
);

test('an unknown link offers a way back', async () => {
  await renderApp(await createSignedInPhone(), '/unknown');
  await pressButton('Back to Daymark');
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

test("the open-day pill shows the day's distance and opens Record", async () => {
  const { phone } = await createRecordingPhone();
  await phone.deliverFixes(phone.createWalk(81));
  await renderApp(phone, '/');
  await pressButton('Day 1, recording, 1.0 km. Open Record');
  expect(screen).toHavePathname('/record');
});

test('signing out empties the query cache', async () => {
  const { session } = (await createSignedInPhone()).services;
  const queryClient = createQueryClient(session);
  queryClient.setQueryData(['inbox'], ['message']);
  await session.signOut();
  expect(queryClient.getQueryData(['inbox'])).toBeUndefined();
});

describe('an expired session', () => {
  async function expireSession(phone) {
    phone.server.sessions.clear();
    await phone.walk(3);
    await phone.services.sync.flushUploads();
  }

  async function expireSessionOnRecord() {
    const { phone } = await createRecordingPhone();
    await renderApp(phone, '/record');
    await runInApp(() => expireSession(phone));
    return phone;
  }

  test('opens Sign-in, which says that recording continues', async () => {
    await expireSessionOnRecord();
    expect(screen.getByText(/Day 1 is still recording/)).toBeOnTheScreen();
  });

  test('opens Sign-in at launch too', async () => {
    const { phone } = await createRecordingPhone();
    await expireSession(phone);
    await phone.restart();
    await renderApp(phone, '/');
    expect(screen).toHavePathname('/sign-in');
  });

  test('leaves the recording controls reachable without signing in', async () => {
    const phone = await expireSessionOnRecord();
    await pressButton('Not now');
    await pressButton('Pause');
    expect(phone.getRecording().openDay.state).toBe('paused');
  });

  test('returns to the previous screen after signing in', async () => {
    await expireSessionOnRecord();
    await pressButton('Continue with e-mail');
    await pressButton('Send code');
    await typeText('Six-digit code', SIGN_IN_CODE);
    expect(screen).toHavePathname('/record');
  });
});
