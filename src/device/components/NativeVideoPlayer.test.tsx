import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { NativeVideoPlayer } from './NativeVideoPlayer';

const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn((_uri, setUp) => {
    setUp(mockPlayer);
    return mockPlayer;
  }),
  VideoView: () => null,
}));

function createPlayer(props = {}) {
  return (
    <NativeVideoPlayer uri="file:///reel.mp4" isPlaying accessibilityLabel="Reel" {...props} />
  );
}

it('plays the video in a muted loop', () => {
  render(createPlayer());
  expect(useVideoPlayer.mock.lastCall[0]).toBe('file:///reel.mp4');
  expect(mockPlayer).toMatchObject({ loop: true, muted: true });
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it('pauses when isPlaying becomes false', () => {
  render(createPlayer()).rerender(createPlayer({ isPlaying: false }));
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

it('reports only the error status', () => {
  const onError = jest.fn();
  render(createPlayer({ onError }));
  const emitStatus = mockPlayer.addListener.mock.lastCall[1];
  ['loading', 'error'].forEach((status) => emitStatus({ status }));
  expect(onError).toHaveBeenCalledTimes(1);
});
