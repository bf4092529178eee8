import { getErrorMessage } from '@state/errorMessage';
import { useSnackbar } from '@ui/useSnackbar';
import { useCallback } from 'react';

/** Returns a function that runs an action and shows its failure in the snackbar. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  const showSnackbar = useSnackbar();
  return useCallback(
    (action) => {
      action().catch((error: unknown) => showSnackbar(getErrorMessage(error)));
    },
    [showSnackbar],
  );
}
