import type { KeyValueStorage } from '@adapters/storage';
import { createValueDocument } from '@data/storage/jsonDocument';
import { createStore } from 'zustand/vanilla';

import type { Preferences, PreferencesService } from './types';

export function createPreferencesService(
  keyValues: KeyValueStorage,
): PreferencesService & { loadPreferences(): Promise<void> } {
  const document = createValueDocument<Preferences>(keyValues, 'preferences');
  const store = createStore<Preferences>(() => ({ mapKind: 'standard', hasSeenChecklist: false }));
  return {
    store,
    async loadPreferences() {
      store.setState((await document.read()) ?? {});
    },
    async updatePreferences(changes) {
      store.setState(changes);
      await document.write(store.getState());
    },
  };
}
