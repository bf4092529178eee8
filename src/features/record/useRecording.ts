import { useServices } from '@features/shell/ServicesContext';
import type { RecordingState } from '@state/recording/types';
import { useStore } from 'zustand';

/** Subscribes to one value, so that a fix re-renders only the components that show it. */
export function useRecording<Value>(selector: (state: RecordingState) => Value): Value {
  return useStore(useServices().recording.store, selector);
}
