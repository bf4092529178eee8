import { HOUR_MS } from '@core/durations';
import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, toggleSwitch } from '../../../test/renderApp';
import { createRecordingPhone } from '../../../test/support/testPhone';

test('the chip on Record creates a link for the clipboard and the share sheet', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await renderApp(phone, '/record');

  await pressButton('Share live');
  await pressButton('Copy link');
  await pressButton('Share link');

  const { url } = server.shares.get(tripId);
  expect(phone.adapters.sharing.copyText).toHaveBeenCalledWith(url);
  expect(phone.adapters.sharing.shareText).toHaveBeenCalledWith(url);
});

test('switching the link off asks first', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await renderApp(phone, `/trips/${tripId}`);
  await pressButton('Share live map');

  await toggleSwitch('Live map is on');
  await pressButton('Keep sharing');

  expect(server.shares.has(tripId)).toBe(true);
});

test('after a revocation, Create a link makes a new one', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await renderApp(phone, `/trips/${tripId}`);
  await pressButton('Share live map');
  await pressButton('Revoke link');
  await pressButton('Revoke');

  await pressButton('Create a link');

  expect(server.shares.has(tripId)).toBe(true);
});

test('a trip finished over a day ago gets no link', async () => {
  const { phone, server, tripId } = await createRecordingPhone();
  await phone.services.trips.finishTrip(tripId);
  await phone.clock.advance(25 * HOUR_MS);
  await renderApp(phone, `/trips/${tripId}`);

  await pressButton('Share live map');

  expect(screen.getByText('This trip has finished')).toBeOnTheScreen();
  expect(server.shares.size).toBe(0);
});

test('Settings saves the default anonymity', async () => {
  const { phone, server } = await createRecordingPhone();
  await renderApp(phone, '/settings');

  await toggleSwitch('Hide my name by default');

  expect([...server.users.values()]).toMatchObject([{ anonymousDefault: true }]);
});
