import { Camera, GeoJSONSource, Layer, Map, Marker } from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NativeMapView } from './NativeMapView';

const mockSetStop = jest.fn();
const mockGetViewState = jest.fn(async () => ({ center: [85.5, 28.2], zoom: 12 }));

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const createComponent = () =>
    function NativeComponent({ ref, children }) {
      useImperativeHandle(ref, () => ({ setStop: mockSetStop, getViewState: mockGetViewState }));
      return children ?? null;
    };
  const names = ['Camera', 'GeoJSONSource', 'Layer', 'Map', 'Marker'];
  return Object.fromEntries(names.map((name) => [name, createComponent()]));
});

const padding = { top: 1, right: 2, bottom: 3, left: 4 };
const camera = { center: { lat: 28.2, lon: 85.5 }, padding };
const mapStyle = { version: 8, sources: {}, layers: [{ id: 'tiles', type: 'background' }] };

function createOverlay(id, data = { type: 'FeatureCollection', features: [] }) {
  return { id, data, layers: [{ id: `${id}-line`, type: 'line', source: id }] };
}

function createMap(props = {}) {
  const defaults = { mapStyle, overlays: [], markers: [], camera, isInteractive: true };
  return <NativeMapView {...defaults} {...props} />;
}

function emitMapEvent(name, nativeEvent) {
  return act(async () => screen.UNSAFE_getByType(Map).props[name]({ nativeEvent }));
}

it('opens at the first camera and makes no native call before the style loads', () => {
  render(createMap());
  expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toStrictEqual({
    center: [85.5, 28.2],
    padding,
  });
  expect(mockSetStop).not.toHaveBeenCalled();
  expect(mockGetViewState).not.toHaveBeenCalled();
});

it('applies a camera that arrived during loading, without animation', async () => {
  render(createMap({ camera: null }));
  screen.rerender(createMap({ camera: { bounds: [1, 2, 3, 4], padding } }));
  await emitMapEvent('onDidFinishLoadingStyle');
  expect(mockSetStop.mock.calls).toMatchObject([[{ bounds: [1, 2, 3, 4], duration: 0 }]]);
});

it('moves only when the camera’s identity changes', async () => {
  render(createMap());
  await emitMapEvent('onDidFinishLoadingStyle');
  screen.rerender(createMap());
  screen.rerender(createMap({ camera: { ...camera } }));
  expect(mockSetStop.mock.calls).toMatchObject([[{ duration: 0 }], [{ duration: 500 }]]);
});

it('reports the viewport after loading and after a move', async () => {
  const onViewportChange = jest.fn();
  render(createMap({ onViewportChange }));
  await emitMapEvent('onDidFinishLoadingStyle');
  await emitMapEvent('onRegionDidChange', { center: [1, 2], zoom: 3 });
  expect(onViewportChange.mock.calls).toEqual([
    [{ center: { lat: 28.2, lon: 85.5 }, zoom: 12 }],
    [{ center: { lat: 2, lon: 1 }, zoom: 3 }],
  ]);
});

it('reports only gestures as user moves', async () => {
  const onUserMove = jest.fn();
  render(createMap({ onUserMove }));
  await emitMapEvent('onRegionWillChange', { userInteraction: false });
  await emitMapEvent('onRegionWillChange', { userInteraction: true });
  expect(onUserMove).toHaveBeenCalledTimes(1);
});

it('reports the position of a press', async () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  await emitMapEvent('onPress', { lngLat: [1, 2] });
  expect(onPress).toHaveBeenCalledWith({ lat: 2, lon: 1 });
});

it('puts an overlay that mounts later at its index', () => {
  render(createMap({ overlays: [createOverlay('track')] }));
  screen.rerender(createMap({ overlays: [createOverlay('route'), createOverlay('track')] }));
  expect(screen.UNSAFE_getAllByType(Layer).map(({ props }) => [props.id, props.afterId])).toEqual([
    ['route-line', 'tiles'],
    ['track-line', 'route-line'],
  ]);
});

it('serialises unchanged overlay data once', () => {
  const data = { toJSON: jest.fn(() => ({ type: 'Point' })) };
  render(createMap({ overlays: [createOverlay('track', data)] }));
  screen.rerender(createMap({ overlays: [createOverlay('track', data)] }));
  expect(screen.UNSAFE_getByType(GeoJSONSource).props.data).toBe('{"type":"Point"}');
  expect(data.toJSON).toHaveBeenCalledTimes(1);
});

it('places a marker’s element', () => {
  const marker = { id: 'a', position: camera.center, anchor: 'bottom', element: <Text>1</Text> };
  render(createMap({ markers: [marker] }));
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    lngLat: [85.5, 28.2],
    anchor: 'bottom',
  });
  expect(screen.getByText('1')).toBeTruthy();
});
