import type { User } from '@core/account/user';
import type { Units } from '@core/units';
import type { SessionStatus } from '@state/session/types';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';

export function useSessionStatus(): SessionStatus {
  return useStore(useServices().session.store, (state) => state.status);
}

export function useUser(): User | null {
  return useStore(useServices().session.store, (state) => state.user);
}

/** The traveller's units. Kilometres while nobody is signed in. */
export function useUnits(): Units {
  return useStore(useServices().session.store, (state) => state.user?.units ?? 'km');
}
