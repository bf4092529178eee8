import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createDeviceAdapters } from './createDeviceAdapters';

// These modules need native code or XMLHttpRequest, which Jest lacks. Every other import is the real one.
jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () =>
  jest.requireActual('../../test/device/mockNotifications').createNotificationsMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

beforeEach(() => {
  // Jest's iOS has no system version.
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
  process.env.EXPO_PUBLIC_API_URL = 'https://api.daymark.example';
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.example';
});

it('defines the location task before it returns', () => {
  createDeviceAdapters();
  expect(defineTask).toHaveBeenCalledTimes(1);
});

it('takes its configuration from the environment', () => {
  expect(createDeviceAdapters().configuration).toMatchObject({
    apiUrl: 'https://api.daymark.example',
    tiles: { attribution: '© Mapbox © OpenStreetMap' },
  });
});
