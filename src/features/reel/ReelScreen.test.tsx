import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useImperativeHandle } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { addPublicPageRoutes } from '../../../test/support/fakePublicPageRoutes';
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
    page: addPublicPageRoutes(phone.server, tripId),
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
  await screen.findByText(/^Your reel is ready/);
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
  await screen.findByText(/^Your reel is ready/);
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

test.each([
  [true, false, /Privacy zones are left out/],
  [true, true, /Privacy zones hide most of it/],
  [false, false, /Privacy zones are off/],
])('hasZones %s and isMostlyHidden %s give the note %s', async (hasZones, isMostlyHidden, text) => {
  const { phone, page, renderEditor } = await createReelPhone('ready');
  Object.assign(page, { hasZones, hidden: { ...page.hidden, isMostlyHidden } });
  await phone.recordDay(5);
  await renderEditor();
  expect(await screen.findByText(text)).toBeTruthy();
});

test('a trip of one day offers no choice of day', async () => {
  const { phone, renderEditor } = await createReelPhone('ready');
  await phone.recordDay(5);
  await renderEditor();
  await screen.findByText(/^Your reel is ready/);
  expect(screen.queryByText('One day')).toBeNull();
});

describe('the scrubber', () => {
  async function renderScrubber() {
    const { phone, renderEditor } = await createReelPhone('ready');
    const seekTo = jest.fn();
    const VideoPlayer = jest.mocked(phone.adapters.VideoPlayer);
    VideoPlayer.mockImplementation(function FakePlayer({ ref }) {
      useImperativeHandle(ref, () => ({ seekTo }));
      return null;
    });
    await phone.recordDay(5);
    await renderEditor();
    const slider = await screen.findByRole('slider');
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 200 } } });
    return { slider, seekTo, getPlayerProps: () => VideoPlayer.mock.lastCall[0] };
  }

  test('follows playback', async () => {
    const { slider, getPlayerProps } = await renderScrubber();
    act(() => getPlayerProps().onTimeChange(5));
    expect(slider).toHaveAccessibilityValue({ text: '5 of 12 seconds' });
  });

  test('pauses playback only during a drag', async () => {
    const { getPlayerProps } = await renderScrubber();
    act(() => getByGestureTestId('reel-scrubber').handlers.onBegin({ x: 100 }));
    expect(getPlayerProps().isPlaying).toBe(false);
    act(() => getByGestureTestId('reel-scrubber').handlers.onFinalize());
    expect(getPlayerProps().isPlaying).toBe(true);
  });

  test('moves a second for a screen reader', async () => {
    const { slider, seekTo } = await renderScrubber();
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(seekTo).toHaveBeenCalledWith(expect.closeTo(1));
  });
});
