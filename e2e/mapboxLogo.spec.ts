import { LANGTANG_VERTICES } from '../dev/simulator/demoTracks';
import { expect, test } from './harness/fixtures';
import { SharedTrip } from './harness/sharedTrip';

test('a page shows the Mapbox logo only over Mapbox tiles', async ({
  account,
  createBrowserPage,
  tileUrl,
}) => {
  const trip = await SharedTrip.create(account);
  await trip.startDay(LANGTANG_VERTICES.slice(0, 120));
  await trip.uploadPoints(0);
  const viewer = await createBrowserPage();
  const logo = viewer.getByRole('img', { name: 'Mapbox' });
  await viewer.goto(trip.url);
  await expect(viewer.locator('.map-attribution')).toBeVisible();
  await expect(logo).toBeHidden();

  await viewer.route('https://api.mapbox.com/**', (route) => route.abort());
  await viewer.route(trip.url, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(tileUrl, 'https://api.mapbox.com');
    await route.fulfill({ response, body });
  });
  await viewer.reload();

  await expect(logo).toBeInViewport();
});
