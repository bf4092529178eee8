import type { PickedPhoto } from '@adapters/photos';
import { DAY_MS } from '@core/durations';

import { flushPromises } from './fakeClock';
import type { TestPhone } from './testPhone';

/** A library image with an EXIF position, taken `index` seconds after the test's start. */
export function createPickedPhoto(index: number, overrides: Partial<PickedPhoto> = {}) {
  return {
    uri: `file:///picked/${index}.jpg`,
    sourceId: `asset-${index}`,
    position: { lat: 42.8, lon: -1.6 },
    localTime: new Date(Date.UTC(2026, 4, 4, 8, 0, index)).toISOString().slice(0, 19),
    utcOffsetMin: 120,
    ...overrides,
  };
}

export function createPickedPhotos(count: number) {
  return Array.from({ length: count }, (_, index) => createPickedPhoto(index));
}

/** Makes this run's adapters write to the phone's disk. A URI ending in `.txt` is unreadable. */
export function mockPhotoFiles({ adapters }: TestPhone) {
  jest.mocked(adapters.photos.storePhoto).mockImplementation(async ({ uri }, path) => {
    if (uri.endsWith('.txt')) throw new Error('The image cannot be decoded');
    await adapters.files.writeText(path, uri);
    return { byteCount: uri.length, widthPx: 400, heightPx: 300 };
  });
  jest
    .mocked(adapters.mediaFiles.downloadFile)
    .mockImplementation(({ url, path }) => adapters.files.writeText(path, url));
}

export async function importPhotos(phone: TestPhone, tripId: string, picked: PickedPhoto[]) {
  mockPhotoFiles(phone);
  await phone.services.photos.importPhotos(tripId, picked);
  await flushPromises();
}

export function listPhotos(phone: TestPhone, tripId: string) {
  return phone.services.photos.store.getState().photosByTripId[tripId] ?? [];
}

export function listStatuses(phone: TestPhone, tripId: string) {
  return listPhotos(phone, tripId).map(({ status }) => status);
}

export function listImagePaths(phone: TestPhone) {
  return [...phone.device.disk.files.keys()].filter((path) => path.endsWith('.jpg'));
}

export async function setPro(phone: TestPhone, isPro: boolean, durationMs = 30 * DAY_MS) {
  const proExpiresAt = isPro ? new Date(phone.clock.getNowMs() + durationMs).toISOString() : null;
  phone.server.users.forEach((user) => Object.assign(user, { isPro, proExpiresAt }));
  await phone.services.session.refreshUser();
  await flushPromises();
}
