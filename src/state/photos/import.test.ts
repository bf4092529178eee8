import { DAY_MS, HOUR_MS } from '@core/durations';
import { computeDistanceM } from '@core/geometry/geodesic';

import { flushPromises } from '../../../test/support/fakeClock';
import {
  createPickedPhoto,
  createPickedPhotos,
  importPhotos,
  listImagePaths,
  listPhotos,
  listStatuses,
  setPro,
} from '../../../test/support/photoFixtures';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

const getImport = (phone) => phone.services.photos.store.getState().photoImport;

/** A day of 60 fixes, and a photo without position or offset taken at the 30th. */
async function recordDayWithPhoto() {
  const { phone, server, tripId, dayId } = await createRecordingPhone();
  const fixes = phone.createWalk(60);
  await phone.deliverFixes(fixes);
  await phone.endDay();
  const picked = createPickedPhoto(300, { position: null, utcOffsetMin: null });
  return { phone, server, tripId, dayId, picked, fix: fixes[29] };
}

async function createSecondPhone(server, tripId) {
  server.routes['GET /days/{id}/points'] = ({ id, query: { afterSequence } }) => {
    const points = [...server.days.get(id).points.values()];
    const nextAfterSequence = afterSequence + 20 < points.length ? afterSequence + 20 : null;
    return {
      dayId: id,
      points: points.slice(afterSequence, afterSequence + 20),
      nextAfterSequence,
    };
  };
  const phone = await createSignedInPhone({ server });
  await phone.services.trips.loadTrip(tripId);
  return phone;
}

describe('placement', () => {
  test('a western and southern EXIF position reaches the server', async () => {
    const { phone, server, tripId, dayId } = await createRecordingPhone();
    const position = { lat: -13.16, lon: -72.54 };
    await importPhotos(phone, tripId, [createPickedPhoto(0, { position })]);
    expect([...server.photos.values()]).toMatchObject([{ ...position, dayId }]);
  });

  test('a photo at 0,0 without an offset is placed offline, by its time in the day’s zone', async () => {
    const { phone, tripId, dayId, picked, fix } = await recordDayWithPhoto();
    await phone.setOnline(false);
    phone.clock.timeZone = 'Asia/Kathmandu';
    await importPhotos(phone, tripId, [{ ...picked, position: { lat: 0, lon: 0 } }]);
    expect(listPhotos(phone, tripId)).toMatchObject([
      { dayId, takenAtMs: fix.timeMs, position: { lat: fix.lat, lon: fix.lon } },
    ]);
  });

  test('a second phone places a photo by the server’s points', async () => {
    const { server, tripId, picked, fix } = await recordDayWithPhoto();
    const phone = await createSecondPhone(server, tripId);
    await importPhotos(phone, tripId, [picked]);
    expect(computeDistanceM([...server.photos.values()][0], fix)).toBe(0);
  });

  test('a lookup that needs the server completes after a restart with signal', async () => {
    const { server, tripId, picked, fix } = await recordDayWithPhoto();
    const phone = await createSecondPhone(server, tripId);
    await phone.setOnline(false);
    await importPhotos(phone, tripId, [picked]);
    expect(listStatuses(phone, tripId)).toEqual(['unplaced']);

    await phone.restart();
    await phone.setOnline(true);
    expect(computeDistanceM([...server.photos.values()][0], fix)).toBe(0);
  });

  test('a photo over an hour from the track waits through sign-out until it is placed', async () => {
    const { phone, server, tripId } = await recordDayWithPhoto();
    await importPhotos(phone, tripId, [createPickedPhoto(3 * 3600, { position: null })]);
    expect(phone.getSync()).toMatchObject({ status: 'saved', heldPhotoCount: 1 });
    await phone.services.session.signOut();
    await phone.signIn();

    await phone.services.photos.placePhoto(listPhotos(phone, tripId)[0], { lat: 43, lon: -1 });
    await flushPromises();
    expect([...server.photos.values()]).toMatchObject([{ lat: 43, lon: -1 }]);
  });

  test('a photo between days is placed by trip mode’s points, also after a restart', async () => {
    const phone = await createSignedInPhone();
    const tripId = await phone.services.trips.createTrip({ name: 'Camino', tripMode: true });
    await phone.recordDay(5);
    await phone.clock.advance(3 * HOUR_MS);
    phone.move(2000);
    const fix = phone.createFix({ accuracyM: 200 });
    await phone.deliverFixes([fix]);
    await phone.restart();

    const picked = createPickedPhoto(3 * 3600, { position: null });
    await importPhotos(phone, tripId, [picked]);
    expect(listPhotos(phone, tripId)).toMatchObject([{ position: { lat: fix.lat, lon: fix.lon } }]);
  });

  test('a camera photo takes the current fix, not its EXIF position', async () => {
    const { phone, dayId } = await createRecordingPhone();
    await phone.walk(3);
    const photo = await phone.services.photos.addCameraPhoto(createPickedPhoto(0));
    expect(photo).toMatchObject({ dayId, position: phone.position, source: 'camera' });
  });

  test('a camera photo two hours after the last fix is unplaced', async () => {
    const { phone } = await createRecordingPhone();
    await phone.walk(3);
    await phone.clock.advance(2 * HOUR_MS);
    const picked = createPickedPhoto(0, { position: null });
    expect(await phone.services.photos.addCameraPhoto(picked)).toMatchObject({ position: null });
  });
});

