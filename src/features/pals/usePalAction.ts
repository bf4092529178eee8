import { getPalErrorMessage } from '@state/pals/errorMessage';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSnackbar } from '@ui/useSnackbar';

/** An action that needs the network. Its failure is shown in the snackbar. */
export function usePalAction(action: () => Promise<void>): UseMutationResult<void, Error, void> {
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: action,
    onError: (error) => showSnackbar(getPalErrorMessage(error)),
    gcTime: 0,
  });
}
