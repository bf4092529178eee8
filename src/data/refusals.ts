import type { AccountStorage } from './storage/accountStorage';
import { loadPersistedValue } from './storage/persistedValue';

/** Something that the server refused for good. It is kept until the user dismisses it. */
export interface Refusal {
  id: string;
  /** A sentence for the user. */
  message: string;
}

export interface RefusalList {
  getAll(): Refusal[];
  /** Does nothing if the same message is already waiting to be read. */
  add(message: string): Promise<void>;
  dismiss(id: string): Promise<void>;
}

export async function loadRefusalList(
  storage: AccountStorage,
  createId: () => string,
  onChange: () => void,
): Promise<RefusalList> {
  const refusals = await loadPersistedValue(storage.getValue<Refusal[]>('refusals'), []);
  return {
    getAll: refusals.get,
    async add(message) {
      await refusals.update((current) =>
        current.some((refusal) => refusal.message === message)
          ? current
          : [...current, { id: createId(), message }],
      );
      onChange();
    },
    async dismiss(id) {
      await refusals.update((current) => current.filter((refusal) => refusal.id !== id));
      onChange();
    },
  };
}
