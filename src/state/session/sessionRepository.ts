import type { User } from '@core/account/user';
import type { AccountData } from '@data/accountData';
import { ApiError } from '@data/api/apiError';
import { isAcknowledgementOf } from '@data/commands/command';
import type { RetryLoop } from '@data/async/retryLoop';
import { createCredentials } from '@data/credentials';
import { loadInstallation } from '@data/installation';
import { createValueDocument } from '@data/storage/jsonDocument';
import { loadPersistedValue } from '@data/storage/persistedValue';

import type { ServiceContext } from '../context';
import { createContextApiClient, loadAccount } from './accountLifecycle';
import { createRevocationLoop } from './revocationLoop';
import { parseUser } from './userProfile';

export interface StoredSession {
  /** As the server last sent it. */
  user: User;
  isExpired: boolean;
}

/** The stored session and its token. Start-up does not need the keychain to be readable. */
export interface SessionRepository {
  get(): StoredSession | null;
  save(user: User, token: string): Promise<void>;
  /** Does nothing unless `user` is the session's user. */
  updateUser(user: User): Promise<void>;
  /** Leaves the token to `revocationLoop`. */
  remove(): Promise<void>;
  /** For a deleted account, whose token needs no revocation. */
  erase(userId: string): Promise<void>;
  revocationLoop: RetryLoop;
  /** The account's data, with a client that sends only that account's token. */
  loadAccount(userId: string): Promise<AccountData>;
}

export async function loadSessionRepository(context: ServiceContext): Promise<SessionRepository> {
  const { adapters, events } = context;
  const credentials = createCredentials(adapters.tokens);
  const installation = await loadInstallation(adapters);
  const session = await loadPersistedValue(
    createValueDocument<StoredSession | null>(adapters.keyValues, 'session'),
    null,
  );

  async function updateSession(userId: string, changes: Partial<StoredSession>): Promise<void> {
    await session.update((current) =>
      current?.user.id === userId ? { ...current, ...changes } : current,
    );
    await events.dataChanged.emit();
  }

  async function getToken(userId: string): Promise<string> {
    const token = await credentials.readToken(userId);
    if (token !== null) return token;
    await updateSession(userId, { isExpired: true });
    throw new ApiError(401, 'unauthorized', 'The keychain holds no token for this account', null);
  }

  /** A late 401 for a token that has since been replaced says nothing about the new one. */
  async function expireToken(userId: string, token: string): Promise<void> {
    if (session.get()?.isExpired || token !== (await credentials.readToken(userId))) return;
    await updateSession(userId, { isExpired: true });
  }

  async function removeSession(): Promise<void> {
    await credentials.retireToken();
    await session.update(() => null);
  }

  const updateUser = (user: User): Promise<void> => updateSession(user.id, { user });

  return {
    get: session.get,
    async save(user, token) {
      await credentials.saveToken(user.id, token);
      await session.update(() => ({ user, isExpired: false }));
    },
    updateUser,
    remove: removeSession,
    async erase(userId) {
      const token = await credentials.readToken(userId);
      await removeSession();
      if (token !== null) await credentials.deleteRetiredToken(token);
    },
    revocationLoop: createRevocationLoop(context, credentials),
    async loadAccount(userId) {
      const api = createContextApiClient(context, {
        getToken: () => getToken(userId),
        onTokenRefused: (token) => expireToken(userId, token),
      });
      const account = await loadAccount(context, { userId, api, installation });
      account.commands.addOutcomeListener(async (outcome) => {
        if (isAcknowledgementOf(outcome, 'PATCH /me'))
          await updateUser(parseUser(outcome.response));
      });
      return account;
    },
  };
}
