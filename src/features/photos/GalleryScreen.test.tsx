import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import {
  createPickedPhoto,
  createPickedPhotos,
  mockPhotoFiles,
} from '../../../test/support/photoFixtures';
import { createRecordingPhone } from '../../../test/support/testPhone';

async function renderImport(photos) {
  const setup = await createRecordingPhone();
  mockPhotoFiles(setup.phone);
  setup.phone.adapters.photos.pickPhotos.mockResolvedValue({ status: 'selected', photos });
  await renderApp(setup.phone, `/trips/${setup.tripId}`);
  await pressButton('Import photos');
  return setup;
}

async function createPhoneWithManyPhotos() {
  const setup = await createRecordingPhone();
  const { server, tripId, dayId } = setup;
  for (let index = 0; index < 2000; index += 1) {
    const takenAt = new Date(Date.UTC(2026, 4, 4, 6, 0, index)).toISOString();
    const position = { lat: 42.8, lon: -1.6 + index / 1000 };
    server.photos.set(`${index}`, { id: `${index}`, tripId, dayId, takenAt, ...position });
  }
  return setup;
}

test('an import names the file that failed', async () => {
  await renderImport([createPickedPhoto(0), createPickedPhoto(1, { uri: 'notes.txt' })]);

  expect(screen.getByText('1 photo added')).toBeOnTheScreen();
  expect(screen.getByText(/^File 2 of those you chose: not a picture/)).toBeOnTheScreen();
});

test('the 21st import opens the paywall once, and the gallery says what waits', async () => {
  await renderImport(createPickedPhotos(22));
  expect(screen).toHavePathnameWithParams(expect.stringMatching(/^\/pro\?.*reason=photos/));

  await runInApp(router.back);
  expect(screen.getByText('2 photos waiting for Pro')).toBeOnTheScreen();
});

test('an unplaced photo uploads at the position that the user taps', async () => {
  const { phone, server } = await renderImport([createPickedPhoto(0, { position: null })]);
  await pressButton('Place');

  const [{ onPress }] = phone.adapters.MapView.mock.calls.findLast(([props]) => props.onPress);
  await runInApp(() => onPress({ lat: -17, lon: 181 }));
  await pressButton('Place here');

  expect([...server.photos.values()]).toMatchObject([{ lat: -17, lon: -179 }]);
});

test('all unplaced photos can be given one position', async () => {
  const photos = [0, 1, 2].map((index) => createPickedPhoto(index, { position: null }));
  const { phone, server, tripId } = await renderImport(photos);
  await pressButton('Place');

  const [{ onPress }] = phone.adapters.MapView.mock.calls.findLast(([props]) => props.onPress);
  await runInApp(() => onPress({ lat: 43, lon: -2 }));
  await pressButton('Place all 3 here');

  expect([...server.photos.values()]).toMatchObject(Array(3).fill({ lat: 43, lon: -2 }));
  expect(screen).toHavePathname(`/trips/${tripId}/photos`);
});

test('a gallery of 2,000 photos downloads only the first rows', async () => {
  const { phone, tripId } = await createPhoneWithManyPhotos();
  await renderApp(phone, `/trips/${tripId}/photos`);

  expect(screen.getByText(/2,000 photos/)).toBeOnTheScreen();
  expect(phone.adapters.mediaFiles.downloadFile.mock.calls.length).toBeLessThan(60);
});

test('the gallery reuses the list that the trip’s screen fetched', async () => {
  const { phone, tripId } = await createPhoneWithManyPhotos();
  await renderApp(phone, `/trips/${tripId}`);
  const loadPhotos = jest.spyOn(phone.services.photos, 'loadPhotos');

  await runInApp(() => router.navigate(`/trips/${tripId}/photos`));

  expect(screen).toHavePathname(`/trips/${tripId}/photos`);
  expect(loadPhotos).not.toHaveBeenCalled();
});

test('a map of 2,000 photos has pins only near its viewport', async () => {
  const { phone } = await createPhoneWithManyPhotos();
  await renderApp(phone, '/record');
  const getMapProps = () => phone.adapters.MapView.mock.lastCall[0];

  await runInApp(() =>
    getMapProps().onViewportChange({ center: { lat: 42.8, lon: -1 }, zoom: 14 }),
  );

  const pins = getMapProps().markers.filter(({ id }) => id.startsWith('photo-'));
  expect(pins.length).toBeGreaterThan(3);
  expect(pins.length).toBeLessThan(20);
});

test('a denied camera offers the system settings', async () => {
  const { phone } = await createRecordingPhone();
  phone.adapters.photos.takePhoto.mockResolvedValue({ status: 'denied', canAskAgain: false });
  await renderApp(phone, '/record');

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(phone.adapters.system.openAppSettings).toHaveBeenCalled();
});
