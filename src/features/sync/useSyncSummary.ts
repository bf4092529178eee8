import { useServices } from '@features/shell/ServicesContext';
import { useSessionStatus } from '@features/shell/useSession';
import { useStore } from 'zustand';

import { summarizeSync, type SyncSummary } from './syncSummary';

export function useSyncSummary(): SyncSummary {
  return summarizeSync(useStore(useServices().sync.store), useSessionStatus() === 'expired');
}
