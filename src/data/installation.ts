import type { Adapters } from '@adapters/adapters';

import { createValueDocument } from './storage/jsonDocument';
import { loadPersistedValue } from './storage/persistedValue';

/** This installation of the app, whichever account is signed in. */
export interface Installation {
  id: string;
  /**
   * The `changedAtMs` of a new change. It increases strictly, also across restarts and when the
   * clock goes back, because the server keeps the change with the highest value.
   */
  createChangeTimeMs(): Promise<number>;
}

export async function loadInstallation(adapters: Adapters): Promise<Installation> {
  const { clock, keyValues, system } = adapters;
  const idDocument = createValueDocument<string>(keyValues, 'installationId');
  let id = await idDocument.read();
  if (id === null) {
    id = system.createUuid();
    await idDocument.write(id);
  }
  const lastChangeTimeMs = await loadPersistedValue(
    createValueDocument<number>(keyValues, 'lastChangeTimeMs'),
    0,
  );
  return {
    id,
    createChangeTimeMs: () =>
      lastChangeTimeMs.update((lastMs) => Math.max(Math.round(clock.getNowMs()), lastMs + 1)),
  };
}
