import { useServices } from '@features/shell/ServicesContext';
import { useSnackbar } from '@ui/useSnackbar';
import { router } from 'expo-router';
import { useEffect } from 'react';

/** Announces each upload that the server refuses. Settings lists it until it is dismissed. */
export function useRefusalSnackbar(): void {
  const { sync } = useServices();
  const showSnackbar = useSnackbar();
  useEffect(
    () =>
      sync.store.subscribe((state, previousState) => {
        const newRefusal = state.refusals.find(
          ({ id }) => !previousState.refusals.some((previous) => previous.id === id),
        );
        if (!newRefusal) return;
        showSnackbar(newRefusal.message, {
          label: 'View',
          onPress: () => router.navigate('/settings'),
        });
      }),
    [sync, showSnackbar],
  );
}
