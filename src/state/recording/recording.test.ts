import { HOUR_MS } from '@core/durations';

import { flushPromises } from '../../../test/support/fakeClock';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

test('late batches give the totals of fixes delivered one by one', async () => {
  const { phone: livePhone } = await createRecordingPhone();
  const { phone: batchPhone } = await createRecordingPhone();
  const fixes = livePhone.createWalk(90).map((fix, index) => ({ ...fix, altM: 500 + index }));

  for (const fix of fixes) await livePhone.deliverFixes([fix]);
  await batchPhone.clock.advance(HOUR_MS);
  await batchPhone.deliverFixes(fixes.slice(0, 37));
  await batchPhone.deliverFixes(fixes.slice(37));

  expect(livePhone.getRecording().totals.climbM).toBeCloseTo(89);
  expect(batchPhone.getRecording().totals).toEqual(livePhone.getRecording().totals);
});

test.each([
  ['in one process', false],
  ['with a restart after each step', true],
])('1 km, a pause of 20 km and 1 km make 2 km in two lines, %s', async (_, shouldRestart) => {
  const { phone, tripId } = await createRecordingPhone();
  await phone.deliverFixes(phone.createWalk(81));
  await phone.services.recording.pauseDay();
  if (shouldRestart) await phone.restart();
  await phone.deliverFixes(phone.createWalk(1600));
  await phone.services.recording.resumeDay();
  if (shouldRestart) await phone.restart();
  await phone.deliverFixes(phone.createWalk(81));
  await phone.endDay();

  const [day] = phone.getTrips().daysByTripId[tripId];
  expect(day.totals.distanceM).toBeCloseTo(2000);
  expect(day.lines).toHaveLength(2);
});

test('an hour of drift within 4 m adds under 50 m', async () => {
  const { phone } = await createRecordingPhone();
  for (let index = 0; index < 720; index += 1) {
    await phone.clock.advance(5_000);
    phone.move(index % 2 === 0 ? 7 : -7);
    await phone.deliverFixes([phone.createFix()]);
  }
  expect(phone.getRecording().totals.pointCount).toBe(720);
  expect(phone.getRecording().totals.distanceM).toBeLessThan(50);
});

test.each([
  ['at 0,0', { lat: 0, lon: 0 }],
  ['300 km away', { lat: 45.5 }],
  ['cached 10 km away the night before', { lat: 42.89, timeMs: Date.parse('2026-05-03T20:00Z') }],
])('a first fix %s is not recorded', async (_, overrides) => {
  const { phone } = await createRecordingPhone();
  await phone.deliverFixes([phone.createFix(overrides)]);
  await phone.walk(9);
  expect(phone.getRecording().totals.distanceM).toBeCloseTo(100);
});

test('fixes are recorded when the phone clock is an hour ahead of them', async () => {
  const { phone } = await createRecordingPhone();
  const fixes = phone.createWalk(10).map((fix) => ({ ...fix, timeMs: fix.timeMs - HOUR_MS }));
  await phone.deliverFixes(fixes);
  expect(phone.getRecording().totals.distanceM).toBeCloseTo(100);
});

test('a train adds no distance, and listeners still receive its fixes', async () => {
  const { phone } = await createRecordingPhone();
  const listener = jest.fn();
  await phone.walk(9);
  phone.services.events.fixReceived.subscribe(listener);
  for (let index = 0; index < 360; index += 1) {
    await phone.clock.advance(10_000);
    phone.move(333);
    await phone.deliverFixes([phone.createFix()]);
  }
  expect(listener).toHaveBeenCalledTimes(360);
  await phone.walk(8);
  expect(phone.getRecording().totals.distanceM).toBeCloseTo(200);
});

test('an altitude spike and missing altitudes add no climb, also after a replay', async () => {
  const { phone } = await createRecordingPhone();
  const altitudes = [500, 500, 500, 2500, 500, null, null, null, 500, 500];
  await phone.deliverFixes(
    phone.createWalk(10).map((fix, index) => ({ ...fix, altM: altitudes[index] })),
  );
  await phone.restart();
  expect(phone.getRecording().totals).toMatchObject({ climbM: 0, maxAltM: 500, pointCount: 10 });
});

test('crossing the antimeridian draws a short line', async () => {
  const { phone } = await createRecordingPhone();
  const fix = phone.createFix({ lat: 0, lon: 179.99 });
  await phone.deliverFixes([fix, { ...fix, lon: -179.99, timeMs: fix.timeMs + HOUR_MS }]);

  const { totals, tailLine } = phone.getRecording();
  expect(totals.distanceM).toBeCloseTo(2226, 0);
  expect(tailLine[1][0] - tailLine[0][0]).toBeCloseTo(0.02);
});

