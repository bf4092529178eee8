import { DAY_MS } from '@core/durations';
import { MAX_GPX_BYTES } from '@core/gpx/gpxError';
import { parseGpx } from '@core/gpx/parseGpx';
import type { RouteDraft } from '@core/route/importedRoute';

import {
  createGpxText,
  createPointElements,
  createTrackElement,
} from '../../../test/fixtures/gpxText';
import { flushPromises, START_TIME_MS } from '../../../test/support/fakeClock';
import {
  createRecordingPhone,
  createSignedInPhone,
  createTestPhone,
  type TestPhone,
} from '../../../test/support/testPhone';

const DOCUMENT = { uri: 'content://downloads/7', name: 'Ridge Way.GPX' };
const UNTIMED_GPX = createGpxText(createTrackElement(createPointElements('trkpt', 11)));
const DRAFT: RouteDraft = {
  name: 'Ridge',
  lengthM: 1106,
  lines: [
    [
      [10, 0],
      [10, 0.01],
    ],
  ],
};

/** 1.1 km in 11 points. */
function createTimedGpx(startMs: number, intervalMs = 100_000) {
  const getTime = (index: number) =>
    `<time>${new Date(startMs + index * intervalMs).toISOString()}</time>`;
  return createGpxText(createTrackElement(createPointElements('trkpt', 11, getTime)));
}

function provideFile(phone: TestPhone, text: string) {
  jest.mocked(phone.adapters.documents.readBytes).mockResolvedValue(new TextEncoder().encode(text));
}

async function pickRoute(phone: TestPhone) {
  const onSaved = jest.fn();
  provideFile(phone, UNTIMED_GPX);
  jest.mocked(phone.adapters.documents.pickDocument).mockResolvedValue(DOCUMENT);
  await phone.services.gpx.pickRoute(onSaved);
  return onSaved;
}

async function readPastDay(phone: TestPhone, text: string) {
  const { pastDayReader } = phone.services.gpx;
  provideFile(phone, text);
  await pastDayReader.readDocument(DOCUMENT);
  return pastDayReader.store.getState() as any;
}

async function addPastDay(phone: TestPhone, tripId: string) {
  const { result } = await readPastDay(phone, createTimedGpx(START_TIME_MS - DAY_MS));
  await phone.services.gpx.addPastDay(tripId, result);
  await flushPromises();
}

function parseSharedFile(phone: TestPhone) {
  const [path] = jest.mocked(phone.adapters.sharing.shareFile).mock.lastCall!;
  return parseGpx(new TextEncoder().encode(phone.device.disk.files.get(path)));
}

describe('importing a route', () => {
  test('a file opened while signed out is kept through sign-in, named after the file', async () => {
    const phone = createTestPhone();
    const { store } = phone.services.gpx.routeReader;
    provideFile(phone, UNTIMED_GPX);
    const isReady = new Promise((resolve) =>
      store.subscribe(({ status }) => status === 'ready' && resolve(true)),
    );
    jest.mocked(phone.adapters.documents.subscribeToIncomingDocuments).mock.calls[0][0](DOCUMENT);
    await isReady;
    await phone.signIn();
    expect(store.getState()).toMatchObject({ status: 'ready', result: { name: 'Ridge Way' } });
  });

  test('a file over 10 MB is refused without being read', async () => {
    const { adapters, services } = await createSignedInPhone();
    jest.mocked(adapters.documents.getByteCount).mockResolvedValue(MAX_GPX_BYTES + 1);
    await services.gpx.routeReader.readDocument(DOCUMENT);
    expect(services.gpx.routeReader.store.getState()).toMatchObject({
      detail: 'It is larger than 10 MB.',
    });
    expect(adapters.documents.readBytes).not.toHaveBeenCalled();
  });

  test('a route picked for a trip is passed to the callback once saved', async () => {
    const phone = await createSignedInPhone();
    const onSaved = await pickRoute(phone);
    const { routeId } = await phone.services.gpx.saveRoute(DRAFT);
    expect(onSaved).toHaveBeenCalledWith(expect.objectContaining({ id: routeId, name: 'Ridge' }));
  });

  test('the callback of an abandoned import does not receive the next route', async () => {
    const phone = await createSignedInPhone();
    const onSaved = await pickRoute(phone);
    phone.services.gpx.routeReader.reset();
    expect(await phone.services.gpx.saveRoute(DRAFT)).toMatchObject({ hasCallback: false });
    expect(onSaved).not.toHaveBeenCalled();
  });

  test('a cancelled read publishes no result', async () => {
    const phone = await createSignedInPhone();
    const { routeReader } = phone.services.gpx;
    provideFile(phone, UNTIMED_GPX);
    const reading = routeReader.readDocument(DOCUMENT);
    routeReader.reset();
    await reading;
    expect(routeReader.store.getState()).toEqual({ status: 'idle' });
  });
});

