import type { SystemService } from '@adapters/system';
import { randomUUID } from 'expo-crypto';

import { subscribeToField, type SimulatorStore } from '../../simulator/simulatorState';

export function createSystemService(store: SimulatorStore): SystemService {
  const recordRequest = async (lastSystemRequest: string): Promise<void> =>
    store.setState({ lastSystemRequest });

  return {
    createUuid: randomUUID,
    getLocaleUnits: () => (new Intl.Locale(navigator.language).region === 'US' ? 'mi' : 'km'),
    getBatteryPercent: async () => store.getState().batteryPercent,
    isBatteryRestricted: async () => store.getState().isBatteryRestricted,
    openAppSettings: () => recordRequest('App settings'),
    openBatterySettings: () => recordRequest('Battery settings'),
    openUrl: recordRequest,
    isInForeground: () => store.getState().isInForeground,
    subscribeToForeground: (listener) => subscribeToField(store, 'isInForeground', listener),
    playHaptic: () => undefined,
  };
}
