import { range } from 'd3-array';
import fc from 'fast-check';

import { insertTravellers } from '../../bench/data/travellers';
import { withStack, type Stack } from '../../bench/stack/withStack';
import { createImage } from '../images';
import { printCounts, SEED, selectByScale } from '../scale';
import { sendRequest } from '../sendRequest';
import { createEntities, type Entities } from './entities';
import { OPERATIONS, type Operation } from './operations';
import { generateRequest } from './requests';

const { batchCount, batchSize } = selectByScale({
  quick: { batchCount: 1, batchSize: 10 },
  full: { batchCount: 8, batchSize: 30 },
});
const BAD_WEIGHTS = [6, 2, 0];
const SEEDS_PER_ACCOUNT = 1000;

/** The server's answers when it has no keys for Apple or the stores, so that it calls neither. */
const UNCONFIGURED_CODES = ['apple_unavailable', 'store_not_configured'];
/** These need a secret from outside the server, or a finished render. */
const OPERATIONS_WITHOUT_SUCCESS = [
  'GET /reels/{id}/video',
  'POST /auth/apple',
  'POST /auth/apple/start',
  'POST /auth/email/verify',
  'POST /entitlements/verify',
];
const ENVIRONMENT = { REEL_RENDERS_PER_ACCOUNT: '1', SIGN_IN_SENDS_PER_CLIENT: '100000' };

const isRead = ({ name }: Operation) => name.startsWith('GET ');

/** Adds the entities that are costly, or that would hide the pal from every other operation. */
async function addEntitiesFor({ name }: Operation, { http }: Stack, entities: Entities) {
  const { token, pathValues, fieldValues } = entities;
  const send = (requestLine: string, body?: object) => http.send(requestLine, { token, body });
  if (name.includes(' /reels/')) {
    pathValues.reels = (await send(`POST /trips/${pathValues.trips}/reels`, {})).readJson().id;
  } else if (name.includes('/blocks/')) {
    pathValues.blocks = pathValues.meet;
    await send('POST /blocks', { id: pathValues.blocks, subject: fieldValues.subject });
  } else if (name.includes('{key}')) {
    const prefix = name.includes('/live/') ? 'live' : 'public-trip';
    const page = (await send(`GET /${prefix}/${pathValues[prefix]}`)).readBytes().toString();
    pathValues.key = /\/photos\/([\w-]+)\//.exec(page)?.[1];
  } else if (name === 'POST /meet') {
    await send(`POST /meet/${pathValues.meet}/answer`, { answer: 'declined' });
  } else if (name === 'POST /trips/{id}/reels') {
    fieldValues.dayId = null;
  }
}

test('no generated request causes a server error, and none makes a later read fail', () =>
  withStack(async (stack) => {
    const images = await Promise.all(['jpeg', 'png', 'webp'].map((format) => createImage(format)));
    const writes = OPERATIONS.filter((operation) => !isRead(operation));
    const failures: string[] = [];
    const succeeded = new Set<string>();
    const counts = { operations: OPERATIONS.length, requests: 0, accepted: 0 };
    const seeds = new Map<Entities, number>();

    async function sendRequests(operation: Operation, entities: Entities, badWeight, numRuns) {
      const seed = Number(seeds.get(entities));
      seeds.set(entities, seed + 1);
      const arbitrary = generateRequest(operation, { entities, images, badWeight });
      for (const request of fc.sample(arbitrary, { seed, numRuns })) {
        const { status, code } = await sendRequest(stack.server.url, request);
        counts.requests += 1;
        if (status < 400) {
          counts.accepted += 1;
          succeeded.add(operation.name);
        } else if (status >= 500 && !UNCONFIGURED_CODES.includes(code)) {
          const { requestLine, body } = request;
          const bodyText = body instanceof FormData ? JSON.stringify([...body]) : body;
          failures.push(`${status} ${requestLine} ${bodyText}`);
        }
      }
    }

    async function runBatch(operation: Operation, entities: Entities) {
      await addEntitiesFor(operation, stack, entities);
      for (const weight of BAD_WEIGHTS) await sendRequests(operation, entities, weight, batchSize);
    }

    const travellers = await insertTravellers(
      stack.database,
      2 * batchCount * (writes.length + 1),
      'all',
    );

    /** The seed depends only on `index`, and not on the order in which concurrent work runs. */
    async function createSeededEntities(index: number) {
      const [owner, pal] = travellers.slice(2 * index);
      const entities = await createEntities(stack, { owner, pal }, images[0]);
      seeds.set(entities, SEED + index * SEEDS_PER_ACCOUNT);
      return entities;
    }

    async function runAllOperations(batchIndex: number) {
      let index = batchIndex * (writes.length + 1);
      const sharedEntities = await createSeededEntities(index++);
      for (const read of OPERATIONS.filter(isRead)) await runBatch(read, sharedEntities);
      for (const write of writes) {
        const entities = await createSeededEntities(index++);
        await runBatch(write, entities);
        if (!write.requestBody) continue;
        for (const read of OPERATIONS.filter(isRead)) await sendRequests(read, entities, 0, 1);
      }
    }

    await Promise.all(range(batchCount).map(runAllOperations));

    // SIGTERM would wait for the render in progress.
    await stack.server.stop('SIGKILL');
    const errorLines = stack.server.outputLines.filter((line) => / ERROR |panicked/.test(line));
    expect([...failures, ...errorLines]).toEqual([]);
    const names = OPERATIONS.map(({ name }) => name);
    const unreached = names.filter((name) => !succeeded.has(name));
    expect(unreached.filter((name) => !OPERATIONS_WITHOUT_SUCCESS.includes(name))).toEqual([]);
    printCounts('Bad input', counts);
  }, ENVIRONMENT));
