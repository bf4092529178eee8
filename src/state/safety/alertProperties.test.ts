import { MINUTE_MS } from '@core/durations';
import fc from 'fast-check';

import {
  answerOk,
  createGuardedPhone,
  getAlerts,
  sendSos,
  holdPosition,
} from '../../../test/support/guardedPhone';

const OPTIONS = { seed: 4, numRuns: 80 };
/** The threshold of the test Guardian, and the countdown. */
const ALERT_DELAY_MS = 20 * MINUTE_MS;

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      minutes: fc.integer({ min: 1, max: 12 }),
      hasFixes: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('network'),
      fault: fc.constantFrom(null, 'timeout', 'lostResponse', 'repeatedRequest'),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('walk', 'answer', 'answer', 'restart', 'restart', 'sos'),
    }),
  },
);

/** The three fixes at rest let the last of the movement be confirmed. */
async function walkAndStop(phone) {
  await phone.walk(10);
  await holdPosition(phone, 0.5);
}

test('no sequence loses a due alert or raises one after the server has "I’m OK"', async () => {
  const steps = fc.array(stepArbitrary, { maxLength: 20, size: 'max' });
  const property = fc.asyncProperty(steps, async (steps) => {
    const { phone, safety } = await createGuardedPhone();
    const dueIds = new Set<string>();
    const cancelledIds = new Set<string>();
    let lastActivityMs = phone.clock.getNowMs();

    for (const step of steps) {
      const hasOpenAlert = ['pending', 'sent'].includes(getAlerts(phone).at(-1)?.state ?? '');
      if (step.type === 'wait') {
        for (let minute = 0; minute < step.minutes; minute += 1) {
          await phone.clock.advance(MINUTE_MS);
          if (step.hasFixes) await phone.deliverFixes([phone.createFix()]);
        }
      } else if (step.type === 'network') phone.device.connection.fault = step.fault;
      else if (step.type === 'restart') await phone.restart();
      else if (step.type === 'sos') await sendSos(phone);
      else if (step.type === 'walk' || hasOpenAlert) {
        await (step.type === 'walk' ? walkAndStop(phone) : answerOk(phone));
        lastActivityMs = phone.clock.getNowMs();
      }

      const raised = getAlerts(phone).filter(({ state }) => state === 'sent');
      if (phone.clock.getNowMs() - lastActivityMs >= ALERT_DELAY_MS) expect(raised).toHaveLength(1);
      raised.forEach(({ id }) => dueIds.add(id));
      for (const { id, state } of safety.listAlerts())
        if (state === 'cancelled') cancelledIds.add(id);
      expect(raised.filter(({ id }) => cancelledIds.has(id))).toEqual([]);
    }

    phone.device.connection.fault = null;
    await phone.clock.advance(30_000);
    const raisedIds = safety.listRaisedAlerts().map(({ id }) => id);
    expect(raisedIds).toEqual(expect.arrayContaining([...dueIds]));
    expect(raisedIds.filter((id) => cancelledIds.has(id))).toEqual([]);
    expect(phone.device.reportedErrors).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});
