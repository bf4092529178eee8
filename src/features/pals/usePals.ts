import { applyExpiry, type MeetRequest } from '@core/pals/meetRequest';
import { useNowMs } from '@features/alerts/useNowMs';
import { useRecording } from '@features/record/useRecording';
import { useServices } from '@features/shell/ServicesContext';
import type { PalsState } from '@state/pals/types';
import { useStore } from 'zustand';

const TICK_INTERVAL_MS = 15_000;

export function usePals<Value>(selector: (state: PalsState) => Value): Value {
  return useStore(useServices().pals.store, selector);
}

/** The stored requests as they stand at `nowMs`, which advances while the screen is open. */
export function useMeetRequests(): { requests: MeetRequest[]; nowMs: number } {
  const nowMs = useNowMs(TICK_INTERVAL_MS);
  const requests = usePals((state) => state.requests);
  return { requests: requests.map((request) => applyExpiry(request, nowMs)), nowMs };
}

export function useOpenDayId(): string | null {
  return useRecording((state) => (state.openDay ?? state.otherPhoneDay)?.id ?? null);
}

export function useIsOnline(): boolean {
  return useStore(useServices().sync.store, (state) => state.isOnline);
}
