/** Small values. Android allows 2 MB a value and 6 MB in all. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The keychain. `readToken` rejects when it is unreadable, which is not a sign-out. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Files under the app's document directory. Paths are relative; parents are created on write. */
export interface FileStorage {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Replaces the file atomically: a kill leaves either the previous or the new content. */
  writeText(path: string, text: string): Promise<void>;
  /** A kill can leave a prefix of `text` at the end of the file. */
  appendText(path: string, text: string): Promise<void>;
  /** Names of the directory's entries; empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a whole directory; does nothing when it does not exist. */
  deletePath(path: string): Promise<void>;
}
