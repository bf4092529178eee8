import type { KeyValueStorage, TokenStorage } from '@adapters/storage';
import { createCredentials } from '@data/credentials';
import { createValueDocument } from '@data/storage/jsonDocument';
import type { StoredSession } from '@state/session/sessionRepository';
import { parseUser } from '@state/session/userProfile';

import { APP_KEY_PREFIX, TOKEN_KEY } from '../../dev/browser/pageContract';
import type { ApiSession } from '../../dev/demo/apiSession';

/** The `localStorage` items that signing in leaves, written by the app's own serialisers. */
export async function createSessionItems({ user, token }: Pick<ApiSession, 'user' | 'token'>) {
  const items: Record<string, string> = {};
  const setItem = async (key: string, value: string) => void (items[key] = value);
  const tokens = { writeToken: (value) => setItem(TOKEN_KEY, value) } as TokenStorage;
  const keyValues = {
    setItem: (key, value) => setItem(APP_KEY_PREFIX + key, value),
  } as KeyValueStorage;

  await createCredentials(tokens).saveToken(user.id, token);
  const session: StoredSession = { user: parseUser(user), isExpired: false };
  await createValueDocument(keyValues, 'session').write(session);
  return items;
}
