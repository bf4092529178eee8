import {
  answerOk,
  createGuardedPhone,
  createSafetyPhone,
  sendSos,
} from '../../../test/support/guardedPhone';
import { describeSignOutRisk } from './signOutRisk';

test('says nothing without a Guardian or an alert', async () => {
  const { phone } = await createSafetyPhone();
  expect(describeSignOutRisk(phone.services)).toBe('');
});

test('names the Guardian of the active trip', async () => {
  const { phone } = await createGuardedPhone();
  expect(describeSignOutRisk(phone.services)).toContain('Tom can still be alerted');
});

test.each([
  [true, 'stays open'],
  [false, 'alert hasn’t got through'],
])('warns of an open SOS when isOnline is %s', async (isOnline, expected) => {
  const { phone } = await createGuardedPhone();
  await phone.setOnline(isOnline);
  await sendSos(phone);
  expect(describeSignOutRisk(phone.services)).toContain(expected);
});

test('warns of an unsent "I’m OK"', async () => {
  const { phone } = await createGuardedPhone();
  await sendSos(phone);
  await phone.setOnline(false);
  await answerOk(phone);
  expect(describeSignOutRisk(phone.services)).toContain('“I’m OK” hasn’t got through');
});
