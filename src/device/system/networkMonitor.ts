import type { NetworkMonitor } from '@adapters/network';
import NetInfo from '@react-native-community/netinfo';

/** Call it before anything else subscribes to NetInfo: `configure` drops existing listeners. */
export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as connected, so that a request is attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
