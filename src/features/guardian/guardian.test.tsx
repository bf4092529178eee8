import { HOUR_MS } from '@core/durations';
import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';
import {
  createGuardedPhone,
  createSafetyPhone,
  GUARDIAN,
} from '../../../test/support/guardedPhone';

async function openSetup({ hasReturnTime = true } = {}) {
  const { phone, safety } = await createSafetyPhone();
  const tripId = await phone.createTrip();
  await renderApp(phone, '/record');
  await pressButton('Add a Guardian');
  await typeText('Name', 'Tom');
  await typeText('E-mail', 'tom@example.com');
  if (hasReturnTime) {
    await runInApp(() => fireEvent.press(screen.getByRole('checkbox', { name: '3 days' })));
  }
  return { phone, safety, tripId };
}

test('saves a Guardian with pals off and a 45-minute threshold', async () => {
  const { safety, tripId } = await openSetup();
  await pressButton('Save Guardian');
  expect(safety.guardians.get(tripId)).toMatchObject({ inactivityMin: 45, alertPals: false });
  expect(screen.getByRole('button', { name: 'Guardian: Tom' })).toBeTruthy();
});

test('does not save until a return time is chosen', async () => {
  const { safety } = await openSetup({ hasReturnTime: false });
  await pressButton('Save Guardian');
  expect(screen.getByText('Choose when your trip ends')).toBeTruthy();
  expect(safety.guardians.size).toBe(0);
});

test('a preset chooses the return time in one tap', async () => {
  const { safety, tripId } = await openSetup();
  await pressButton('Save Guardian');
  expect(safety.guardians.get(tripId)?.returnAt).toBe('2026-05-07T16:00:00.000Z');
});

test('explains a phone number that cannot be reached and a return time in the past', async () => {
  const { phone, safety } = await openSetup();
  await typeText('E-mail', '+44 7700 900123');
  await pressButton(/^Time/);
  const [picker] = jest.mocked(phone.adapters.DateTimePicker as jest.Mock).mock.lastCall;
  await runInApp(() => picker.onChange(phone.clock.getNowMs() - HOUR_MS));
  await pressButton('Save Guardian');
  expect(screen.getByText(/can’t send text messages/)).toBeTruthy();
  expect(screen.getByText('Choose a time in the future')).toBeTruthy();
  expect(safety.guardians.size).toBe(0);
});

test('a Guardian saved offline is shown as not confirmed', async () => {
  const { phone } = await openSetup();
  await runInApp(() => phone.setOnline(false));
  await pressButton('Save Guardian');
  await pressButton('Guardian not confirmed');
  expect(screen.getByText('Saved on this phone only')).toBeTruthy();
});

test('warns when background location is denied', async () => {
  const { phone } = await openSetup();
  phone.device.locationPermissions = { ...phone.device.locationPermissions, background: 'denied' };
  await runInApp(() => phone.setForeground(true));
  expect(screen.getByText(/only while Daymark is open/)).toBeTruthy();
});

test('suggests the no-contact alert when the return time is over a day away', async () => {
  const { phone, safety, tripId } = await createGuardedPhone({
    returnAtMs: GUARDIAN.returnAtMs + 48 * HOUR_MS,
  });
  await renderApp(phone, `/trips/${tripId}/guardian`);
  await pressButton('Turn on');
  await pressButton('Save Guardian');
  expect(safety.guardians.get(tripId)?.noContactH).toBe(48);
});

test('removes the Guardian after asking', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  await renderApp(phone, `/trips/${tripId}/guardian`);
  await pressButton('Remove Guardian');
  await pressButton('Remove');
  expect(safety.guardians.size).toBe(0);
});

test('End day shows the no-contact deadline and offers to extend it', async () => {
  const { phone, safety, tripId } = await createGuardedPhone({ noContactH: 24 });
  await phone.endDay();
  await renderApp(phone, '/record');
  expect(screen.getByText(/by Tue 5 May, 08:00, or we alert Tom/)).toBeTruthy();
  await pressButton('Extend');
  await pressButton('Increase time without contact');
  expect(safety.guardians.get(tripId)?.noContactH).toBe(36);
});

test('Finish trip without signal warns until the server has it', async () => {
  const { phone, tripId } = await createGuardedPhone();
  await phone.setOnline(false);
  await renderApp(phone, `/trips/${tripId}/check-in`);
  await pressButton('Finish trip');
  await pressButton('Finish trip');
  expect(screen.getByText(/Tom may still be alerted/)).toBeTruthy();
  await runInApp(() => phone.setOnline(true));
  expect(screen.queryByText(/Tom may still be alerted/)).toBeNull();
  expect(screen.getByText('This trip is finished')).toBeTruthy();
});

test('Extend moves the return time and shows the confirmation', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  await renderApp(phone, `/trips/${tripId}/check-in`);
  await pressButton('Extend by 3 hours');
  expect(Date.parse(safety.guardians.get(tripId)!.returnAt)).toBe(
    GUARDIAN.returnAtMs + 3 * HOUR_MS,
  );
  expect(screen.getByText(/Return time confirmed: Mon 4 May, 21:00/)).toBeTruthy();
});
