import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, typeText } from '../../../test/renderApp';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

test('a first trip leads to Record', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone, '/');
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();

  await pressButton('Start a trip');
  await typeText('Trip name', '  Camino 2025 ');
  await pressButton('Create trip');

  expect(phone.getTrips().activeTrip.name).toBe('Camino 2025');
  expect(screen).toHavePathname('/record');
});

test.each([
  ['   ', 'Give your trip a name'],
  ['a'.repeat(61), 'Use 60 characters or fewer'],
])('the name %j is refused beside the field', async (name, message) => {
  const phone = await createSignedInPhone();
  await renderApp(phone, '/trips/new');

  await typeText('Trip name', name);
  await pressButton('Create trip');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(phone.getTrips().trips).toEqual([]);
});

test.each([
  ['Finish and create', 'Second', null],
  ['Cancel', 'Camino', 'recording'],
])('creating a trip during a day asks first, and "%s" is obeyed', async (answer, name, state) => {
  const { phone } = await createRecordingPhone();
  await renderApp(phone, '/trips/new');
  await typeText('Trip name', 'Second');
  await pressButton('Create trip');
  expect(screen.getByText(/Day 1 will end now/)).toBeOnTheScreen();

  await pressButton(answer);

  expect(phone.getTrips().activeTrip.name).toBe(name);
  expect(phone.getRecording().openDay?.state ?? null).toBe(state);
});

test('closing New trip asks before discarding a typed name', async () => {
  await renderApp(await createSignedInPhone(), '/trips/new');
  await typeText('Trip name', 'Camino');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Camino')).toBeOnTheScreen();
});

test('the active card starts the next day and opens Record', async () => {
  const phone = await createSignedInPhone();
  await phone.createTrip();
  await phone.recordDay(10);
  await renderApp(phone, '/');

  await pressButton('Start day 2');

  expect(phone.getRecording().openDay.dayNumber).toBe(2);
  expect(screen).toHavePathname('/record');
});

test("a finished trip's row shows its distance in the traveller's units", async () => {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  await phone.recordDay(161);
  await phone.services.trips.finishTrip(tripId);
  await phone.services.session.updateProfile({ units: 'mi' });

  await renderApp(phone, '/');

  expect(screen.getByText('1.2 mi')).toBeOnTheScreen();
});

test('a list of 50 trips mounts only its first rows', async () => {
  const phone = await createSignedInPhone();
  for (let index = 0; index < 50; index += 1) await phone.createTrip();

  await renderApp(phone, '/');

  expect(screen.getByText(/^49 trips/)).toBeOnTheScreen();
  expect(screen.getAllByText('Camino').length).toBeLessThan(15);
});

test('a list that failed to load is not shown as empty, and can be retried', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.services.trips.refreshTrips();
  await renderApp(phone, '/');
  expect(screen.queryByText('No trips yet')).toBeNull();

  phone.device.connection.fault = null;
  await pressButton('Try again');

  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});
