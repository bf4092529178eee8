import { HOUR_MS } from '@core/durations';

import { flushPromises } from '../../../test/support/fakeClock';
import { createGuardedPhone, GUARDIAN } from '../../../test/support/guardedPhone';

/** A guarded phone whose server has been restored from a backup that predates the trip. */
async function createPhoneWithLostTrip() {
  const fixture = await createGuardedPhone();
  fixture.phone.server.trips.clear();
  fixture.phone.server.days.clear();
  fixture.safety.guardians.clear();
  fixture.safety.changeTimesMs.clear();
  return fixture;
}

test('the Guardian of a trip that the server has lost is saved again', async () => {
  const { phone, safety, tripId } = await createPhoneWithLostTrip();
  await phone.setForeground(true);
  expect(safety.guardians.get(tripId)).toMatchObject({ name: GUARDIAN.name });
  expect(phone.services.guardians.getTripGuardian(tripId).confirmed).toMatchObject(GUARDIAN);
  expect(phone.getSync().refusals).toEqual([]);
});

test('a Guardian who is removed while the server lacks the trip stays removed', async () => {
  const { phone, safety, tripId } = await createPhoneWithLostTrip();
  await phone.setOnline(false);
  await phone.services.guardians.saveGuardian(tripId, GUARDIAN);
  await phone.services.guardians.removeGuardian(tripId);
  await phone.setOnline(true);
  expect(phone.server.trips.has(tripId)).toBe(true);
  expect(safety.guardians.size).toBe(0);
});

test('an extension that the server has lost is saved again', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  const backup = safety.guardians.get(tripId)!;
  const returnAtMs = GUARDIAN.returnAtMs + 24 * HOUR_MS;
  await phone.services.guardians.saveGuardian(tripId, { ...GUARDIAN, returnAtMs });
  await flushPromises();
  safety.changeTimesMs.clear();
  safety.changeGuardian(tripId, backup.changedAtMs, backup);
  await phone.setForeground(true);
  expect(Date.parse(safety.guardians.get(tripId)!.returnAt)).toBe(returnAtMs);
});

test('a lost Guardian whose return time has passed is not saved again', async () => {
  const { phone, safety } = await createPhoneWithLostTrip();
  phone.clock.setNowMs(GUARDIAN.returnAtMs + HOUR_MS);
  await phone.setForeground(true);
  expect(safety.guardians.size).toBe(0);
});

test('a Guardian who was removed on another phone stays removed', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  safety.changeGuardian(tripId, phone.clock.getNowMs() + HOUR_MS, null);
  await phone.setForeground(true);
  expect(safety.guardians.size).toBe(0);
  expect(phone.services.guardians.getTripGuardian(tripId).current).toBeNull();
});
