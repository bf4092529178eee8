import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * As `useStore`, for a value that changes often: a screen that is mounted but out of view is not
 * re-rendered, and catches up when it regains focus.
 */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
