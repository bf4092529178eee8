import { createError } from '../../../test/support/fakeTripRoutes';
import {
  createRecordingPhone,
  createSignedInPhone,
  type TestPhone,
} from '../../../test/support/testPhone';

/** As after a power cut, which removes the end of a file that was not yet flushed. */
function truncatePointLog({ device }: TestPhone, pointCount: number) {
  for (const [path, text] of device.disk.files) {
    if (!path.includes('.points')) continue;
    const lines = text.split('\n').slice(0, pointCount + 1);
    device.disk.files.set(path, lines.join('\n'));
  }
}

test('finalPointCount excludes the unsent points that an ended day lost', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.setOnline(false);
  await phone.walk(10);
  await phone.endDay();
  truncatePointLog(phone, 6);
  await phone.restart();
  await phone.setOnline(true);

  expect(server.days.get(dayId)?.points.size).toBe(6);
  expect(server.days.get(dayId)).toMatchObject({ state: 'ended', finalPointCount: 6 });
});

test('finalPointCount excludes the unsent points that were lost during a pause', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.setOnline(false);
  await phone.walk(10);
  await phone.services.recording.pauseDay();
  truncatePointLog(phone, 6);
  await phone.restart();
  await phone.services.recording.resumeDay();
  await phone.walk(5);
  await phone.setOnline(true);
  await phone.endDay();

  expect(server.days.get(dayId)?.points.size).toBe(11);
  expect(server.days.get(dayId)?.finalPointCount).toBe(11);
});

test('a day in a time zone that the server refuses is stored at the nearest whole-hour offset', async () => {
  const phone = await createSignedInPhone();
  const { routes, days } = phone.server;
  const createDay = routes['PUT /days/{id}'];
  routes['PUT /days/{id}'] = (input) => {
    if (input.body.timeZone !== 'Asia/Kathmandu') return createDay(input);
    throw { status: 422, body: { code: 'invalid_field', message: 'unknown', field: 'timeZone' } };
  };
  phone.clock.timeZone = 'Asia/Kathmandu';
  await phone.createTrip();
  const dayId = await phone.recordDay(5);

  expect(days.get(dayId)).toMatchObject({ timeZone: 'Etc/GMT-6', state: 'ended' });
  expect(days.get(dayId)?.points.size).toBe(5);
  expect(phone.getSync().refusals).toEqual([]);
});

test('a day whose creation was refused uploads once the server accepts it', async () => {
  const phone = await createSignedInPhone();
  const { routes, days } = phone.server;
  const createDay = routes['PUT /days/{id}'];
  routes['PUT /days/{id}'] = () => {
    throw createError(422, 'invalid_field');
  };
  await phone.createTrip();
  const dayId = await phone.recordDay(5);

  routes['PUT /days/{id}'] = createDay;
  await phone.setForeground(true);
  await phone.setForeground(true);

  expect(days.get(dayId)).toMatchObject({ state: 'ended', finalPointCount: 5 });
  expect(days.get(dayId)?.points.size).toBe(5);
});

test('a day that the server has lost is uploaded again from its first point', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.walk(10);
  server.days.delete(dayId);
  await phone.walk(10);
  await phone.setForeground(true);

  expect(server.days.get(dayId)?.points.size).toBe(20);
});

test('the points of a refused day are counted in the sync state', async () => {
  const { phone, server } = await createRecordingPhone();
  server.routes['POST /days/{id}/points'] = () => {
    throw createError(422, 'invalid_field');
  };
  await phone.walk(5);
  await phone.endDay();
  expect(phone.getSync()).toMatchObject({ pendingPointCount: 0, refusedPointCount: 5 });
});

test('a trip that the server has lost is created again, with its day and its end', async () => {
  const { phone, server, tripId, dayId } = await createRecordingPhone();
  await phone.setOnline(false);
  await phone.walk(10);
  await phone.services.trips.finishTrip(tripId);
  server.trips.clear();
  server.days.clear();
  await phone.setOnline(true);
  await phone.setForeground(true);

  expect(server.trips.get(tripId)).toMatchObject({ name: 'Camino', state: 'finished' });
  expect(server.days.get(dayId)).toMatchObject({ state: 'ended', finalPointCount: 10 });
  expect(server.days.get(dayId)?.points.size).toBe(10);
});
