import type { FileStorage, KeyValueStorage, TokenStorage } from '@adapters/storage';

/** Raise it, and migrate in `read`, whenever the shape of a stored value changes. */
const FORMAT_VERSION = 1;

/** One stored value. Writes are atomic; the caller orders writes to the same document. */
export interface JsonDocument<Value> {
  /** Resolves to null when nothing is stored. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

interface TextLocation {
  name: string;
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

function createDocument<Value>(location: TextLocation): JsonDocument<Value> {
  return {
    async read() {
      const text = await location.read();
      if (text === null) return null;
      const { formatVersion, value } = JSON.parse(text) as { formatVersion: number; value: Value };
      if (formatVersion !== FORMAT_VERSION) {
        throw new Error(
          `formatVersion of ${location.name} must be ${FORMAT_VERSION}, got ${formatVersion}`,
        );
      }
      return value;
    },
    write: (value) => location.write(JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
    remove: () => location.remove(),
  };
}

export function createValueDocument<Value>(
  keyValues: KeyValueStorage,
  key: string,
): JsonDocument<Value> {
  return createDocument({
    name: key,
    read: () => keyValues.getItem(key),
    write: (text) => keyValues.setItem(key, text),
    remove: () => keyValues.removeItem(key),
  });
}

export function createFileDocument<Value>(files: FileStorage, path: string): JsonDocument<Value> {
  return createDocument({
    name: path,
    read: () => files.readText(path),
    write: (text) => files.writeText(path, text),
    remove: () => files.deletePath(path),
  });
}

export function createKeychainDocument<Value>(tokens: TokenStorage): JsonDocument<Value> {
  return createDocument({
    name: 'the keychain entry',
    read: () => tokens.readToken(),
    write: (text) => tokens.writeToken(text),
    remove: () => tokens.deleteToken(),
  });
}

/** Reads a document that can be fetched or computed again, treating a corrupt one as absent. */
export async function readCache<Value>(document: JsonDocument<Value>): Promise<Value | null> {
  try {
    return await document.read();
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
