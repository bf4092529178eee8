import type { TokenStorage } from '@adapters/storage';

import { createKeychainDocument } from './storage/jsonDocument';

/** The token is stored with its user, so one account's data can never be sent as another. */
interface StoredToken {
  userId: string;
  token: string;
}

export interface Credentials {
  /** Null when the keychain holds no token for `userId`. Rejects while it is unreadable. */
  readToken(userId: string): Promise<string | null>;
  saveToken(userId: string, token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export function createCredentials(tokens: TokenStorage): Credentials {
  const document = createKeychainDocument<StoredToken>(tokens);
  let cachedToken: StoredToken | null = null;
  return {
    async readToken(userId) {
      if (!cachedToken) {
        const storedToken = await document.read();
        cachedToken ??= storedToken;
      }
      return cachedToken?.userId === userId ? cachedToken.token : null;
    },
    async saveToken(userId, token) {
      await document.write({ userId, token });
      cachedToken = { userId, token };
    },
    async deleteToken() {
      await document.remove();
      cachedToken = null;
    },
  };
}
