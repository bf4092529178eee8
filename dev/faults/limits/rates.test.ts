import { randomUUID } from 'node:crypto';

import { createGuardianSettings } from '../../bench/data/safety';
import { insertTravellers } from '../../bench/data/travellers';
import { uploadTrip } from '../../bench/data/uploads';
import { encodeLine, findPalId, moveBeside } from '../api/entities';
import { createImage, createImageForm } from '../images';
import { withCappedStack } from './cappedStack';

const PAL_COUNT = 11;
const email = 'traveller@daymark.test';

async function createPhoto({ owner: { tripId, lat, lon } }) {
  const takenAt = new Date().toISOString();
  const photo = { id: randomUUID(), tripId, lat, lon, takenAt, source: 'import' };
  return ['POST /media', createImageForm(photo, await createImage('jpeg'))];
}

async function createClosure({ http, owner }) {
  const { token, tripId: routeId, lat, lon } = owner;
  const body = { name: 'Route', lengthM: 800, lines: [encodeLine(owner)] };
  await http.send(`PUT /routes/${routeId}`, { token, body });
  const closure = { id: randomUUID(), routeId, lat, lon, createdAt: new Date().toISOString() };
  return ['POST /closures', createImageForm(closure, await createImage('jpeg'))];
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

function withOwner(name: string, operation) {
  return withCappedStack(name, async (send, stack) => {
    const [owner, ...pals] = await insertTravellers(stack.database, PAL_COUNT + 1, 'all');
    await moveBeside(stack, owner, pals);
    const palIds = await Promise.all(pals.map((pal) => findPalId(stack, pal)));
    const sendAsOwner = ([requestLine, body]) => send({ requestLine, token: owner.token, body });
    await operation(sendAsOwner, { ...stack, owner, palIds });
  });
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
  ['free imports', 20, 'pro_required', createPhoto],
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
