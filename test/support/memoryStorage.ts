import type { FileStorage, KeyValueStorage, TokenStorage } from '@adapters/storage';

const MAX_VALUE_LENGTH = 2_000_000;
const MAX_TOTAL_LENGTH = 6_000_000;

/** A phone's disk, with Android's limits on key-value storage. It outlives a process. */
export function createDisk() {
  return {
    files: new Map<string, string>(),
    values: new Map<string, string>(),
    token: null as string | null,
    readPaths: [] as string[],
    isFull: false,
    isKeychainLocked: false,
    /** The process is killed during the write that follows this many more; null for never. */
    writeCountUntilKill: null as number | null,
  };
}

export type Disk = ReturnType<typeof createDisk>;

export interface ProcessState {
  isKilled: boolean;
}

export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

export function createMemoryStorage(disk: Disk, process: ProcessState) {
  async function runRead<Value>(getValue: () => Value): Promise<Value> {
    return process.isKilled ? waitForever() : getValue();
  }

  async function runMutation(apply: () => unknown, applyPartially?: () => void): Promise<void> {
    if (process.isKilled) return waitForever();
    if (disk.writeCountUntilKill !== null && disk.writeCountUntilKill-- === 0) {
      disk.writeCountUntilKill = null;
      process.isKilled = true;
      applyPartially?.();
      return waitForever();
    }
    apply();
  }

  async function runWrite(apply: () => unknown, applyPartially?: () => void): Promise<void> {
    if (!disk.isFull || process.isKilled) return runMutation(apply, applyPartially);
    applyPartially?.();
    throw new Error('No space left on device');
  }

  const appendToFile = (path: string, text: string) =>
    disk.files.set(path, (disk.files.get(path) ?? '') + text);
  const listPaths = (path: string) =>
    [...disk.files.keys()].filter((name) => name === path || name.startsWith(`${path}/`));

  const files: FileStorage = {
    readText: (path) =>
      runRead(() => {
        disk.readPaths.push(path);
        return disk.files.get(path) ?? null;
      }),
    writeText: (path, text) => runWrite(() => disk.files.set(path, text)),
    appendText: (path, text) =>
      runWrite(
        () => appendToFile(path, text),
        () => appendToFile(path, text.slice(0, -3)),
      ),
    listDirectory: (path) =>
      runRead(() => [
        ...new Set(listPaths(path).map((name) => name.slice(path.length + 1).split('/')[0])),
      ]),
    deletePath: (path) =>
      runMutation(() => listPaths(path).forEach((name) => disk.files.delete(name))),
  };

  const keyValues: KeyValueStorage = {
    getItem: (key) => runRead(() => disk.values.get(key) ?? null),
    setItem: (key, value) =>
      runWrite(() => {
        const totalLength = [...disk.values.values()].reduce((sum, text) => sum + text.length, 0);
        if (value.length > MAX_VALUE_LENGTH || totalLength + value.length > MAX_TOTAL_LENGTH) {
          throw new Error(`The value of ${key} exceeds the storage limit`);
        }
        disk.values.set(key, value);
      }),
    removeItem: (key) => runMutation(() => disk.values.delete(key)),
    getAllKeys: () => runRead(() => [...disk.values.keys()]),
  };

  const tokens: TokenStorage = {
    readToken: () =>
      runRead(() => {
        if (disk.isKeychainLocked) throw new Error('The keychain is locked');
        return disk.token;
      }),
    writeToken: (token) => runWrite(() => (disk.token = token)),
    deleteToken: () => runMutation(() => (disk.token = null)),
  };

  return { files, keyValues, tokens };
}