test('a fix changes only the tail, which starts where the stable lines end', async () => {
  const { phone } = await createRecordingPhone();
  await phone.deliverFixes(phone.createWalk(250));
  const before = phone.getRecording();
  await phone.walk(1);
  const { stableLines, tailLine } = phone.getRecording();

  expect(stableLines).toBe(before.stableLines);
  expect(stableLines).toHaveLength(1);
  expect(tailLine).toHaveLength(before.tailLine.length + 1);
  expect(tailLine[0]).toEqual(stableLines[0].at(-1));
});

test('a fix late in a long day reads no file and rewrites none', async () => {
  const { phone } = await createRecordingPhone();
  await phone.deliverFixes(phone.createWalk(20_000));
  const [readText, writeText, appendText] = (['readText', 'writeText', 'appendText'] as const).map(
    (method) => jest.spyOn(phone.adapters.files, method),
  );
  await phone.walk(12);

  expect(readText).not.toHaveBeenCalled();
  expect(writeText).not.toHaveBeenCalled();
  expect(Math.max(...appendText.mock.calls.map(([, text]) => text.length))).toBeLessThan(100);
});

test('a day continues past midnight and keeps the time zone of its start', async () => {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  phone.clock.timeZone = 'Asia/Kathmandu';
  phone.clock.setNowMs(Date.parse('2026-05-04T23:55:00+05:45'));
  const dayId = await phone.startDay();
  phone.clock.timeZone = 'Asia/Shanghai';
  await phone.walk(60);
  await phone.endDay();

  const viewer = await createSignedInPhone({ server: phone.server });
  expect(viewer.getTrips().daysByTripId[tripId]).toMatchObject([
    {
      id: dayId,
      timeZone: 'Asia/Kathmandu',
      startedAtMs: Date.parse('2026-05-04T23:55:00+05:45'),
      endedAtMs: Date.parse('2026-05-05T00:05:00+05:45'),
    },
  ]);
});

test('days keep their order and their end when the clock goes back', async () => {
  const { phone, server, tripId, dayId } = await createRecordingPhone();
  await phone.services.recording.pauseDay();
  phone.clock.setNowMs(phone.clock.getNowMs() - 24 * HOUR_MS);
  await phone.restart();
  await phone.endDay();
  const secondDayId = await phone.startDay();

  expect(server.days.get(dayId)?.state).toBe('ended');
  expect(phone.getTrips().daysByTripId[tripId].map(({ id }) => id)).toEqual([dayId, secondDayId]);
});

test('the day just ended resumes as a new segment', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  await phone.walk(9);
  await phone.endDay();
  phone.move(50);
  await phone.services.recording.resumeEndedDay();
  await phone.walk(9);
  await phone.endDay();

  expect(server.days.get(dayId)).toMatchObject({ state: 'ended', finalPointCount: 18 });
  expect(server.days.get(dayId)?.totals.distanceM).toBeCloseTo(200);
});

test('a day cannot be resumed the next morning', async () => {
  const { phone } = await createRecordingPhone();
  await phone.endDay();
  await phone.clock.advance(12 * HOUR_MS);
  await phone.setForeground(true);
  expect(phone.getRecording().resumableDay).toBeNull();
});

test('a double tap on Start day starts one day', async () => {
  const phone = await createSignedInPhone();
  await phone.createTrip();
  await Promise.all([phone.services.recording.startDay(), phone.services.recording.startDay()]);
  await flushPromises();
  expect(phone.server.days.size).toBe(1);
});

test('the GPS quality says when fixes stop arriving, until the next one', async () => {
  const { phone } = await createRecordingPhone();
  await phone.walk(2);
  await phone.clock.advance(60_000);
  expect(phone.getRecording().gpsQuality).toBe('stopped');
  await phone.deliverFixes([phone.createFix({ accuracyM: 80 })]);
  expect(phone.getRecording().gpsQuality).toBe('poor');
});

test('the position is watched only until the screen unsubscribes', async () => {
  const phone = await createSignedInPhone();
  const fix = phone.createFix();
  const unsubscribe = phone.services.recording.watchPosition();
  phone.process.emitWatchedFix(fix);
  unsubscribe();
  phone.process.emitWatchedFix(phone.createFix({ lat: 1 }));
  expect(phone.getRecording()).toMatchObject({ position: fix, gpsQuality: 'good' });
});

test('a Pause that follows End day at once does not reopen the day', async () => {
  const { phone } = await createRecordingPhone();
  await Promise.all([phone.services.recording.endDay(), phone.services.recording.pauseDay()]);
  expect(phone.getRecording().openDay).toBeNull();
});
