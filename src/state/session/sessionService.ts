import type { Schemas } from '@data/api/apiTypes';
import { waitWithTimeout } from '@data/async/deadline';
import { MINUTE_MS } from '@core/durations';
import { createSerialExecutor } from '@core/serialExecutor';
import { countPendingPoints } from '@data/recording/recording';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { SyncService } from '../sync/types';
import { activateAccount, createContextApiClient, endOpenDay } from './accountLifecycle';
import { requestAppleSignIn } from './appleSignIn';
import { loadSessionRepository, type SessionRepository } from './sessionRepository';
import type { SessionService, SessionState } from './types';
import { applyProfileCommand, createProfileCommand, parseUser } from './userProfile';

const SIGN_OUT_UPLOAD_TIMEOUT_MS = 5_000;
/** The server deletes every point before it answers, and rolls back if the phone disconnects. */
const DELETION_TIMEOUT_MS = 5 * MINUTE_MS;

export function createSessionService(
  context: ServiceContext,
  sync: SyncService,
): SessionService & { restoreSession(): Promise<void> } {
  const { adapters, events, getAccount, requireAccount } = context;
  const store = createStore<SessionState>(() => ({ status: 'loading', user: null }));
  const anonymousApi = createContextApiClient(context);
  const runSerially = createSerialExecutor();
  let loadedSessions: SessionRepository | null = null;

  function requireSessions(): SessionRepository {
    if (!loadedSessions) throw new Error('The session is not available before start-up ends');
    return loadedSessions;
  }

  function computeState(sessions: SessionRepository): SessionState {
    const [session, account] = [sessions.get(), getAccount()];
    if (!session || session.user.id !== account?.userId) return { status: 'signedOut', user: null };
    const user = account.commands.getPending().reduce(applyProfileCommand, session.user);
    if (session.isExpired) return { status: 'expired', user };
    return { status: user.displayName === null ? 'needsProfile' : 'signedIn', user };
  }

  function publishState(): void {
    if (!loadedSessions) return;
    const [current, next] = [store.getState(), computeState(loadedSessions)];
    if (next.status !== current.status || !shallow(next.user, current.user)) store.setState(next);
  }

  async function restoreSession(): Promise<void> {
    const sessions = await loadSessionRepository(context);
    const userId = sessions.get()?.user.id;
    const account = userId ? await sessions.loadAccount(userId) : null;
    loadedSessions = sessions;
    await activateAccount(context, account);
  }

  async function completeSignIn({ token, user }: Schemas['SignIn']): Promise<void> {
    const sessions = requireSessions();
    if (getAccount()?.userId === user.id) {
      await sessions.save(parseUser(user), token);
      publishState();
    } else {
      await endOpenDay(getAccount());
      const account = await sessions.loadAccount(user.id);
      await sessions.save(parseUser(user), token);
      await activateAccount(context, account);
    }
    void events.retryRequested.emit();
  }

  async function refreshUser(): Promise<void> {
    const { api, userId } = requireAccount();
    const sessions = requireSessions();
    const userBeforeRequest = sessions.get()?.user;
    const acknowledgement = { field: 'id', value: userId } as const;
    const user = parseUser(await api.send({ endpoint: 'GET /me', acknowledgement }));
    // A profile change that was acknowledged meanwhile may be newer than this response.
    if (sessions.get()?.user === userBeforeRequest) await sessions.updateUser(user);
  }

  function countUnsentItems(): number {
    const recordings = getAccount()?.recorder.getWrittenRecordings() ?? [];
    const { heldPhotoCount, pendingCommandCount, pendingOtherCount } = sync.store.getState();
    const pointCount = recordings.reduce((sum, day) => sum + countPendingPoints(day), 0);
    return heldPhotoCount + pendingCommandCount + pendingOtherCount + pointCount;
  }

  async function signOut(): Promise<void> {
    const account = getAccount();
    if (!account) return;
    await endOpenDay(account);
    await waitWithTimeout(adapters.clock, sync.flushUploads(), SIGN_OUT_UPLOAD_TIMEOUT_MS);
    const hasUnsentData = countUnsentItems() > 0 || account.recorder.writeLoop.hasFailed();
    await requireSessions().remove();
    await activateAccount(context, null);
    void requireSessions().revocationLoop.runNow();
    if (!hasUnsentData) await account.storage.clear();
  }

  /** The session is removed last, so that after a kill the user can repeat the deletion. */
  async function deleteAccount(): Promise<void> {
    const { api, storage, userId } = requireAccount();
    await api.send(
      { endpoint: 'DELETE /me', acknowledgement: { field: 'id', value: userId } },
      { timeoutMs: DELETION_TIMEOUT_MS },
    );
    await activateAccount(context, null);
    await adapters.notifications.cancelAllNotifications();
    await storage.clear();
    await requireSessions().erase(userId);
  }

  events.dataChanged.subscribe(publishState);
  events.retryRequested.subscribe(() => {
    void loadedSessions?.revocationLoop.runNow();
    // The stored user stays in use when the request fails.
    if (getAccount() && adapters.system.isInForeground()) refreshUser().catch(() => undefined);
  });

  return {
    store,
    restoreSession,
    async requestCode(email) {
      await anonymousApi.send({
        endpoint: 'POST /auth/email/start',
        body: { email },
        acknowledgement: { field: 'expiresInS' },
      });
    },
    async verifyCode(email, code) {
      const signIn = await anonymousApi.send({
        endpoint: 'POST /auth/email/verify',
        body: { email, code },
        acknowledgement: { field: 'user' },
      });
      await runSerially(() => completeSignIn(signIn));
    },
    async signInWithApple() {
      const signIn = await requestAppleSignIn(anonymousApi, adapters.authorization);
      if (signIn) await runSerially(() => completeSignIn(signIn));
    },
    refreshUser,
    async updateProfile(changes) {
      const { commands, installation, userId } = requireAccount();
      const changedAtMs = await installation.createChangeTimeMs();
      await commands.enqueue(createProfileCommand(userId, changes, changedAtMs));
    },
    countUnsentItems,
    signOut: () => runSerially(signOut),
    deleteAccount: () => runSerially(deleteAccount),
  };
}
