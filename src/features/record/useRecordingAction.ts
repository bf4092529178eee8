import { useAdapters } from '@adapters/AdaptersContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useRef } from 'react';

/** Returns a press handler for `action` that confirms with a haptic and ignores a double tap. */
export function useRecordingAction(action: () => Promise<void>): () => void {
  const { system } = useAdapters();
  const runAction = useRunAction();
  const isRunningRef = useRef(false);
  return () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    runAction(async () => {
      try {
        await action();
        system.playHaptic('success');
      } finally {
        isRunningRef.current = false;
      }
    });
  };
}
