import { insertTravellers } from '../../bench/data/travellers';
import { withStack } from '../../bench/stack/withStack';
import { createImage } from '../images';
import { printCounts } from '../scale';
import { sendRequest } from '../sendRequest';
import { readPeakMemoryMb } from './cappedStack';
import { createDensestLines, createPhotoRequest, createRouteRequest, MIB } from './requests';

const ACCOUNT_COUNT = 40;
const MAX_MEMORY_MB = 1500;
const TIMEOUT_MS = 300_000;

test('the largest uploads of 40 accounts at once are all answered under the memory cap', () =>
  withStack(async ({ database, server }) => {
    const owners = await insertTravellers(database, ACCOUNT_COUNT);
    const paddedImage = Buffer.concat([await createImage('jpeg')], 19 * MIB);
    const largestImage = await createImage('png', 8000, 6500);
    const routeBody = JSON.stringify(createRouteRequest(createDensestLines()[2])[1]);

    const uploads = owners.flatMap((owner, index) =>
      [
        createPhotoRequest(owner, index % 10 === 0 ? largestImage : paddedImage),
        [createRouteRequest([])[0], routeBody],
      ].map(([requestLine, body]) =>
        sendRequest(server.url, { requestLine, token: owner.token, body }, TIMEOUT_MS),
      ),
    );

    const statuses = (await Promise.all(uploads)).map(({ status }) => status);
    expect(statuses).toEqual(owners.flatMap(() => [200, 422]));
    const peakMb = readPeakMemoryMb(server.pid);
    printCounts('Concurrent uploads', { 'peak MB': peakMb });
    expect(peakMb).toBeLessThanOrEqual(MAX_MEMORY_MB);
  }));
