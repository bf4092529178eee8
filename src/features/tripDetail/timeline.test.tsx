import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../../test/renderApp';
import { createSignedInPhone } from '../../../test/support/testPhone';

async function renderTrip(dayCount, isFinished = false) {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  for (let index = 0; index < dayCount; index += 1) await phone.recordDay(3);
  if (isFinished) await phone.services.trips.finishTrip(tripId);
  await renderApp(phone, `/trips/${tripId}`);
}

function getFirstDayLabel() {
  return screen.getAllByLabelText(/^Day \d+$/)[0].props['aria-label'];
}

test.each([
  ['a short active trip', 7, false, 'Day 1'],
  ['a long active trip', 8, false, 'Day 8'],
  ['a long finished trip', 8, true, 'Day 1'],
])('the first row of %s of %d days', async (_title, dayCount, isFinished, expectedLabel) => {
  await renderTrip(dayCount, isFinished);

  expect(getFirstDayLabel()).toBe(expectedLabel);
});

test('a long timeline can be reversed', async () => {
  await renderTrip(8);

  await pressButton('Show the first day first');

  expect(getFirstDayLabel()).toBe('Day 1');
});
