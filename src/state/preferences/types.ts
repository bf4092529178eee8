import type { MapKind } from '@core/map/tileConfiguration';
import type { StoreApi } from 'zustand/vanilla';

/** Settings of this phone, shared by all accounts. */
export interface Preferences {
  mapKind: MapKind;
  hasSeenChecklist: boolean;
}

export interface PreferencesService {
  store: StoreApi<Preferences>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}
