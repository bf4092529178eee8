import { useFontsReady } from '@ui/fonts';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/**
 * True once fonts and stored data are loaded; the splash screen stays until then. Throws to the
 * error boundary if the services fail to start.
 */
export function useIsAppReady(): boolean {
  const { ready } = useServices();
  const areFontsReady = useFontsReady();
  const [result, setResult] = useState<PromiseSettledResult<void>>();
  const isReady = areFontsReady && result !== undefined;

  useEffect(() => {
    void Promise.allSettled([ready]).then(([settledResult]) => setResult(settledResult));
  }, [ready]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (result?.status === 'rejected') throw result.reason;
  return isReady;
}
