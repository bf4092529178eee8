import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';
import { getAlerts } from '../../../test/support/guardedPhone';
import { createSignedInPhone } from '../../../test/support/testPhone';

/** A trip of two days, of 1 km and 2 km. */
async function renderTrip() {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  await phone.recordDay(81);
  const lastDayId = await phone.recordDay(161);
  await renderApp(phone, `/trips/${tripId}`);
  return { phone, lastDayId };
}

async function chooseOption(name) {
  await pressButton('Trip options');
  await pressButton(name);
}

test('the totals sum the days', async () => {
  await renderTrip();

  expect(screen.getByLabelText('Distance 3.0 km')).toBeOnTheScreen();
});

test('the totals follow the open day', async () => {
  const { phone } = await renderTrip();

  await runInApp(() => phone.startDay());
  await runInApp(() => phone.deliverFixes(phone.createWalk(41)));

  expect(screen.getByLabelText('Distance 3.5 km')).toBeOnTheScreen();
});

test('a timeline row opens its day', async () => {
  const { lastDayId } = await renderTrip();

  await pressButton(/Day 2/);

  expect(screen).toHavePathname(`/days/${lastDayId}`);
});

test('a new name shows once it is saved', async () => {
  await renderTrip();

  await chooseOption('Rename trip');
  await typeText('Trip name', 'Camino del Norte');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Camino del Norte' })).toBeOnTheScreen();
});

test('a failed save keeps the sheet and its text', async () => {
  const { phone } = await renderTrip();
  jest.spyOn(phone.services.trips, 'renameTrip').mockRejectedValue(new Error('ENOSPC'));

  await chooseOption('Rename trip');
  await typeText('Trip name', 'Camino del Norte');
  await pressButton('Save');

  expect(screen.getByDisplayValue('Camino del Norte')).toBeOnTheScreen();
});

test('a finished trip can be reopened', async () => {
  const { phone } = await renderTrip();
  await chooseOption('Finish trip');
  await pressButton('Finish trip');
  expect(phone.getTrips().activeTrip).toBeNull();

  await chooseOption('Reopen trip');

  expect(screen.getByRole('button', { name: 'Start day 3' })).toBeOnTheScreen();
});

test.each([
  ['Delete trip', 0],
  ['Cancel', 1],
])('deleting asks first, and "%s" leaves %d trips', async (answer, tripCount) => {
  const { phone } = await renderTrip();

  await chooseOption('Delete trip');
  await pressButton(answer);

  expect(phone.getTrips().trips).toHaveLength(tripCount);
});

test('the active trip can send an SOS', async () => {
  const { phone } = await renderTrip();

  await pressButton('SOS');
  const slider = screen.getByRole('button', { name: /^Send SOS/ });
  await runInApp(() => fireEvent(slider, 'accessibilityAction'));

  expect(getAlerts(phone)).toMatchObject([{ kind: 'sos' }]);
});

test('the menu leads to trip mode, whose state then shows under the name', async () => {
  await renderTrip();

  await chooseOption(/^Trip mode/);
  await runInApp(() => fireEvent.press(screen.getByRole('switch', { name: 'Trip mode' })));
  await pressButton('Back');

  expect(screen.getByText(/2 days · Trip mode on$/)).toBeOnTheScreen();
});

test('an unknown trip says so', async () => {
  await renderApp(await createSignedInPhone(), '/trips/unknown');

  expect(screen.getByText('We can’t find this trip')).toBeOnTheScreen();
});
