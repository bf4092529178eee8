import type { Unsubscribe } from './common';

export interface NetworkMonitor {
  /** Reports the current state soon after subscribing, then each change. Only a hint. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
