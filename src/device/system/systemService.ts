import type { HapticFeedback, SystemService } from '@adapters/system';
import * as Battery from 'expo-battery';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { isInForeground, subscribeToForeground } from './foreground';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const systemService: SystemService = {
  createUuid: () => randomUUID(),

  getLocaleUnits() {
    const { measurementSystem } = getLocales()[0];
    return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
  },

  async getBatteryPercent() {
    const level = await Battery.getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },

  isBatteryRestricted: () =>
    Platform.OS === 'android'
      ? Battery.isBatteryOptimizationEnabledAsync()
      : Battery.isLowPowerModeEnabledAsync(),

  openAppSettings: () => Linking.openSettings(),

  async openBatterySettings() {
    if (Platform.OS === 'android') {
      await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
    } else {
      // iOS has no public address for its battery page.
      await Linking.openSettings();
    }
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  isInForeground,
  subscribeToForeground,

  playHaptic(feedback) {
    // A phone without a vibrator rejects the call, which needs no handling.
    HAPTIC_PLAYERS[feedback]().catch(() => undefined);
  },
};
