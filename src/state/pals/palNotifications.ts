import type { LocalNotification } from '@adapters/notifications';
import { formatPalSubject } from '@core/pals/pal';
import type { Schemas } from '@data/api/apiTypes';

import type { InboxService } from '../inbox/types';

const INBOX_LINK = '/pals/inbox';

function createNotification(
  id: string,
  title: string,
  body: string,
  link: string,
): LocalNotification {
  return { id: `pal-${id}`, title, body, link, priority: 'normal' };
}

/** A message carries only an id, so one that was withdrawn or blocked meanwhile shows nothing. */
export function setPalMessageHandlers(
  inbox: InboxService,
  refreshInbox: () => Promise<Schemas['PalInbox']>,
): void {
  async function findRequest(
    id: string,
    state: string,
  ): Promise<Schemas['MeetRequest'] | undefined> {
    const { requests } = await refreshInbox();
    return requests.find((request) => request.id === id && request.state === state);
  }

  inbox.setHandler('cheered', async ({ cheerId }) => {
    const cheer = (await refreshInbox()).cheers.find(({ id }) => id === cheerId);
    if (!cheer) return null;
    const title = `${formatPalSubject(cheer)} cheered you on`;
    return createNotification(cheerId, title, 'Keep going!', INBOX_LINK);
  });

  // A stranger's words stay off the Lock Screen.
  inbox.setHandler('meetRequested', async ({ requestId }) => {
    const request = await findRequest(requestId, 'pending');
    if (!request) return null;
    const title = `${formatPalSubject(request)} asked to meet`;
    return createNotification(requestId, title, 'Nothing is shared unless you accept.', INBOX_LINK);
  });

  inbox.setHandler('meetAccepted', async ({ requestId }) => {
    const request = await findRequest(requestId, 'accepted');
    if (!request) return null;
    const title = `${formatPalSubject(request)} accepted your request`;
    const body = 'You can see each other on the map for 24 hours.';
    return createNotification(requestId, title, body, `/meet/${requestId}`);
  });
}
