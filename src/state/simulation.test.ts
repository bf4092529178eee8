import { computeDayStats, getDayTotals } from '@core/track/dayStats';
import fc from 'fast-check';

import { flushPromises } from '../../test/support/fakeClock';
import { createSignedInPhone, type TestPhone } from '../../test/support/testPhone';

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

const stepArbitrary = fc.record({
  action: fc.constantFrom('startDay', 'pauseDay', 'resumeDay', 'endDay', 'resumeEndedDay'),
  fixCount: fc.integer({ min: 0, max: 12 }),
  faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 4 }),
  writeCountUntilKill: fc.option(fc.nat(14), { freq: 2 }),
  areTimersSuspended: fc.boolean(),
});

/** The fix times of the complete records in the phone's point files, by day id. */
function readStoredTimes({ device }: TestPhone) {
  const pointFiles = [...device.disk.files].filter(([path]) => path.includes('.points'));
  return pointFiles.map(([path, text]) => {
    const records = text.split('\n').filter((line) => line.endsWith(']'));
    const dayId = path.split('/').at(-1)?.split('.')[0] ?? '';
    return { dayId, times: records.map((line) => JSON.parse(line)[2]) };
  });
}

async function runStep(phone: TestPhone, step) {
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

test('the server ends with every point despite signal loss, kills and lost responses', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
      const phone = await createSignedInPhone();
      const tripId = await phone.createTrip();
      await phone.startDay();
      const expectedTimes: number[] = [];
      for (const step of steps) expectedTimes.push(...(await runStep(phone, step)));

      phone.device.connection.fault = null;
      phone.clock.areTimersSuspended = false;
      await phone.endDay();
      await phone.clock.advance(180_000);

      const serverDays = [...phone.server.days.values()];
      const listTimes = (dayId: string) =>
        [...(phone.server.days.get(dayId)?.points.values() ?? [])].map(({ timeMs }) => timeMs);
      expect(serverDays.flatMap(({ id }) => listTimes(id))).toEqual(
        expect.arrayContaining(expectedTimes),
      );
      for (const { dayId, times } of readStoredTimes(phone))
        expect(listTimes(dayId)).toEqual(times);
      for (const { state, finalPointCount, points, totals } of serverDays) {
        expect({ state, finalPointCount }).toEqual({
          state: 'ended',
          finalPointCount: points.size,
        });
        expect(totals).toEqual(getDayTotals(computeDayStats([...points.values()])));
      }
      expect(phone.getTrips().daysByTripId[tripId]).toMatchObject(
        serverDays.map(({ id, totals }) => ({ id, totals })),
      );
      expect(phone.getSync()).toMatchObject({ status: 'saved', refusals: [] });
      expect(phone.device.reportedErrors).toEqual([]);
    }),
    { seed: 20260504, numRuns: 40 },
  );
});
