import { flushPromises } from '../../../test/support/fakeClock';
import { createError } from '../../../test/support/fakeTripRoutes';
import {
  createPickedPhoto,
  createPickedPhotos,
  importPhotos,
  listImagePaths,
  listPhotos,
  listStatuses,
  mockPhotoFiles,
  setPro,
} from '../../../test/support/photoFixtures';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

/** Holds the responses of the requests to `pathSuffix`, until the returned function is called. */
function holdResponses(phone, pathSuffix) {
  let release;
  const released = new Promise<void>((resolve) => (release = resolve));
  phone.device.connection.delayResponse = ({ path }) =>
    path.endsWith(pathSuffix) ? released : undefined;
  return async () => {
    release();
    await flushPromises();
  };
}

test('50,000 points and 200 photos of a trip made offline upload in order after a restart', async () => {
  const phone = await createSignedInPhone();
  await setPro(phone, true);
  await phone.setOnline(false);
  const tripId = await phone.createTrip();
  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) await phone.recordDay(5000);
  const picked = Array.from({ length: 200 }, (_, index) => createPickedPhoto(index * 2400));
  await importPhotos(phone, tripId, picked.slice(100));
  await importPhotos(phone, tripId, picked.slice(0, 100).reverse());

  await phone.restart();
  await phone.setOnline(true);

  const { days, photos } = phone.server;
  const times = [...photos.values()].map(({ takenAt }) => takenAt);
  expect(times).toHaveLength(200);
  expect(times).toEqual(times.toSorted());
  expect([...days.values()].map(({ points }) => points.size)).toEqual(Array(10).fill(5000));
  expect(phone.getSync()).toMatchObject({ status: 'saved', refusals: [] });
});

test.each(['timeout', 'captivePortal', 'serverError', 'lostResponse'])(
  'an upload is retried after a %s, without a connectivity event',
  async (fault) => {
    const { phone, server, tripId } = await createRecordingPhone();
    phone.device.connection.fault = fault;
    await importPhotos(phone, tripId, createPickedPhotos(2));
    expect(listStatuses(phone, tripId)).toEqual(['queued', 'queued']);

    phone.device.connection.fault = null;
    await phone.clock.advance(60_000);
    expect(listStatuses(phone, tripId)).toEqual(['uploaded', 'uploaded']);
    expect(server.photos.size).toBe(2);
  },
);

test('queued photos wait through sign-out, and another account never sends them', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  phone.device.connection.fault = ({ path }) => (path === '/media' ? 'timeout' : null);
  await importPhotos(phone, tripId, createPickedPhotos(2));
  await phone.services.session.signOut();
  phone.device.connection.fault = null;

  await phone.signIn('other@example.com');
  await phone.clock.advance(60_000);
  expect(server.photos.size).toBe(0);

  await phone.services.session.signOut();
  await phone.signIn();
  expect(server.photos.size).toBe(2);
});

/** Imports two photos, of which the server refuses the first, and restarts. */
async function importRefusedPhoto() {
  const { phone, server, tripId } = await createRecordingPhone();
  server.routes['POST /media'] = jest
    .fn(server.routes['POST /media'])
    .mockImplementationOnce(() => {
      throw createError(422, 'image_corrupt');
    });
  await importPhotos(phone, tripId, createPickedPhotos(2));
  await phone.restart();
  await phone.services.photos.loadPhotos(tripId);
  return { phone, tripId };
}

test('a refused photo stays with its cause, and holds up no other', async () => {
  const { phone, tripId } = await importRefusedPhoto();
  expect(listPhotos(phone, tripId)).toMatchObject([
    { status: 'refused', refusalCause: 'The file is damaged.' },
    { status: 'uploaded' },
  ]);
});

test('a refused photo uploads when it is retried', async () => {
  const { phone, tripId } = await importRefusedPhoto();
  await phone.services.photos.retryPhoto(listPhotos(phone, tripId)[0]);
  await flushPromises();
  expect(listStatuses(phone, tripId)).toEqual(['uploaded', 'uploaded']);
});

test('a photo whose day another phone deleted is kept, and a retry uploads it', async () => {
  const { phone, server, tripId, dayId } = await createRecordingPhone();
  server.days.delete(dayId);
  await importPhotos(phone, tripId, createPickedPhotos(1));
  expect(listStatuses(phone, tripId)).toEqual(['refused']);

  await phone.services.photos.retryPhoto(listPhotos(phone, tripId)[0]);
  await flushPromises();
  expect([...server.photos.values()]).toMatchObject([{ dayId: null }]);
});

test('a photo deleted during its upload ends up nowhere', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  const release = holdResponses(phone, '/media');
  await importPhotos(phone, tripId, createPickedPhotos(1));
  await phone.services.photos.deletePhoto(listPhotos(phone, tripId)[0]);
  await release();
  expect([server.photos.size, listPhotos(phone, tripId), listImagePaths(phone)]).toEqual([
    0,
    [],
    [],
  ]);
});

test('a photo moved during its upload ends up at the new position', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  const release = holdResponses(phone, '/media');
  await importPhotos(phone, tripId, createPickedPhotos(1));
  await phone.services.photos.placePhoto(listPhotos(phone, tripId)[0], { lat: 1, lon: 2 });
  await release();
  expect([...server.photos.values()]).toMatchObject([{ lat: 1, lon: 2 }]);
});

test('a list that predates an upload does not remove the photo', async () => {
  const { phone, tripId } = await createRecordingPhone();
  const release = holdResponses(phone, '/photos');
  void phone.services.photos.loadPhotos(tripId);
  await flushPromises();
  await importPhotos(phone, tripId, createPickedPhotos(1));
  await release();
  expect(listStatuses(phone, tripId)).toEqual(['uploaded']);
  expect(listImagePaths(phone)).toHaveLength(1);
});

test.each(['day', 'trip'])('deleting the %s removes its photos from the phone', async (parent) => {
  const { phone, tripId } = await createRecordingPhone();
  await phone.walk(3);
  await phone.endDay();
  await importPhotos(phone, tripId, createPickedPhotos(1));
  await phone.setOnline(false);
  await importPhotos(phone, tripId, createPickedPhotos(2));

  const { trips } = phone.services;
  const [day] = phone.getTrips().daysByTripId[tripId];
  await (parent === 'day' ? trips.deleteDay(day) : trips.deleteTrip(tripId));
  expect(listPhotos(phone, tripId)).toEqual([]);

  await phone.setOnline(true);
  expect(listImagePaths(phone)).toEqual([]);
  expect(phone.services.session.countUnsentItems()).toBe(0);
});

test('a second phone downloads a thumbnail once and lists the photo offline', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await importPhotos(phone, tripId, createPickedPhotos(1));
  const secondPhone = await createSignedInPhone({ server });
  mockPhotoFiles(secondPhone);
  await secondPhone.services.photos.loadPhotos(tripId);
  const [photo] = listPhotos(secondPhone, tripId);
  const loadUri = () =>
    secondPhone.services.photos.loadImageUri(photo, 'thumbnail', new AbortController().signal);

  const uris = await Promise.all([loadUri(), loadUri()]);
  expect(uris).toEqual(Array(2).fill(`file:///${listImagePaths(secondPhone)[0]}`));
  expect(secondPhone.adapters.mediaFiles.downloadFile).toHaveBeenCalledTimes(1);

  await secondPhone.setOnline(false);
  await secondPhone.restart();
  await secondPhone.services.photos.loadPhotos(tripId);
  expect(listPhotos(secondPhone, tripId)).toEqual([photo]);
});
