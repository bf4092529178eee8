import type { Adapters } from '@adapters/adapters';
import { AppProviders } from '@features/shell/AppProviders';
import { connectQueryManagers, createQueryClient } from '@features/shell/queryClient';
import { createServices } from '@state/services';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

const routeContext = require.context('../app', true, /\.tsx?$/);

/**
 * Starts the app on `adapters`. The services are created outside React, because the operating
 * system can launch the process for the location task alone, with no screen mounted.
 */
export function registerApp(adapters: Adapters): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices(adapters);
  const queryClient = createQueryClient(services.session);
  connectQueryManagers(adapters);

  function App(): ReactElement {
    return (
      <AppProviders adapters={adapters} services={services} queryClient={queryClient}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
