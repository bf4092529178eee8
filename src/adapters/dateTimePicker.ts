import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  valueMs: number;
  /** The earliest date offered in `date` mode. Callers still validate the result. */
  minimumMs?: number;
  /** `valueMs` with its date or its time replaced, in the phone's time zone. */
  onChange: (valueMs: number) => void;
  /** The picker has closed itself, after a choice or not; the caller must now unmount it. */
  onClose: () => void;
}

/**
 * Mount it below its field while the user is choosing. iOS draws it inline, reports each change and
 * never closes it; Android opens a dialog, reports at most one change and then closes it.
 */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
