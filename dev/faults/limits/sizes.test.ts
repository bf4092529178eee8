import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { encodePolyline } from '@core/geometry/polyline';
import { range } from 'd3-array';

import { createGuardianSettings } from '../../bench/data/safety';
import { createBatch, createPoint } from '../../bench/data/tracks';
import { insertTravellers } from '../../bench/data/travellers';
import { createEntities } from '../api/entities';
import { createImage, createImageForm } from '../images';
import { withCappedStack } from './cappedStack';

const MIB = 1024 * 1024;
/** The boundaries and text parts of a photo's form take less than this. */
const FORM_OVERHEAD_BYTES = 2048;
const ORIGIN = { index: 0, lat: 42, lon: -8, timeMs: Date.now() - 3_600_000 };

const createChange = (fields: object) => ({ changedAtMs: Date.now(), ...fields });
/** Each character takes four bytes, and two UTF-16 units. */
const createText = (length: number) => '🥾'.repeat(length);
const createRoute = (lines: string[]) => ({ name: 'Route', lengthM: 1, lines });
const padJson = (body: object, byteCount: number) => JSON.stringify(body).padEnd(byteCount);
const SHORT_LINE = encodePolyline([
  [0, 0],
  [0.001, 0],
]);

function createPhoto({ tripId, lat, lon }, file: Uint8Array, fields = {}) {
  const takenAt = new Date().toISOString();
  const photo = { id: randomUUID(), tripId, lat, lon, takenAt, source: 'camera', ...fields };
  return ['POST /media', createImageForm(photo, file)];
}

function createLine(pointCount: number) {
  const points = range(pointCount).map((index) => createPoint(ORIGIN, index));
  return encodePolyline(points.map(({ lon, lat }) => [lon, lat]));
}

/** A name, the largest accepted size, a request of a given size, and the code past the limit. */
type Limit = [string, number, (size: number, values) => unknown, string?];

const FIELD_LIMITS: Limit[] = [
  ['display name', 60, (size) => ['PATCH /me', createChange({ displayName: createText(size) })]],
  [
    'trip name',
    60,
    (size, { tripId }) => [`PATCH /trips/${tripId}`, createChange({ name: createText(size) })],
  ],
  [
    'day note',
    5000,
    (size, { dayId }) => [`PATCH /days/${dayId}`, createChange({ note: createText(size) })],
  ],
  [
    'place',
    200,
    (size, { dayId }) => [`PATCH /days/${dayId}`, createChange({ endPlace: createText(size) })],
  ],
  [
    "Guardian's name",
    60,
    (size, values) => [
      `PUT /trips/${values.tripId}/guardian`,
      { ...createGuardianSettings(values), name: createText(size) },
    ],
  ],
  [
    'e-mail address',
    254,
    (size, values) => [
      `PUT /trips/${values.tripId}/guardian`,
      {
        ...createGuardianSettings(values),
        contact: `${'a'.repeat(size - 196)}@${`${'d'.repeat(62)}.`.repeat(3)}a.test`,
      },
    ],
  ],
  [
    'route name',
    200,
    (size) => [
      `PUT /routes/${randomUUID()}`,
      { ...createRoute([SHORT_LINE]), name: createText(size) },
    ],
  ],
  ['route search', 200, (size) => [`GET /routes?search=${encodeURIComponent(createText(size))}`]],
  [
    'closure note',
    280,
    (size, { routeId, lat, lon, image }) => [
      'POST /closures',
      createImageForm(
        {
          id: randomUUID(),
          routeId,
          lat,
          lon,
          createdAt: new Date().toISOString(),
          note: createText(size),
        },
        image,
      ),
    ],
  ],
  [
    'report note',
    500,
    (size, { subject }) => [
      'POST /reports',
      { id: randomUUID(), subject, reason: 'other', note: createText(size) },
    ],
  ],
  [
    'meeting message',
    200,
    (size, { palId }) => ['POST /meet', { id: randomUUID(), palId, message: createText(size) }],
  ],
  [
    'fingerprint',
    512,
    (size, values) => createPhoto(values, values.image, { fingerprint: 'a'.repeat(size) }),
  ],
  [
    'point batch',
    1000,
    (size, { dayId }) => [`POST /days/${dayId}/points`, createBatch(ORIGIN, 0, size)],
  ],
  [
    'points in a day',
    1_000_000,
    (size, { dayId }) => [
      `POST /days/${dayId}/points`,
      createBatch({ ...ORIGIN, lon: -60 }, size - 1, 1),
    ],
  ],
  [
    'passive batch',
    1000,
    (size, { tripId }) => [`POST /trips/${tripId}/passive-points`, createBatch(ORIGIN, 0, size)],
  ],
  ['point page', 5000, (size, { dayId }) => [`GET /days/${dayId}/points?limit=${size}`]],
  ['route page', 200, (size) => [`GET /routes?limit=${size}`]],
  [
    'inbox acknowledgement',
    100,
    (size) => ['POST /inbox/acknowledge', { messageIds: range(size) }],
  ],
];

