import { useServices } from '@features/shell/ServicesContext';
import { useFocusedStore } from '@features/shell/useFocusedStore';
import type { RecordingState } from '@state/recording/types';

/** As `useRecording`, for a value that changes with each fix. */
export function useFocusedRecording<Value>(selector: (state: RecordingState) => Value): Value {
  return useFocusedStore(useServices().recording.store, selector);
}
