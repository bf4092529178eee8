import type { Adapters } from '@adapters/adapters';
import { AdaptersContext } from '@adapters/AdaptersContext';
import type { Services } from '@state/services';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { HapticsContext } from '@ui/useHaptics';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext } from './ServicesContext';

interface AppProvidersProps extends PropsWithChildren {
  adapters: Adapters;
  services: Services;
  queryClient: QueryClient;
}

/** The providers above the router. */
export function AppProviders({
  adapters,
  services,
  queryClient,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <HapticsContext value={adapters.system.playHaptic}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </HapticsContext>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}
