import { useServices } from '@features/shell/ServicesContext';
import { useSessionStatus } from '@features/shell/useSession';
import { useStore } from 'zustand';

/** What a queued change is waiting for, worded to follow "until". Null while it can be sent. */
export function useBlockingCondition(): string | null {
  const isOffline = useStore(useServices().sync.store, (state) => state.status === 'offline');
  if (useSessionStatus() === 'expired') return 'you sign in again';
  return isOffline ? 'you have signal' : null;
}
