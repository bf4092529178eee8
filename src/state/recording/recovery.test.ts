import { flushPromises } from '../../../test/support/fakeClock';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

test('after a kill mid-write, a launch with no screen continues the day', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.walk(10);
  phone.device.disk.writeCountUntilKill = 0;
  await phone.deliverFixes(phone.createWalk(1));

  phone.device.isInForeground = false;
  phone.relaunch();
  await phone.process.handleFixes(phone.createWalk(10));
  await phone.restart();

  expect(phone.getRecording().openDay).toMatchObject({ id: dayId, state: 'recording' });
  expect(phone.getRecording().totals.distanceM).toBeCloseTo(250);
  expect(server.days.get(dayId)?.points.size).toBe(20);
});

test('a paused day is still paused after a restart', async () => {
  const { phone } = await createRecordingPhone();
  await phone.services.recording.pauseDay();
  await phone.restart();
  expect(phone.getRecording().openDay?.state).toBe('paused');
  expect(phone.device.trackingMode).toBe('off');
});

test('sequence numbers continue above the cursor when the file has lost its end', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.deliverFixes(phone.createWalk(10));
  const { files } = phone.device.disk;
  for (const [path, text] of files) {
    if (path.includes('.points')) files.set(path, text.slice(0, text.length / 2));
  }
  await phone.restart();
  await phone.walk(5);
  await phone.endDay();

  expect(server.days.get(dayId)?.points.size).toBe(15);
  expect(server.days.get(dayId)?.finalPointCount).toBe(15);
});

test.each([0, 1, 2, 3, 4, 5])(
  'the server and the phone agree after a kill at write %i of End day',
  async (writeCount) => {
    const { phone, server, dayId } = await createRecordingPhone();
    await phone.walk(5);
    phone.device.disk.writeCountUntilKill = writeCount;
    void phone.services.recording.endDay();
    await flushPromises();
    expect(phone.process.state.isKilled).toBe(true);
    await phone.restart();

    const expectedState = phone.getRecording().openDay ? 'recording' : 'ended';
    expect(server.days.get(dayId)?.state).toBe(expectedState);
    expect(server.days.get(dayId)?.points.size).toBe(5);
  },
);

test('a day whose creation was not yet queued at a kill is still uploaded', async () => {
  const phone = await createSignedInPhone();
  await phone.createTrip();
  phone.device.disk.writeCountUntilKill = 1;
  void phone.services.recording.startDay();
  await flushPromises();
  expect(phone.server.days.size).toBe(0);
  await phone.restart();
  expect(phone.server.days.size).toBe(1);
});

test('a failed write is shown, and its points are stored once there is space', async () => {
  const { phone } = await createRecordingPhone();
  await phone.walk(3);
  phone.device.disk.isFull = true;
  await phone.walk(6);
  expect(phone.getRecording().hasStorageError).toBe(true);

  phone.device.disk.isFull = false;
  await phone.clock.advance(60_000);
  expect(phone.getRecording().hasStorageError).toBe(false);
  await phone.restart();
  expect(phone.getRecording().totals.pointCount).toBe(9);
  expect(phone.getRecording().totals.distanceM).toBeCloseTo(100);
});

test('End day rejects and the day stays open while its points cannot be stored', async () => {
  const { phone } = await createRecordingPhone();
  phone.device.disk.isFull = true;
  await phone.walk(3);
  await expect(phone.services.recording.endDay()).rejects.toThrow('No space');
  expect(phone.getRecording().openDay?.state).toBe('recording');
});

test('fixes wait while storage is unreadable at launch', async () => {
  const { phone } = await createRecordingPhone();
  phone.relaunch();
  jest.spyOn(phone.adapters.keyValues, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await phone.deliverFixes(phone.createWalk(5));
  expect(phone.getSession().status).toBe('loading');

  await phone.clock.advance(2_000);
  expect(phone.getRecording().totals.pointCount).toBe(5);
});

test('recording continues when the trip cache is corrupt', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  const { files } = phone.device.disk;
  for (const path of files.keys()) if (path.endsWith('.json')) files.set(path, '');
  await phone.setOnline(false);
  await phone.restart();
  await phone.walk(5);
  expect(phone.getRecording().openDay?.id).toBe(dayId);

  await phone.setOnline(true);
  expect(phone.getTrips().activeTrip?.name).toBe('Camino');
  expect(server.days.get(dayId)?.points.size).toBe(5);
});
