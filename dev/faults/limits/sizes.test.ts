import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import path from 'node:path';
import { MINUTE_MS } from '@core/durations';
import { decodePolyline, encodePolyline } from '@core/geometry/polyline';
import { range } from 'd3-array';

import { createGuardianSettings } from '../../bench/data/safety';
import { createBatch } from '../../bench/data/tracks';
import { insertTravellers } from '../../bench/data/travellers';
import { getServerExecutable } from '../../bench/stack/releaseServer';
import { createEntities } from '../api/entities';
import { create16BitPng, createImage } from '../images';
import { withCappedStack } from './cappedStack';
import {
  createClosureRequest,
  createDensestLines,
  createLine,
  createPhotoRequest,
  createRouteRequest,
  MIB,
  ORIGIN,
  type RequestParts,
} from './requests';

/** The boundaries and text parts of a photo's form take less than this. */
const FORM_OVERHEAD_BYTES = 2048;
const KM_PER_DEGREE = 111.19508;

const createChange = (fields: object) => ({ changedAtMs: Date.now(), ...fields });
/** Each character takes four bytes, and two UTF-16 units. */
const createText = (length: number) => '🥾'.repeat(length);
const padBody = ([requestLine, body]: RequestParts, byteCount: number) => [
  requestLine,
  JSON.stringify(body).padEnd(byteCount),
];
const SHORT_LINE = encodePolyline([
  [0, 0],
  [0.001, 0],
]);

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
  ['route name', 200, (size) => createRouteRequest([SHORT_LINE], createText(size))],
  [
    'kilometres between route points',
    19_900,
    (size) =>
      createRouteRequest([
        encodePolyline([
          [0, 0],
          [(size - 0.5) / KM_PER_DEGREE, 0],
        ]),
      ]),
  ],
  ['route search', 200, (size) => [`GET /routes?search=${encodeURIComponent(createText(size))}`]],
  [
    'closure note',
    280,
    (size, values) => createClosureRequest(values, values.image, { note: createText(size) }),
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
    (size, values) => createPhotoRequest(values, values.image, { fingerprint: 'a'.repeat(size) }),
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
    (size) => padBody(['PATCH /me', createChange({})], size),
    'body_too_large',
  ],
  [
    'route body',
    12 * MIB,
    (size) => padBody(createRouteRequest([SHORT_LINE]), size),
    'body_too_large',
  ],
  ['route points', 450_000, (size) => createRouteRequest([createLine(size)])],
  ['route of two-point lines', 225_000, (size) => createRouteRequest(Array(size).fill(SHORT_LINE))],
  [
    '16-bit png rows of 8,000 pixels',
    3250,
    (size, values) => createPhotoRequest(values, create16BitPng(8000, size)),
    'image_too_large',
  ],
  ...['jpeg', 'png', 'webp'].map((format): Limit => [
    `${format} rows of 8,000 pixels`,
    format === 'webp' ? 3250 : 6500,
    async (size, values) => createPhotoRequest(values, await createImage(format, 8000, size)),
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
    for (const lines of createDensestLines()) {
      const [requestLine, body] = createRouteRequest(lines);
      expect(await send({ requestLine, token, body })).toBe('invalid_field');
    }
  }));

test('an image request is accepted at 20 MiB, and a longer one is refused before its body', () =>
  withCappedStack('Image body', async (send, { database, server }) => {
    const [owner] = await insertTravellers(database, 1);
    const file = Buffer.concat([await createImage('jpeg')], 20 * MIB - FORM_OVERHEAD_BYTES);
    const [requestLine, body] = createPhotoRequest(owner, file);
    expect(await send({ requestLine, token: owner.token, body })).toBe('ok');

    const headers = { authorization: `Bearer ${owner.token}`, 'content-length': 20 * MIB + 1 };
    const request = createHttpRequest(`${server.url}/media`, { method: 'POST', headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  }));

test('a receipt passes validation at 16,384 bytes and is refused just past it', () =>
  withCappedStack('Receipt', async (send, { database }) => {
    const [{ token }] = await insertTravellers(database, 1);
    const sendReceipt = (byteCount: number) => {
      const body = { store: 'appStore', token: 'a'.repeat(byteCount) };
      return send({ requestLine: 'POST /entitlements/verify', token, body });
    };
    expect(await sendReceipt(16_385)).toBe('invalid_field');
    expect(await sendReceipt(16_384)).toBe('store_not_configured');
  }));

test('an inbox page has 100 messages', () =>
  withCappedStack('Inbox page', async (_send, { database, http }) => {
    const [{ token, userId }] = await insertTravellers(database, 1);
    await database.query(
      `INSERT INTO inbox_messages (user_id, payload, created_at)
       SELECT $1, $2, now() FROM generate_series(1, 101)`,
      [userId, { type: 'alertChanged', alertId: randomUUID() }],
    );
    expect((await http.send('GET /inbox', { token })).readJson().messages).toHaveLength(100);
  }));

test("an imported route's attribution may have 1,000 characters", () =>
  withCappedStack('Attribution', async (_send, { database, directory }) => {
    const filePath = path.join(directory, 'routes.geojson');
    function importRoute(length: number) {
      const properties = { slug: 'route', name: 'Route', attribution: createText(length) };
      const geometry = { type: 'LineString', coordinates: decodePolyline(SHORT_LINE) };
      const features = [{ type: 'Feature', properties, geometry }];
      writeFileSync(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
      const env = { ...process.env, DATABASE_URL: database.url };
      return spawnSync(getServerExecutable(), ['routes', 'import', filePath], { env }).status;
    }
    expect([importRoute(1001), importRoute(1000)]).toEqual([1, 0]);
  }));

// Concurrent, so that its five idle minutes overlap this file's other tests.
test.concurrent('a request whose body stalls gets 408 after 5 minutes', () =>
  withCappedStack('Stalled request', async (_send, { database, server }) => {
    const [{ token }] = await insertTravellers(database, 1);
    const headers = { authorization: `Bearer ${token}`, 'content-length': MIB };
    const options = { method: 'PUT', headers, agent: false };
    const request = createHttpRequest(`${server.url}/routes/${randomUUID()}`, options);
    const startMs = performance.now();
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(408);
    expect(Math.floor((performance.now() - startMs) / MINUTE_MS)).toBe(5);
  }),
);
