import { POLL_INTERVAL_MS } from '@data/reel/reelRender';

import { flushPromises } from '../../../test/support/fakeClock';
import { createError } from '../../../test/support/fakeTripRoutes';
import { createSignedInPhone } from '../../../test/support/testPhone';
import { classifyReelError } from './reelService';

async function createReelPhone(state: string) {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  const reel = {
    id: 'first',
    tripId,
    state,
    progress: 0.5,
    hasWatermark: true,
    videoUrl: '/video',
  };
  phone.server.routes['POST /trips/{id}/reels'] = () => reel;
  phone.server.routes['GET /reels/{id}'] = () => reel;
  const downloadFile = jest.mocked(phone.adapters.mediaFiles.downloadFile);
  downloadFile.mockImplementation(({ path }) => phone.adapters.files.writeText(path, 'video'));
  const controller = new AbortController();
  const onProgress = jest.fn();
  const request = {
    tripId,
    dayId: null,
    units: 'km',
    title: '../Camino Francés',
    onProgress,
  } as const;
  const prepareReel = () =>
    phone.services.reels.prepareReel({ ...request, signal: controller.signal });
  return { phone, reel, controller, downloadFile, onProgress, prepareReel };
}

test('the render is polled until ready, then downloaded under the trip’s name', async () => {
  const { phone, reel, onProgress, prepareReel } = await createReelPhone('rendering');
  const result = prepareReel();
  await flushPromises();
  reel.state = 'ready';
  await phone.clock.advance(POLL_INTERVAL_MS);
  expect((await result).path).toMatch(/\/reel\/first\/Camino-Francés\.mp4$/);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('an unchanged reel is downloaded once', async () => {
  const { downloadFile, prepareReel } = await createReelPhone('ready');
  await prepareReel();
  await prepareReel();
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('a new reel replaces the previous file', async () => {
  const { phone, reel, prepareReel } = await createReelPhone('ready');
  const { path } = await prepareReel();
  reel.id = 'second';
  await prepareReel();
  expect(await phone.adapters.files.readText(path)).toBeNull();
});

test('an aborted request downloads nothing', async () => {
  const { controller, downloadFile, prepareReel } = await createReelPhone('ready');
  controller.abort();
  await expect(prepareReel()).rejects.toThrow('aborted');
  expect(downloadFile).not.toHaveBeenCalled();
});

test('a failed render is classified as failed', async () => {
  const { prepareReel } = await createReelPhone('failed');
  expect(await prepareReel().catch(classifyReelError)).toBe('failed');
});

test.each([
  [409, 'no_ended_day', 'notUploaded'],
  [429, 'rate_limited', 'rateLimited'],
])('%s %s is classified as %s', async (status, code, expectedProblem) => {
  const { phone, prepareReel } = await createReelPhone('ready');
  phone.server.routes['POST /trips/{id}/reels'] = () => {
    throw createError(status, code);
  };
  expect(await prepareReel().catch(classifyReelError)).toBe(expectedProblem);
});
