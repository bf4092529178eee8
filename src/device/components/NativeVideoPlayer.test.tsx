import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';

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

function emitEvent(name, event) {
  mockPlayer.addListener.mock.calls.findLast(([eventName]) => eventName === name)[1](event);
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
  ['loading', 'error'].forEach((status) => emitEvent('statusChange', { status }));
  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports the playback time', () => {
  const onTimeChange = jest.fn();
  render(createPlayer({ onTimeChange }));
  emitEvent('timeUpdate', { currentTime: 2.5 });
  expect(onTimeChange).toHaveBeenCalledWith(2.5);
});

it('seeks through its ref', () => {
  const ref = createRef();
  render(createPlayer({ ref }));
  ref.current.seekTo(6);
  expect(mockPlayer.currentTime).toBe(6);
});
