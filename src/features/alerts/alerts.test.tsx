import { MINUTE_MS } from '@core/durations';
import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { createGuardedPhone, createSafetyPhone, sendSos } from '../../../test/support/guardedPhone';

const PROMPT_DELAY_MS = 15 * MINUTE_MS;

function getSlider() {
  return screen.getByRole('button', { name: /^Send SOS/ });
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

async function slideHandle(translationX: number, endState: State = State.END) {
  await runInApp(() =>
    fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 356 } } }),
  );
  await runInApp(() =>
    fireGestureHandler(getByGestureTestId('sos-slider'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX },
    ]),
  );
  await runInApp(() => jest.runAllTicks());
}

test('sliding fully sends an SOS, with haptic feedback', async () => {
  const { phone } = await createGuardedPhone();
  await renderApp(phone, '/record');
  expect(screen.getByText('Tells Tom where you are')).toBeTruthy();
  await slideHandle(300);
  expect(getHeading('SOS sent')).toBeTruthy();
  expect(phone.adapters.system.playHaptic).toHaveBeenCalledWith('warning');
});

test.each([
  ['let go early', 200, State.END],
  ['interrupted', 300, State.CANCELLED],
])('a slide that is %s sends nothing', async (_, translationX, endState) => {
  const { phone, safety } = await createGuardedPhone();
  await renderApp(phone, '/record');
  await slideHandle(translationX, endState);
  expect(safety.listAlerts()).toEqual([]);
});

test('a screen reader sends an SOS with no trip, and hears that nobody was reached', async () => {
  const { phone } = await createSafetyPhone();
  await renderApp(phone, '/record');
  await runInApp(() => fireEvent(getSlider(), 'accessibilityAction'));
  expect(getHeading('Nobody reached')).toBeTruthy();
});

test('an offline SOS is not called sent, and offers the emergency call', async () => {
  const { phone } = await createGuardedPhone();
  await phone.setOnline(false);
  await renderApp(phone, '/record');
  await runInApp(() => sendSos(phone));
  expect(getHeading('Waiting for signal')).toBeTruthy();
  expect(screen.queryByText(/\bsent\b/i)).toBeNull();
  await pressButton('Call emergency services');
  expect(phone.adapters.system.openUrl).toHaveBeenCalledWith('tel:112');
});

test('a failed delivery is shown, not called sent', async () => {
  const { phone, safety } = await createGuardedPhone();
  safety.deliveryState = 'failed';
  await sendSos(phone);
  await renderApp(phone, '/record');
  expect(getHeading('Not delivered yet')).toBeTruthy();
  expect(screen.getByText('Failed, retrying')).toBeTruthy();
});

test('the banner leads back to a hidden alert, where ending an SOS is confirmed', async () => {
  const { phone, safety } = await createGuardedPhone();
  await sendSos(phone);
  await renderApp(phone, '/settings');
  await pressButton('Hide this screen');
  await pressButton('SOS sent');
  await pressButton('I’m OK');
  expect(safety.listAlerts()).toMatchObject([{ state: 'sent' }]);
  await pressButton('End SOS');
  expect(safety.listAlerts()).toMatchObject([{ state: 'resolved' }]);
  expect(getHeading('Settings')).toBeTruthy();
});

test('the prompt covers an open sheet, and "Done for today" ends the day', async () => {
  const { phone, safety, tripId } = await createGuardedPhone();
  await renderApp(phone, `/trips/${tripId}`);
  await pressButton('Trip options');
  await runInApp(() => phone.clock.advance(PROMPT_DELAY_MS));
  expect(screen.getAllByRole('heading')).toEqual([getHeading('Are you OK?')]);
  await pressButton('Done for today');
  expect(phone.getRecording().openDay).toBeNull();
  expect(safety.listAlerts()).toMatchObject([{ state: 'cancelled' }]);
});

test('"I’m OK" without signal says that the Guardian may still be alerted', async () => {
  const { phone } = await createGuardedPhone();
  await phone.clock.advance(PROMPT_DELAY_MS);
  await phone.setOnline(false);
  await renderApp(phone, '/record');
  await pressButton('I’m OK');
  expect(screen.getByText(/Tom may still be alerted/)).toBeTruthy();
});

test.each([
  ['Be visible', true],
  ['Close', false],
])('"%s" answers the presence question for good', async (button, isVisibleToPals) => {
  const { phone } = await createGuardedPhone();
  const [user] = phone.server.users.values();
  user.isVisibleToPals = null;
  await phone.services.session.refreshUser();
  await renderApp(phone, '/record');
  await pressButton(button);
  expect(user.isVisibleToPals).toBe(isVisibleToPals);
  expect(screen.queryByText('Let other travellers see you?')).toBeNull();
});

test('deleting a trip without signal says that the Guardian may still be alerted', async () => {
  const { phone, tripId } = await createGuardedPhone();
  await phone.setOnline(false);
  await phone.services.trips.deleteTrip(tripId);
  await renderApp(phone, `/trips/${tripId}/check-in`);
  expect(screen.getByText('“Delete trip” not sent yet. Tom may still be alerted.')).toBeTruthy();
  expect(screen.getByText('Deleted on this phone only')).toBeTruthy();
});

test('"Done for today" answers the prompt when the disk is full', async () => {
  const { phone, safety } = await createGuardedPhone();
  await phone.clock.advance(PROMPT_DELAY_MS);
  await renderApp(phone, '/record');
  phone.device.disk.isFull = true;
  await pressButton('Done for today');
  expect(safety.listAlerts()).toMatchObject([{ state: 'cancelled' }]);
});
