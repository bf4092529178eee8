import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { createRecordingPhone } from '../../../test/support/testPhone';

const RENDER_ERROR = new Error('The map failed to render');

async function crashRecordScreen() {
  // React logs an error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { phone } = await createRecordingPhone();
  await runInApp(() => phone.walk(3));
  phone.adapters.MapView.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await renderApp(phone, '/record');
  return phone;
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('a rendering error is explained and reported once', async () => {
  const phone = await crashRecordScreen();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.device.reportedErrors).toEqual([RENDER_ERROR]);
});

test('the open day keeps recording, and the screen says so', async () => {
  const phone = await crashRecordScreen();
  const previousDistanceM = phone.getRecording().totals.distanceM;
  await runInApp(() => phone.walk(10));
  expect(phone.getRecording().totals.distanceM).toBeGreaterThan(previousDistanceM);
  expect(screen.getByText(/Day 1 is still recording/)).toBeOnTheScreen();
});

test('Try again restores the screens', async () => {
  const phone = await crashRecordScreen();
  phone.adapters.MapView.mockImplementation(() => null);
  await pressButton('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the tabs remain after a screen has failed', async () => {
  await crashRecordScreen();
  expect(screen.getByRole('tab', { name: /Trips/ })).toBeOnTheScreen();
});

test('a screen that has failed can still send an SOS and show its state', async () => {
  await crashRecordScreen();
  const slider = screen.getByRole('button', { name: /^Send SOS/ });
  await runInApp(() => fireEvent(slider, 'accessibilityAction'));
  expect(screen.getByRole('button', { name: /^Call emergency services/ })).toBeOnTheScreen();
});
