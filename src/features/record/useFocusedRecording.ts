import { useServices } from '@features/shell/ServicesContext';
import type { RecordingState } from '@state/recording/types';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * As `useRecording`, for a value that changes with each fix: a screen that is mounted but out of
 * view is not re-rendered, and catches up when it regains focus.
 */
export function useFocusedRecording<Value>(selector: (state: RecordingState) => Value): Value {
  const { store } = useServices().recording;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
