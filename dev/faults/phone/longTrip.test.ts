import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@core/durations';
import { sum } from 'd3-array';
import fc from 'fast-check';

import { flushPromises } from '../../../test/support/fakeClock';
import {
  expectServerToMatchPhone,
  finishUploads,
  runStep,
  stepArbitrary,
} from '../../../test/support/phoneSimulation';
import { createTestPhone, type TestPhone } from '../../../test/support/testPhone';
import { createScratchDatabase } from '../../bench/stack/database';
import { createHttpClient } from '../../bench/stack/httpClient';
import { startQuietService } from '../../launcher/quietService';
import { findFreePort } from '../../launcher/ports';
import { createServerControl } from '../../simulator/serverControl';
import { fetchPoints } from '../fetchPoints';
import { printCounts, SEED, selectByScale } from '../scale';
import { createBlockingClient } from './blockingClient';

const { tripCount, maxStepCount, maxBacklogCount } = selectByScale({
  quick: { tripCount: 1, maxStepCount: 4, maxBacklogCount: 60 },
  full: { tripCount: 3, maxStepCount: 10, maxBacklogCount: 3000 },
});
const DAY_COUNT = 30;
const MAX_CLOCK_LAG_MS = 60_000;

const dayArbitrary = fc.record({
  hasSignal: fc.constantFrom(true, true, false),
  /** Fixes that the operating system delivers late, in one batch. */
  backlogCount: fc.integer({ min: 2, max: maxBacklogCount }),
  steps: fc.array(stepArbitrary, { minLength: 2, maxLength: maxStepCount }),
});

const tripArbitrary = fc.record({
  days: fc.array(dayArbitrary, { minLength: DAY_COUNT, maxLength: DAY_COUNT }),
  expiryDayIndex: fc.integer({ min: 1, max: 20 }),
  expiredDayCount: fc.integer({ min: 2, max: 6 }),
});

let url: string;
let database;
let server;
let blockingClient;
let http;

beforeAll(async () => {
  database = await createScratchDatabase();
  const address = `127.0.0.1:${await findFreePort()}`;
  url = `http://${address}`;
  server = await startQuietService({
    name: 'server',
    executable: String(process.env.DEVELOPMENT_SERVER_BINARY),
    args: [],
    environment: { DATABASE_URL: database.url, LISTEN_ADDRESS: address, PUBLIC_URL: url },
    healthUrl: `${url}/health`,
  });
  blockingClient = createBlockingClient(url);
  http = createHttpClient(url);
});

afterAll(async () => {
  http?.close();
  await blockingClient?.close();
  await server?.stop();
  await database?.drop();
});

/** A phone whose requests go to the development server, whose clock follows the phone's. */
async function createConnectedPhone() {
  let serverTimeMs = await createServerControl(url).getNowMs();
  const exchanges: { path: string; token?: string; status: number }[] = [];
  function handleRequest(request) {
    const lagMs = phone.clock.getNowMs() - serverTimeMs;
    if (lagMs > MAX_CLOCK_LAG_MS) {
      const body = { seconds: lagMs / 1000 };
      const response = blockingClient.send({ method: 'POST', path: '/dev/clock/advance', body });
      serverTimeMs = JSON.parse(response.body).nowMs;
    }
    const response = blockingClient.send(request);
    exchanges.push({ ...request, status: response.status });
    return response;
  }
  const phone = createTestPhone({ server: { handleRequest } });
  phone.clock.setNowMs(serverTimeMs);
  await phone.services.ready;
  return { phone, exchanges };
}

async function signIn(phone: TestPhone, email: string) {
  phone.device.connection.fault = null;
  await phone.services.session.requestCode(email);
  const { code } = await createServerControl(url).findSignInCode(email);
  await phone.services.session.verifyCode(email, code);
  await flushPromises();
}

async function recordDay(phone: TestPhone, { hasSignal, backlogCount, steps }) {
  await phone.setOnline(hasSignal);
  await phone.startDay();
  const backlog = phone.createWalk(backlogCount);
  await phone.deliverFixes(backlog);
  const expectedTimes = backlog.slice(1).map(({ timeMs }) => timeMs);
  for (const step of steps) {
    const faults = hasSignal ? step.faults : ['timeout'];
    expectedTimes.push(...(await runStep(phone, { ...step, faults })));
  }
  await phone.endDay();
  return expectedTimes;
}

const trips = fc.sample(fc.noBias(tripArbitrary), { seed: SEED, numRuns: tripCount });

test.each(trips)(
  "30-day trip %# ends with the phone's points and totals on the real server",
  async ({ days, expiryDayIndex, expiredDayCount }) => {
    const { phone, exchanges } = await createConnectedPhone();
    const email = `${randomUUID()}@daymark.test`;
    await signIn(phone, email);
    await phone.services.session.updateProfile({ displayName: 'Traveller' });
    const tripId = await phone.createTrip();

    const startMs = phone.clock.getNowMs();
    const expectedTimes: number[] = [];
    for (const [index, day] of days.entries()) {
      phone.clock.setNowMs(startMs + index * DAY_MS);
      const isExpiryDay = index === expiryDayIndex;
      if (isExpiryDay) await database.query("UPDATE sessions SET expires_at = 'epoch'");
      if (index === expiryDayIndex + expiredDayCount) {
        expect(phone.getSession().status).toBe('expired');
        await signIn(phone, email);
      }
      expectedTimes.push(
        ...(await recordDay(phone, isExpiryDay ? { ...day, hasSignal: true } : day)),
      );
    }
    await phone.setOnline(true);
    await finishUploads(phone);

    const { token } = exchanges.at(-1);
    const trip = (await http.send(`GET /trips/${tripId}`, { token })).readJson();
    const serverDays = await Promise.all(
      trip.days.map(async (day) => ({
        ...day,
        points: await fetchPoints({ http, token }, day.id),
      })),
    );
    expect(serverDays.length).toBeGreaterThanOrEqual(DAY_COUNT);
    expectServerToMatchPhone(phone, { tripId, serverDays, expectedTimes });
    expect(trip.totals.distanceM).toBeCloseTo(sum(serverDays, ({ totals }) => totals.distanceM));
    expect(exchanges.filter(({ status }) => status >= 500)).toEqual([]);
    printCounts('Phone simulation', {
      days: serverDays.length,
      points: sum(serverDays, ({ points }) => points.length),
      requests: exchanges.length,
    });
  },
);