describe('selection', () => {
  test('an unreadable file is reported and the others are imported', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    const picked = createPickedPhotos(3).with(1, createPickedPhoto(9, { uri: 'notes.txt' }));
    await importPhotos(phone, tripId, picked);
    expect(getImport(phone).failures).toEqual([{ photoNumber: 2, cause: 'unreadable' }]);
    expect(server.photos.size).toBe(2);
  });

  test('a photo that is picked again is not imported twice', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    await importPhotos(phone, tripId, createPickedPhotos(1));
    await importPhotos(phone, tripId, [...createPickedPhotos(2), createPickedPhoto(1)]);
    expect(getImport(phone).duplicateCount).toBe(2);
    expect(server.photos.size).toBe(2);
  });

  test('a duplicate that only the server knows is replaced by the server’s photo', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    const secondPhone = await createSecondPhone(server, tripId);
    await importPhotos(phone, tripId, createPickedPhotos(1));
    await importPhotos(secondPhone, tripId, createPickedPhotos(1));
    expect(listPhotos(secondPhone, tripId)).toEqual(listPhotos(phone, tripId));
  });

  test('a stopped import keeps the photos that it has stored', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    const { store, closeImport } = phone.services.photos;
    store.subscribe(({ photoImport }) => {
      if (photoImport?.isRunning && photoImport.processedCount === 2) closeImport();
    });
    await importPhotos(phone, tripId, createPickedPhotos(5));
    expect(server.photos.size).toBe(2);
  });
});

describe('the free limit', () => {
  const countStatus = (phone, tripId, expected) =>
    listStatuses(phone, tripId).filter((status) => status === expected).length;

  test('imports after the 20th stay on the phone and upload with Pro', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    await importPhotos(phone, tripId, createPickedPhotos(23));
    await phone.restart();
    expect(server.requests.filter(({ path }) => path === '/media')).toHaveLength(20);
    expect(countStatus(phone, tripId, 'needsPro')).toBe(3);
    expect(listImagePaths(phone)).toHaveLength(23);

    await setPro(phone, true);
    expect(server.photos.size).toBe(23);
  });

  test('imports that the server refuses after Pro lapsed upload when it is renewed', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    await setPro(phone, true);
    server.users.forEach((user) => Object.assign(user, { isPro: false, proExpiresAt: null }));
    await importPhotos(phone, tripId, createPickedPhotos(23));
    expect(countStatus(phone, tripId, 'needsPro')).toBe(3);

    await setPro(phone, true);
    expect(server.photos.size).toBe(23);
  });

  test('the limit returns when Pro expires offline', async () => {
    const { phone, tripId } = await createRecordingPhone();
    await setPro(phone, true, DAY_MS);
    await phone.setOnline(false);
    await importPhotos(phone, tripId, createPickedPhotos(21));
    expect(countStatus(phone, tripId, 'needsPro')).toBe(0);

    await phone.clock.advance(DAY_MS);
    expect(countStatus(phone, tripId, 'needsPro')).toBe(1);
  });

  test('a camera photo uploads past the waiting imports', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    await importPhotos(phone, tripId, createPickedPhotos(21));
    await phone.walk(6);
    const { id } = await phone.services.photos.addCameraPhoto(createPickedPhoto(99));
    await flushPromises();
    expect(server.photos.has(id)).toBe(true);
  });

  test('deleting an import lets the next one upload', async () => {
    const { phone, tripId } = await createRecordingPhone();
    await importPhotos(phone, tripId, createPickedPhotos(21));
    await phone.services.photos.deletePhoto(listPhotos(phone, tripId)[0]);
    await flushPromises();
    expect(listStatuses(phone, tripId)).toEqual(Array(20).fill('uploaded'));
  });
});
