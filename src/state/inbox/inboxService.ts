import type { Account } from '@data/accountData';
import type { ApiClient } from '@data/api/apiClient';
import { isRefusal } from '@data/api/apiError';
import type { Schemas } from '@data/api/apiTypes';
import { reportFailure } from '@data/async/reportFailure';
import { createRetryLoop } from '@data/async/retryLoop';
import { loadPersistedValue } from '@data/storage/persistedValue';

import type { ServiceContext } from '../context';
import type { InboxHandler, InboxMessageType, InboxService } from './types';

export const INBOX_POLL_INTERVAL_MS = 30_000;
const ACKNOWLEDGEMENT = { field: 'messages' } as const;

function acknowledgeMessages(api: ApiClient, messageIds: number[]): Promise<Schemas['Inbox']> {
  const body = { messageIds };
  return api.send({ endpoint: 'POST /inbox/acknowledge', body, acknowledgement: ACKNOWLEDGEMENT });
}

/**
 * Collects the server's messages on foreground, while the app is open and when an upload reports
 * some. Shows each once, as a local notification.
 */
export function createInboxService({ adapters, events, getAccount }: ServiceContext): InboxService {
  const { clock, crashReporter, notifications, system } = adapters;
  const handlers = new Map<InboxMessageType, InboxHandler>();
  let cancelPoll: (() => void) | null = null;
  let isUnreadReported = false;

  /** Resolves to false if the message must be handled again. */
  async function handleMessage(
    { payload }: Schemas['InboxMessage'],
    account: Account,
  ): Promise<boolean> {
    try {
      const notification = await handlers.get(payload.type)?.(payload, account);
      if (notification) await notifications.presentNotification(notification);
      return true;
    } catch (error) {
      return isRefusal(error);
    }
  }

  async function drainInbox(account: Account): Promise<void> {
    const { api, storage } = account;
    // Only an acknowledgement clears the server's unread flag, also when its messages have expired.
    let { messages } = await (isUnreadReported
      ? acknowledgeMessages(api, [])
      : api.send({ endpoint: 'GET /inbox', acknowledgement: ACKNOWLEDGEMENT }));
    isUnreadReported = false;
    while (messages.length > 0) {
      // Stored, so that a lost acknowledgement does not show a message twice.
      const handledIds = await loadPersistedValue(
        storage.getValue<number[]>('inboxHandledIds'),
        [],
      );
      const messageIds = handledIds.get().filter((id) => messages.some((item) => item.id === id));
      for (const message of messages) {
        if (messageIds.includes(message.id) || !(await handleMessage(message, account))) continue;
        messageIds.push(message.id);
        // A full disk must not hold up the next message, which may be an alert.
        await reportFailure(crashReporter, async () => {
          await handledIds.update(() => [...messageIds]);
        });
      }
      if (messageIds.length === 0) return;
      ({ messages } = await acknowledgeMessages(api, messageIds));
    }
  }

  const loop = createRetryLoop({
    clock,
    async attempt() {
      const account = getAccount();
      // A failure needs no retry of its own: the next poll or upload starts another collection.
      if (account) await drainInbox(account).catch(() => undefined);
    },
    onSettled() {
      cancelPoll?.();
      if (!getAccount() || !system.isInForeground()) return;
      cancelPoll = clock.scheduleTimeout(() => void loop.runNow(), INBOX_POLL_INTERVAL_MS);
    },
  });

  events.unreadMessagesReported.subscribe(() => {
    isUnreadReported = true;
    void loop.runNow();
  });
  events.retryRequested.subscribe(() => void loop.runNow());

  return {
    setHandler: (type, handler) => void handlers.set(type, handler as unknown as InboxHandler),
  };
}
