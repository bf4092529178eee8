import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createGuardianSettings } from '../../bench/data/safety';
import { insertTravellers } from '../../bench/data/travellers';
import { createNewDay, uploadTrip } from '../../bench/data/uploads';
import { findPalId, moveBeside } from '../api/entities';
import { createImage } from '../images';
import { withCappedStack } from './cappedStack';
import { createPhotoRequest, prepareClosureRequest } from './requests';

const PAL_COUNT = 11;
const email = 'traveller@daymark.test';

async function createImport({ owner }) {
  return createPhotoRequest(owner, await createImage('jpeg'), { source: 'import' });
}

async function createClosure({ http, owner }) {
  return prepareClosureRequest(http, owner, await createImage('jpeg'));
}

async function createReel({ http, owner: { token } }) {
  const trip = await uploadTrip({ http, token }, { dayCount: 1, pointCountPerDay: 10 });
  return [`POST /trips/${trip.id}/reels`, {}];
}

/** Withdraws the previous request, since only one may be open with a pal. */
async function createRepeatedMeeting({ http, owner: { token }, palIds, index }) {
  const getId = (requestIndex: number) => palIds[requestIndex];
  if (index > 0) await http.send(`POST /meet/${getId(index - 1)}/stop`, { token });
  return ['POST /meet', { id: getId(index), palId: palIds[0], message: '' }];
}

function withOwner(name: string, operation, environment?) {
  return withCappedStack(
    name,
    async (send, stack) => {
      const [owner, ...pals] = await insertTravellers(stack.database, PAL_COUNT + 1, 'all');
      await moveBeside(stack, owner, pals);
      const palIds = await Promise.all(pals.map((pal) => findPalId(stack, pal)));
      const sendAsOwner = ([requestLine, body]) => send({ requestLine, token: owner.token, body });
      await operation(sendAsOwner, { ...stack, owner, palIds });
    },
    environment,
  );
}

test.each([
  ['codes to one address', 5, 'rate_limited', () => ['POST /auth/email/start', { email }]],
  [
    'codes for one client',
    30,
    'rate_limited',
    ({ index }) => ['POST /auth/email/start', { email: index + email }],
  ],
  [
    'cheers',
    30,
    'rate_limited',
    ({ palIds }) => ['POST /cheers', { id: randomUUID(), palId: palIds[0] }],
  ],
  [
    'requests to meet',
    10,
    'rate_limited',
    ({ palIds, index }) => ['POST /meet', { id: randomUUID(), palId: palIds[index], message: '' }],
  ],
  ['requests to meet one pal', 3, 'rate_limited', createRepeatedMeeting],
  [
    'open requests with one pal',
    1,
    'already_asked',
    ({ palIds }) => ['POST /meet', { id: randomUUID(), palId: palIds[0], message: '' }],
  ],
  [
    'reports',
    20,
    'too_many_reports',
    ({ palIds }) => [
      'POST /reports',
      { id: randomUUID(), subject: { type: 'pal', id: palIds[0] }, reason: 'other', note: '' },
    ],
  ],
  ['closures', 10, 'rate_limited', createClosure],
  ['renders', 30, 'rate_limited', createReel],
  [
    'new Guardian contacts',
    20,
    'invalid_field',
    ({ owner, index }) => [
      `PUT /trips/${owner.tripId}/guardian`,
      { ...createGuardianSettings(owner), contact: index + email },
    ],
  ],
  ['free imports', 20, 'pro_required', createImport],
])('%s: %i are accepted, and the next gets %s', (name, maxCount, code, createRequest) =>
  withOwner(name, async (send, context) => {
    const outcomes: string[] = [];
    for (let index = 0; index <= maxCount; index++) {
      outcomes.push(await send(await createRequest({ ...context, index })));
    }
    expect(outcomes).toEqual([...Array(maxCount).fill('ok'), code]);
  }),
);

test('a code allows five attempts', () =>
  withOwner('code attempts', async (send) => {
    await send(['POST /auth/email/start', { email }]);
    const outcomes: string[] = [];
    for (let index = 0; index <= 5; index++) {
      outcomes.push(await send(['POST /auth/email/verify', { email, code: 'wrong!' }]));
    }
    expect(outcomes).toEqual([...Array(5).fill('invalid_code'), 'too_many_attempts']);
  }));

test.each([
  ['invitations from one account', 10, (index: number) => index + email],
  ['invitations to one contact', 5, () => email],
])('%s: the one after %i is saved and delayed', (name, maxCount, getContact) =>
  withOwner(name, async (send, { database, http, owner }) => {
    for (let index = 0; index <= maxCount; index++) {
      const size = { dayCount: 0, pointCountPerDay: 0 };
      const trip = await uploadTrip({ http, token: owner.token }, size);
      const body = { ...createGuardianSettings(owner), contact: getContact(index) };
      expect(await send([`PUT /trips/${trip.id}/guardian`, body])).toBe('ok');
    }
    expect(await database.query('SELECT FROM guardians WHERE invited_at > now()')).toHaveLength(1);
  }),
);

test('a second cheer to one person within the hour is accepted and not delivered', () =>
  withOwner('cheers to one person', async (send, { database, palIds: [palId] }) => {
    for (const id of [randomUUID(), randomUUID()]) {
      expect(await send(['POST /cheers', { id, palId }])).toBe('ok');
    }
    expect(await database.query('SELECT FROM cheers WHERE is_delivered')).toHaveLength(1);
  }));

test('a second day that ends within 6 hours sends the Guardian no message', () =>
  withOwner('day ended messages', async (send, { database, owner }) => {
    const settings = { ...createGuardianSettings(owner), notifyDayEnd: true };
    await send([`PUT /trips/${owner.tripId}/guardian`, settings]);
    for (const dayId of [randomUUID(), randomUUID()]) {
      await send([`PUT /days/${dayId}`, createNewDay(owner.tripId, Date.now())]);
      const dayEnd = { state: 'ended', changedAtMs: Date.now() };
      expect(await send([`PATCH /days/${dayId}`, dayEnd])).toBe('ok');
    }
    expect(await database.query("SELECT FROM deliveries WHERE kind = 'day_ended'")).toHaveLength(1);
  }));

/** Starting a sign-in only builds a URL, so the server does not call Apple. */
test('Apple sign-ins: 100 are accepted, and the next gets rate_limited', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'daymark-apple-'));
  const keyPath = path.join(directory, 'key.p8');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  await writeFile(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const environment = {
    APPLE_CLIENT_ID: 'test.daymark',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY_FILE: keyPath,
    APPLE_TEAM_ID: 'team',
  };
  const outcomes: string[] = [];

  await withOwner(
    'Apple sign-ins',
    async (send, { server }) => {
      const request = [
        'POST /auth/apple/start',
        { redirectUri: `${server.url}/auth/apple/return` },
      ];
      for (let index = 0; index <= 100; index++) outcomes.push(await send(request));
    },
    environment,
  ).finally(() => rm(directory, { recursive: true }));

  expect(outcomes).toEqual([...Array(100).fill('ok'), 'rate_limited']);
});
