import type { Schemas } from '@data/api/apiTypes';

import type { RouteHandler } from './fakeServer';

/** One inbox for all users. */
export function createFakeInbox() {
  let nextId = 1;
  const inbox = {
    messages: [] as Schemas['InboxMessage'][],
    addMessage(payload: Schemas['PushPayload']) {
      inbox.messages.push({ id: nextId++, createdAt: '2026-05-04T06:00:00Z', payload });
    },
    routes: {
      'GET /inbox': () => ({ messages: inbox.messages }),
      'POST /inbox/acknowledge': ({ body }) => {
        inbox.messages = inbox.messages.filter(({ id }) => !body.messageIds.includes(id));
        return { messages: inbox.messages };
      },
    } as Record<string, RouteHandler>,
  };
  return inbox;
}
