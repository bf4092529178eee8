import type { TokenStorage } from '@adapters/storage';
import { createSerialExecutor } from '@core/serialExecutor';

import { createKeychainDocument } from './storage/jsonDocument';

interface KeychainEntry {
  /** The token is stored with its user, so one account's data can never be sent as another. */
  active: { userId: string; token: string } | null;
  /** Tokens that are no longer used, and whose sessions the server has yet to revoke. */
  retiredTokens: string[];
}

const EMPTY_ENTRY: KeychainEntry = { active: null, retiredTokens: [] };

export interface Credentials {
  /** Null when the keychain holds no token for `userId`. Rejects while it is unreadable. */
  readToken(userId: string): Promise<string | null>;
  /** Retires the previous token if it belongs to another user. */
  saveToken(userId: string, token: string): Promise<void>;
  retireToken(): Promise<void>;
  /** Rejects while the keychain is unreadable. */
  readRetiredTokens(): Promise<string[]>;
  deleteRetiredToken(token: string): Promise<void>;
}

function retireActiveToken({ active, retiredTokens }: KeychainEntry): KeychainEntry {
  return { active: null, retiredTokens: active ? [...retiredTokens, active.token] : retiredTokens };
}

export function createCredentials(tokens: TokenStorage): Credentials {
  const document = createKeychainDocument<KeychainEntry>(tokens);
  const runSerially = createSerialExecutor();
  let cachedEntry: KeychainEntry | null = null;

  async function readEntry(): Promise<KeychainEntry> {
    if (!cachedEntry) {
      const storedEntry = await document.read();
      cachedEntry ??= storedEntry;
    }
    return cachedEntry ?? EMPTY_ENTRY;
  }

  /** An unreadable entry is overwritten, so that it cannot prevent sign-in or sign-out. */
  function updateEntry(computeEntry: (current: KeychainEntry) => KeychainEntry): Promise<void> {
    return runSerially(async () => {
      const entry = computeEntry(await readEntry().catch(() => EMPTY_ENTRY));
      if (entry.active || entry.retiredTokens.length > 0) await document.write(entry);
      else await document.remove();
      cachedEntry = entry;
    });
  }

  return {
    async readToken(userId) {
      const { active } = await readEntry();
      return active?.userId === userId ? active.token : null;
    },
    saveToken: (userId, token) =>
      updateEntry((entry) => ({
        ...(entry.active?.userId === userId ? entry : retireActiveToken(entry)),
        active: { userId, token },
      })),
    retireToken: () => updateEntry(retireActiveToken),
    readRetiredTokens: async () => (await readEntry()).retiredTokens,
    deleteRetiredToken: (token) =>
      updateEntry(({ active, retiredTokens }) => ({
        active,
        retiredTokens: retiredTokens.filter((retiredToken) => retiredToken !== token),
      })),
  };
}
