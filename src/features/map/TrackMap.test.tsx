import { renderApp, runInApp } from '../../../test/renderApp';
import { createSignedInPhone } from '../../../test/support/testPhone';

test('only the day ends near the viewport have markers', async () => {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  await phone.recordDay(161);
  await renderApp(phone, `/trips/${tripId}`);
  const getMapProps = () => phone.adapters.MapView.mock.lastCall[0];
  const findDayEnd = () => getMapProps().markers.find(({ id }) => id === 'day-end-1');
  const { lat, lon } = findDayEnd().position;

  await runInApp(() => getMapProps().onViewportChange({ center: { lat, lon }, zoom: 14 }));
  expect(findDayEnd()).toBeDefined();

  await runInApp(() => getMapProps().onViewportChange({ center: { lat, lon: lon + 1 }, zoom: 14 }));
  expect(findDayEnd()).toBeUndefined();
});
