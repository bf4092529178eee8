import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { createSignedInPhone } from '../../../test/support/testPhone';

// Reanimated's own mock leaves this hook out.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

async function createReelPhone(state: string) {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  const reel = { id: 'reel', tripId, state, progress: 1, hasWatermark: true, videoUrl: '/video' };
  const requestReel = jest.fn(() => reel);
  phone.server.routes['POST /trips/{id}/reels'] = requestReel;
  return {
    phone,
    reel,
    requestReel,
    renderEditor: () => renderApp(phone, `/trips/${tripId}/reel`),
  };
}

test('a failed render can be retried and then exported', async () => {
  const { phone, reel, renderEditor } = await createReelPhone('failed');
  await phone.recordDay(5);
  await renderEditor();
  await screen.findByText('Couldn’t make your reel');
  reel.state = 'ready';
  await pressButton('Try again');
  await screen.findByText('Your reel is ready');
  await pressButton('Export and share');
  expect(phone.adapters.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/Camino\.mp4$/),
    'mp4',
  );
});

test('the render waits for a day that was recorded offline', async () => {
  const { phone, requestReel, renderEditor } = await createReelPhone('ready');
  await phone.setOnline(false);
  await phone.recordDay(5);
  await renderEditor();
  expect(screen.getByText('Reels need signal')).toBeTruthy();
  await runInApp(() => phone.setOnline(true));
  await screen.findByText('Your reel is ready');
  expect(requestReel).toHaveBeenCalledTimes(1);
  expect(phone.server.requests.map(({ path }) => path).join()).toMatch(/\/points.*\/reels/);
});

test('a trip with no ended day requests no reel', async () => {
  const { phone, requestReel, renderEditor } = await createReelPhone('ready');
  await phone.startDay();
  await renderEditor();
  expect(screen.getByText('Nothing to show yet')).toBeTruthy();
  expect(requestReel).not.toHaveBeenCalled();
});
