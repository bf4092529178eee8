import type { Adapters } from '@adapters/adapters';
import { isRefusal } from '@data/api/apiError';
import type { SessionService } from '@state/session/types';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

/** Creates a client whose cache is emptied whenever the account changes. */
export function createQueryClient(session: SessionService): QueryClient {
  // The network state is only a hint, so a request is always tried and its failure is shown.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  session.store.subscribe((state, previousState) => {
    if (state.user?.id !== previousState.user?.id) queryClient.clear();
  });
  return queryClient;
}

/** Makes stale queries refetch when the app returns to the foreground or the network returns. */
export function connectQueryManagers({ network, system }: Adapters): void {
  focusManager.setEventListener((setFocused) => system.subscribeToForeground(setFocused));
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
}
