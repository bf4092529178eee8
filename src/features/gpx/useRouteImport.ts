import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useSessionStatus } from '@features/shell/useSession';
import { useSnackbar } from '@ui/useSnackbar';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Returns a function that opens the file picker. `useRouteImportNavigation` shows the result. */
export function useRouteImport(): () => void {
  const { routeReader } = useServices().gpx;
  const runAction = useRunAction();
  return () => runAction(routeReader.pickDocument);
}

/** Opens the import screen for a picked or incoming file, after sign-in if need be. */
export function useRouteImportNavigation(): void {
  const { routeReader } = useServices().gpx;
  const showSnackbar = useSnackbar();
  const sessionStatus = useSessionStatus();
  const hasAccount = sessionStatus === 'signedIn' || sessionStatus === 'expired';
  const fileName = useStore(routeReader.store, (state) =>
    state.status === 'idle' ? null : state.fileName,
  );
  useEffect(() => {
    if (fileName === null) return;
    if (hasAccount) router.navigate('/import-route');
    else showSnackbar('Sign in, and your route will open');
  }, [fileName, hasAccount, showSnackbar]);
}
