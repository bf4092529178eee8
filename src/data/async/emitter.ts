import type { Unsubscribe } from '@adapters/common';
import type { CrashReporter } from '@adapters/crashReporter';

import { reportFailure } from './reportFailure';

export type Listener<Event> = (event: Event) => void | Promise<void>;

export interface Emitter<Event = void> {
  subscribe(listener: Listener<Event>): Unsubscribe;
  /** Calls all listeners at once and awaits them. A failure is reported and affects no other. */
  emit(event: Event): Promise<void>;
}

export function createEmitter<Event = void>(crashReporter: CrashReporter): Emitter<Event> {
  const listeners = new Set<Listener<Event>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all(
        [...listeners].map((listener) => reportFailure(crashReporter, () => listener(event))),
      );
    },
  };
}
