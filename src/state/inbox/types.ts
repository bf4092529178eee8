import type { LocalNotification, NotificationResponse } from '@adapters/notifications';
import type { Account } from '@data/accountData';
import type { Schemas } from '@data/api/apiTypes';
import type { Emitter } from '@data/async/emitter';
import type { StoreApi } from 'zustand/vanilla';

export type InboxPayload = Schemas['PushPayload'];
export type InboxMessageType = InboxPayload['type'];

/**
 * Resolves to the notification for a message, or to null to show none. After a rejection the
 * message stays on the server and is handled again at the next collection, unless the rejection is
 * the server's refusal of a request.
 */
export type InboxHandler<Type extends InboxMessageType = InboxMessageType> = (
  payload: Extract<InboxPayload, { type: Type }>,
  account: Account,
) => LocalNotification | null | Promise<LocalNotification | null>;

export interface InboxService {
  /** Call it while creating a service. A message whose type has no handler is discarded. */
  setHandler<Type extends InboxMessageType>(type: Type, handler: InboxHandler<Type>): void;
}

export interface NotificationLinkService {
  /** `pendingLink` is the path of a pressed notification, until the router has opened it. */
  store: StoreApi<{ pendingLink: string | null }>;
  /** Emitted after start-up, and before `pendingLink` is set. */
  responseReceived: Emitter<NotificationResponse>;
  clearPendingLink(): void;
}
