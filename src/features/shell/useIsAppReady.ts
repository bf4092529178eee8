import { useFontsReady } from '@ui/fonts';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/** True once fonts and stored data are loaded. The splash screen stays until then. */
export function useIsAppReady(): boolean {
  const { ready } = useServices();
  const [areServicesReady, setAreServicesReady] = useState(false);
  const isReady = useFontsReady() && areServicesReady;

  useEffect(() => {
    void ready.then(() => setAreServicesReady(true));
  }, [ready]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
