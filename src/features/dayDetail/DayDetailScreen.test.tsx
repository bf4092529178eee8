import { computeDistanceM } from '@core/geometry/geodesic';
import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, typeText } from '../../../test/renderApp';
import { createSignedInPhone } from '../../../test/support/testPhone';

/** A day of 2 km that has just ended. */
async function renderDay() {
  const phone = await createSignedInPhone();
  await phone.createTrip();
  const dayId = await phone.recordDay(161);
  await renderApp(phone, `/days/${dayId}`);
  return phone;
}

test('a step along the profile moves the marker as far along the track', async () => {
  const phone = await renderDay();

  fireEvent(screen.getByRole('slider', { name: 'Elevation profile' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  const [{ markers }] = phone.adapters.MapView.mock.lastCall;
  const [start, selection] = ['start', 'selection'].map(
    (markerId) => markers.find(({ id }) => id === markerId).position,
  );
  expect(computeDistanceM(start, selection)).toBeCloseTo(100, -1);
  expect(screen.getByText('500 m at 0.1 km')).toBeOnTheScreen();
});

test('edited places become the title, and the note is shown', async () => {
  await renderDay();

  await pressButton('Add a note about this day');
  await typeText('From', 'Zubiri');
  await typeText('To', 'Pamplona');
  await typeText('Note', 'Rain until noon.');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Zubiri to Pamplona' })).toBeOnTheScreen();
  expect(screen.getByText('Rain until noon.')).toBeOnTheScreen();
});

test('a day that has just ended resumes on Record', async () => {
  const phone = await renderDay();

  await pressButton('Resume day 1');

  expect(phone.getRecording().openDay.state).toBe('recording');
  expect(screen).toHavePathname('/record');
});

test("a deleted day leaves the trip's totals", async () => {
  const phone = await renderDay();

  await pressButton('Day options');
  await pressButton('Delete day');
  await pressButton('Delete day');

  expect(phone.getTrips().activeTrip).toMatchObject({ dayCount: 0, totals: { distanceM: 0 } });
});

test('Next day opens the following day', async () => {
  const phone = await createSignedInPhone();
  await phone.createTrip();
  const firstDayId = await phone.recordDay(81);
  await phone.recordDay(161);
  await renderApp(phone, `/days/${firstDayId}`);

  await pressButton('Next day');

  expect(screen.getByLabelText('Distance 2.0 km')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next day' })).toBeNull();
});
