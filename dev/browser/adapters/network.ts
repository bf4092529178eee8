import type { NetworkMonitor } from '@adapters/network';
import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import { subscribeToField, type SimulatorStore } from '../../simulator/simulatorState';

export function createNetworkMonitor(store: SimulatorStore): NetworkMonitor {
  return {
    subscribe(listener) {
      queueMicrotask(() => listener(store.getState().isOnline));
      return subscribeToField(store, 'isOnline', listener);
    },
  };
}

/** Going offline during a request loses its response, although the server has processed it. */
export function createHttpTransport(store: SimulatorStore): AxiosAdapter {
  const sendRequest = getAdapter('xhr');
  return async (config) => {
    const assertOnline = (): void => {
      if (!store.getState().isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
    };
    assertOnline();
    const response = await sendRequest(config);
    assertOnline();
    return response;
  };
}
