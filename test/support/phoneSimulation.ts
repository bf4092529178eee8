import { computeDayStats, getDayTotals } from '@core/track/dayStats';
import fc from 'fast-check';

import { flushPromises } from './fakeClock';
import type { TestPhone } from './testPhone';

const faultArbitrary = fc.constantFrom(
  null,
  null,
  null,
  'timeout',
  'captivePortal',
  'serverError',
  'lostResponse',
  'repeatedRequest',
);

export const stepArbitrary = fc.record({
  action: fc.constantFrom('startDay', 'pauseDay', 'resumeDay', 'endDay', 'resumeEndedDay'),
  fixCount: fc.integer({ min: 0, max: 12 }),
  faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 4 }),
  writeCountUntilKill: fc.option(fc.nat(14), { freq: 2 }),
  areTimersSuspended: fc.boolean(),
});

/** The complete records in the phone's point files, by day id. */
function readStoredPoints({ device }: TestPhone) {
  const pointFiles = [...device.disk.files].filter(([path]) => path.includes('.points'));
  return pointFiles.map(([path, text]) => {
    const records = text.split('\n').filter((line) => line.endsWith(']'));
    const points = records.map((line) => {
      const [sequence, segmentIndex, timeMs, lat, lon, altM, accuracyM] = JSON.parse(line);
      return { sequence, segmentIndex, timeMs, lat, lon, altM, accuracyM };
    });
    return { dayId: path.split('/').at(-1)?.split('.')[0], points };
  });
}

/** Returns the times of the fixes that the phone must not lose. The step's faults stay in force. */
export async function runStep(phone: TestPhone, step) {
  let requestCount = 0;
  phone.device.connection.fault = () => step.faults[requestCount++ % step.faults.length];
  phone.device.disk.writeCountUntilKill = step.writeCountUntilKill;
  phone.clock.areTimersSuspended = step.areTimersSuspended;
  void phone.services.recording[step.action]();
  await flushPromises();
  const expectedTimes: number[] = [];
  for (let index = 0; index < step.fixCount; index += 1) {
    const wasRecording = phone.getRecording().openDay?.state === 'recording';
    await phone.walk(1);
    // A segment's first fix is stored only once a second one confirms it.
    const isDurable = wasRecording && index > 0 && !phone.process.state.isKilled;
    if (isDurable) expectedTimes.push(phone.clock.getNowMs());
  }
  phone.device.disk.writeCountUntilKill = null;
  if (phone.process.state.isKilled) await phone.restart();
  return expectedTimes;
}

/** Removes the faults, ends the open day and lets every retry run. */
export async function finishUploads(phone: TestPhone) {
  phone.device.connection.fault = null;
  phone.clock.areTimersSuspended = false;
  await phone.endDay();
  await phone.clock.advance(180_000);
}

/** Each of `serverDays` has `id`, `state`, `totals`, `isFullyUploaded` and its `points` in order. */
export function expectServerToMatchPhone(phone: TestPhone, { tripId, serverDays, expectedTimes }) {
  const serverTimes = new Set(
    serverDays.flatMap(({ points }) => points).map(({ timeMs }) => timeMs),
  );
  expect(expectedTimes.filter((timeMs) => !serverTimes.has(timeMs))).toEqual([]);
  for (const { dayId, points } of readStoredPoints(phone)) {
    expect(serverDays.find(({ id }) => id === dayId)?.points).toEqual(points);
  }
  for (const { state, isFullyUploaded, points, totals } of serverDays) {
    expect({ state, isFullyUploaded }).toEqual({ state: 'ended', isFullyUploaded: true });
    expect(totals).toEqual(getDayTotals(computeDayStats(points)));
  }
  expect(phone.getTrips().daysByTripId[tripId]).toMatchObject(
    serverDays.map(({ id, totals }) => ({ id, totals })),
  );
  expect(phone.getSync()).toMatchObject({ status: 'saved', refusals: [] });
  expect(phone.device.reportedErrors).toEqual([]);
}
