import type { Unsubscribe } from '@adapters/common';

import { logFailure } from './logFailure';

export type Listener<Event> = (event: Event) => void | Promise<void>;

export interface Emitter<Event = void> {
  subscribe(listener: Listener<Event>): Unsubscribe;
  /** Calls all listeners at once and awaits them. A failure is logged and affects no other. */
  emit(event: Event): Promise<void>;
}

export function createEmitter<Event = void>(name: string): Emitter<Event> {
  const listeners = new Set<Listener<Event>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(event) {
      const callListener = async (listener: Listener<Event>): Promise<void> => listener(event);
      await Promise.all(
        [...listeners].map((listener) => logFailure(`${name} listener`, callListener(listener))),
      );
    },
  };
}
