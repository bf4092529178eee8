import type { Photo } from '@core/photo/photo';
import { createSerialExecutor } from '@core/serialExecutor';

import type { AccountStorage } from '../storage/accountStorage';

const NAME_PREFIX = 'photos/';

/** A photo that the server does not have. */
export interface PhotoEntry extends Omit<Photo, 'status'> {
  byteCount: number;
  /** The track has yet to be searched for the photo's time. */
  isLookupPending: boolean;
}

/** The in-memory copy changes only after a write has succeeded. */
export interface PhotoQueue {
  getAll(): PhotoEntry[];
  find(id: string): PhotoEntry | undefined;
  add(entry: PhotoEntry): Promise<void>;
  /** Does nothing if the entry has been removed. */
  update(id: string, computeChanges: (entry: PhotoEntry) => Partial<PhotoEntry>): Promise<void>;
  remove(id: string): Promise<void>;
}

export function toPhoto({ byteCount, isLookupPending, ...photo }: PhotoEntry): Photo {
  if (photo.refusalCause !== null) return { ...photo, status: 'refused' };
  return { ...photo, status: photo.position ? 'queued' : 'unplaced' };
}

export async function loadPhotoQueue(
  storage: AccountStorage,
  onChange: (tripId: string) => void,
): Promise<PhotoQueue> {
  const runSerially = createSerialExecutor();
  const names = await storage.listValueNames(NAME_PREFIX);
  const stored = await Promise.all(names.map((name) => storage.getValue<PhotoEntry>(name).read()));
  const entries = new Map(stored.flatMap((entry) => (entry ? [[entry.id, entry] as const] : [])));

  async function writeEntry(entry: PhotoEntry): Promise<void> {
    await storage.getValue(NAME_PREFIX + entry.id).write(entry);
    entries.set(entry.id, entry);
    onChange(entry.tripId);
  }

  return {
    getAll: () => [...entries.values()],
    find: (id) => entries.get(id),
    add: (entry) => runSerially(() => writeEntry(entry)),
    update: (id, computeChanges) =>
      runSerially(async () => {
        const entry = entries.get(id);
        if (entry) await writeEntry({ ...entry, ...computeChanges(entry) });
      }),
    remove: (id) =>
      runSerially(async () => {
        const entry = entries.get(id);
        if (!entry) return;
        await storage.getValue(NAME_PREFIX + id).remove();
        entries.delete(id);
        onChange(entry.tripId);
      }),
  };
}
