import * as Battery from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { setAppState } from '../../../test/device/appState';
import { systemService } from './systemService';

jest.mock('expo-battery', () => ({
  getBatteryLevelAsync: jest.fn(),
  isBatteryOptimizationEnabledAsync: async () => true,
  isLowPowerModeEnabledAsync: async () => false,
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'battery-settings' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const isAndroid = Platform.OS === 'android';

it.each([
  ['us', 'mi'],
  ['uk', 'mi'],
  ['metric', 'km'],
  [null, 'km'],
])('maps the measurement system %s to %s', (measurementSystem, units) => {
  getLocales.mockReturnValue([{ measurementSystem }]);
  expect(systemService.getLocaleUnits()).toBe(units);
});

it.each([
  [0.576, 58],
  [0, 0],
  [-1, null],
])('maps the battery level %d to %s', async (level, percent) => {
  Battery.getBatteryLevelAsync.mockResolvedValue(level);
  expect(await systemService.getBatteryPercent()).toBe(percent);
});

it('reads battery optimisation on Android and Low Power Mode on iOS', async () => {
  expect(await systemService.isBatteryRestricted()).toBe(isAndroid);
});

it('opens the battery page on Android and the app’s settings on iOS', async () => {
  await systemService.openBatterySettings();
  expect(startActivityAsync.mock.calls).toEqual(isAndroid ? [['battery-settings']] : []);
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

it('reports each foreground change once', () => {
  setAppState('active');
  const listener = jest.fn();
  systemService.subscribeToForeground(listener);
  ['inactive', 'background', 'inactive', 'active'].forEach(setAppState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
