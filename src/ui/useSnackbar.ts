import { useCallback } from 'react';

import type { ButtonAction } from './Button';
import { useOverlayStore } from './overlay/overlayStore';

/** Returns a function that shows a short message, replacing the current one. */
export function useSnackbar(): (message: string, action?: ButtonAction) => void {
  const { setSnackbar } = useOverlayStore().getState();
  return useCallback((message, action) => setSnackbar({ message, action }), [setSnackbar]);
}