const BULK_LIMITS: Limit[] = [
  [
    'JSON body',
    MIB / 2,
    (size) => ['PATCH /me', padJson(createChange({}), size)],
    'body_too_large',
  ],
  [
    'route body',
    12 * MIB,
    (size) => [`PUT /routes/${randomUUID()}`, padJson(createRoute([SHORT_LINE]), size)],
    'body_too_large',
  ],
  [
    'route points',
    450_000,
    (size) => [`PUT /routes/${randomUUID()}`, createRoute([createLine(size)])],
  ],
  [
    'route of two-point lines',
    225_000,
    (size) => [`PUT /routes/${randomUUID()}`, createRoute(Array(size).fill(SHORT_LINE))],
  ],
  ...['jpeg', 'png', 'webp'].map((format): Limit => [
    `${format} rows of 8,000 pixels`,
    format === 'webp' ? 3250 : 6500,
    async (size, values) => createPhoto(values, await createImage(format, 8000, size)),
    'image_too_large',
  ]),
];

function checkLimits(name: string, limits: Limit[]) {
  return withCappedStack(name, async (send, stack) => {
    const [owner, pal] = await insertTravellers(stack.database, 2, 'all');
    const { token } = owner;
    const image = await createImage('jpeg');
    const { fieldValues, pathValues } = await createEntities(stack, { owner, pal }, image);
    const body = { answer: 'declined' };
    await stack.http.send(`POST /meet/${pathValues.meet}/answer`, { token, body });

    for (const [limitName, maxSize, createRequest, code = 'invalid_field'] of limits) {
      const sendSize = async (size: number) => {
        const [requestLine, body] = await createRequest(size, { ...fieldValues, image });
        return send({ requestLine, token, body });
      };
      const outcomes = [await sendSize(maxSize + 1), await sendSize(maxSize)];
      expect([limitName, ...outcomes]).toEqual([limitName, code, 'ok']);
    }
  });
}

test('each field is accepted at its limit and refused just past it', () =>
  checkLimits('Fields', FIELD_LIMITS));

test.each(BULK_LIMITS.map((limit) => [limit[0], limit]))(
  '%s: accepted at the limit and refused just past it',
  (name, limit) => checkLimits(name, [limit]),
);

test('a route body full of the shortest points or lines is refused', () =>
  withCappedStack('Densest route', async (send, { database }) => {
    const [{ token }] = await insertTravellers(database, 1);
    const byteCount = 12 * MIB - 100;
    const densestLines = [
      ['??'.repeat(byteCount / 2)],
      Array(Math.floor(byteCount / 7)).fill('????'),
      Array(Math.floor(byteCount / 3)).fill(''),
    ];
    for (const lines of densestLines) {
      const request = {
        requestLine: `PUT /routes/${randomUUID()}`,
        token,
        body: createRoute(lines),
      };
      expect(await send(request)).toBe('invalid_field');
    }
  }));

test('an image request is accepted at 20 MiB, and a longer one is refused before its body', () =>
  withCappedStack('Image body', async (send, { database, server }) => {
    const [owner] = await insertTravellers(database, 1);
    const file = Buffer.concat([await createImage('jpeg')], 20 * MIB - FORM_OVERHEAD_BYTES);
    const [requestLine, body] = createPhoto(owner, file);
    expect(await send({ requestLine, token: owner.token, body })).toBe('ok');

    const headers = { authorization: `Bearer ${owner.token}`, 'content-length': 20 * MIB + 1 };
    const request = createHttpRequest(`${server.url}/media`, { method: 'POST', headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  }));