describe('adding a past day', () => {
  test('it uploads after an offline restart, in the order of its date', async () => {
    const phone = await createSignedInPhone();
    const tripId = await phone.createTrip();
    const recordedDayId = await phone.recordDay(5);
    await phone.setOnline(false);
    await addPastDay(phone, tripId);
    await phone.restart();
    await phone.setOnline(true);

    const [pastDay, recordedDay] = phone.getTrips().daysByTripId[tripId];
    expect(recordedDay).toMatchObject({ id: recordedDayId, dayNumber: 2 });
    expect(pastDay.totals.distanceM).toBeCloseTo(1106, -1);
    expect(phone.server.days.get(pastDay.id)).toMatchObject({
      state: 'ended',
      finalPointCount: 11,
    });
    expect(phone.server.days.get(pastDay.id)?.points.size).toBe(11);
  });

  test('it leaves the open day recording, and is never sent as the live position', async () => {
    const { phone, server, tripId, dayId } = await createRecordingPhone();
    const onDayStateChange = jest.fn();
    phone.services.events.dayStateChanged.subscribe(onDayStateChange);
    await phone.walk(3);
    await addPastDay(phone, tripId);
    await phone.walk(10);

    expect(phone.getRecording()).toMatchObject({
      openDay: { id: dayId },
      totals: { pointCount: 13 },
    });
    expect(onDayStateChange).not.toHaveBeenCalled();
    const batches = server.requests.filter(({ path }) => path.endsWith('/points'));
    expect(new Set(batches.map(({ path }) => path)).size).toBe(2);
    for (const { body } of batches) expect(body.latestFix.timeMs).toBeGreaterThan(START_TIME_MS);
  });

  test('it takes the time zone of its position, not that of the phone', async () => {
    const phone = await createSignedInPhone();
    const tripId = await phone.createTrip();
    await addPastDay(phone, tripId);
    expect(phone.getTrips().daysByTripId[tripId][0].timeZone).toBe('Africa/Libreville');
  });

  test('the same recording is not added twice', async () => {
    const phone = await createSignedInPhone();
    const tripId = await phone.createTrip();
    await addPastDay(phone, tripId);
    await expect(addPastDay(phone, tripId)).rejects.toThrow('overlaps');
    expect(phone.server.days.size).toBe(1);
  });

  test.each([
    ['no times', UNTIMED_GPX, /have no times/],
    ['future times', createTimedGpx(START_TIME_MS + DAY_MS), /in the future/],
    ['ten days', createTimedGpx(START_TIME_MS - 20 * DAY_MS, DAY_MS), /more than two days/],
  ])('a file with %s is refused with its cause', async (_, text, expectedDetail) => {
    const state = await readPastDay(await createSignedInPhone(), text);
    expect(state).toMatchObject({
      status: 'failed',
      detail: expect.stringMatching(expectedDetail),
    });
  });
});

describe('exporting', () => {
  test('a trip that this phone recorded exports offline, with a line for each day', async () => {
    const phone = await createSignedInPhone();
    await phone.setOnline(false);
    await phone.createTrip('../Camino <1>');
    await phone.recordDay(5);
    await phone.recordDay(7);
    await phone.services.gpx.exportTrip(phone.getTrips().trips[0]);

    expect(await parseSharedFile(phone)).toMatchObject({ pointCount: 12, segmentCount: 2 });
    expect(phone.adapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/gpx-export\/Camino-1\.gpx$/),
      'gpx',
    );
  });

  test('another phone’s day is read from every page of the server’s points', async () => {
    const { phone, server, tripId } = await createRecordingPhone();
    await phone.walk(5);
    await phone.endDay();
    server.routes['GET /days/{id}/points'] = ({ id, query }) => {
      const startIndex = Number(query?.afterSequence);
      const points = [...server.days.get(id)!.points.values()].slice(startIndex, startIndex + 2);
      return { dayId: id, points, nextAfterSequence: points[1]?.sequence ?? null };
    };
    const otherPhone = await createSignedInPhone({ server });
    await otherPhone.services.trips.loadTrip(tripId);
    await otherPhone.services.gpx.exportDay(otherPhone.getTrips().daysByTripId[tripId][0]);
    expect((await parseSharedFile(otherPhone)).pointCount).toBe(5);
  });
});
