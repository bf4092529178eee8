import { DAY_MS } from '@core/durations';
import { getClosurePath } from '@core/route/closurePath';
import { screen } from 'expo-router/testing-library';

import { createPosition } from '../../../test/fixtures/fixes';
import {
  createGpxText,
  createPointElements,
  createTrackElement,
} from '../../../test/fixtures/gpxText';
import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';
import { addRouteEndpoints } from '../../../test/support/fakeRouteEndpoints';
import { createSignedInPhone } from '../../../test/support/testPhone';

const QUERY_RETRY_DELAY_MS = 1000;

async function createRoutesPhone() {
  const phone = await createSignedInPhone();
  const library = addRouteEndpoints(phone.server);
  return { phone, library, routeId: library.addLibraryRoute(phone.position) };
}

test('a file that launched the app opens its preview, and saving it opens the route', async () => {
  const { phone, library } = await createRoutesPhone();
  const gpxText = createGpxText(createTrackElement(createPointElements('trkpt', 11), 'Coast'));
  jest
    .mocked(phone.adapters.documents.readBytes)
    .mockResolvedValue(new TextEncoder().encode(gpxText));
  const reading = phone.services.gpx.routeReader.readDocument({ uri: 'content://7', name: '7' });
  await renderApp(phone, '/');
  await runInApp(() => Promise.all([reading, jest.advanceTimersByTimeAsync(100)]));

  await typeText('Route name', 'Coast path');
  await pressButton('Save route');
  expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  expect([...library.routes.values()].map(({ name }) => name)).toContain('Coast path');
});

test('Follow with no trip opens New trip with the route and its name', async () => {
  const { phone, routeId } = await createRoutesPhone();
  await renderApp(phone, `/routes/${routeId}`);
  await pressButton('Follow');
  await pressButton('Create trip');
  expect(phone.getTrips().activeTrip).toMatchObject({ name: 'Ridge Way', routeId });
});

test('Undo after Stop following restores the trip’s route', async () => {
  const { phone, routeId } = await createRoutesPhone();
  await phone.services.trips.createTrip({ name: 'Camino', tripMode: false, routeId });
  await renderApp(phone, `/routes/${routeId}`);
  await pressButton('Stop following');
  await pressButton('Undo');
  expect(phone.getTrips().activeTrip).toMatchObject({ routeId });
});

test('a route’s screen names every country, however many there are', async () => {
  const { phone, library } = await createRoutesPhone();
  const routeId = library.addLibraryRoute(phone.position, { countries: ['FR', 'CH', 'DE', 'AT'] });
  await renderApp(phone, `/routes/${routeId}`);
  expect(screen.getByText(/France, Switzerland, Germany, Austria/)).toBeOnTheScreen();
});

test('offline, the list offers no filter that has no values', async () => {
  const { phone } = await createRoutesPhone();
  await phone.setOnline(false);
  await renderApp(phone, '/routes');
  await runInApp(() => jest.advanceTimersByTimeAsync(QUERY_RETRY_DELAY_MS));
  await screen.findByText('You’re offline');
  expect(screen.queryByText('Country')).toBeNull();
});

test('a closure’s link opens its sheet', async () => {
  const { phone, library, routeId } = await createRoutesPhone();
  const closure = library.addClosure(routeId, { ...phone.position, note: 'Bridge down' });
  await renderApp(phone, getClosurePath(routeId, closure.id));
  expect(screen.getByRole('heading', { name: /^Closed/ })).toBeOnTheScreen();
});

test('a stored closure is hidden once it has expired, also offline', async () => {
  const { phone, library, routeId } = await createRoutesPhone();
  library.addClosure(routeId, { ...phone.position, note: 'Bridge down' });
  await phone.services.routes.loadRoute(routeId);
  await phone.setOnline(false);
  phone.clock.setNowMs(phone.clock.getNowMs() + 15 * DAY_MS);
  await renderApp(phone, `/routes/${routeId}`);

  expect(screen.getByText('New closures will appear when you have signal.')).toBeOnTheScreen();
  expect(screen.queryByText('Bridge down')).toBeNull();
});

test('a closure cannot be reported from beyond the route’s range', async () => {
  const { phone, routeId } = await createRoutesPhone();
  await renderApp(phone, `/routes/${routeId}/report`);
  const fix = phone.createFix(createPosition(0, 3000, phone.position));
  await runInApp(() => phone.process.emitWatchedFix(fix));

  expect(screen.getByText('You’re 3.0 km from this route')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post report' })).toBeDisabled();
});
