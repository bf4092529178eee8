import { useServices } from '@features/shell/ServicesContext';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

export const POLL_INTERVAL_MS = 20_000;

type PolledQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'queryKey' | 'queryFn' | 'refetchInterval'
>;

/**
 * Polls while the screen is in view, and refetches after a block or a change of visibility. Nothing
 * is cached past the screen, so reopening it never shows someone who has since hidden.
 */
export function usePolledQuery<Data>(options: PolledQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useServices().pals;
  const isFocused = useIsFocused();
  const query = useQuery({
    refetchInterval: POLL_INTERVAL_MS,
    ...options,
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.visibilityVersion !== previous.visibilityVersion) void refetch();
      }),
    [store, refetch],
  );
  return query;
}

/** Keeps the stored inbox current. Read it with `usePals`. */
export function useInboxQuery(): UseQueryResult {
  return usePolledQuery({ queryKey: ['pals', 'inbox'], queryFn: useServices().pals.refreshInbox });
}
