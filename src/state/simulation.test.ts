import fc from 'fast-check';

import {
  expectServerToMatchPhone,
  finishUploads,
  runStep,
  stepArbitrary,
} from '../../test/support/phoneSimulation';
import { createSignedInPhone } from '../../test/support/testPhone';

test('the server ends with every point despite signal loss, kills and lost responses', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
      const phone = await createSignedInPhone();
      const tripId = await phone.createTrip();
      await phone.startDay();
      const expectedTimes: number[] = [];
      for (const step of steps) expectedTimes.push(...(await runStep(phone, step)));
      await finishUploads(phone);

      const serverDays = [...phone.server.days.values()].map((day) => ({
        ...day,
        points: [...day.points.values()],
        isFullyUploaded: day.finalPointCount === day.points.size,
      }));
      expectServerToMatchPhone(phone, { tripId, serverDays, expectedTimes });
    }),
    { seed: 20260504, numRuns: 40 },
  );
});
