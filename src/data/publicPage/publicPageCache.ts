import { createSerialExecutor } from '@core/serialExecutor';

import type { Account } from '../accountData';
import { isAcknowledgementOf } from '../commands/command';
import { type ConfirmedPage, UPDATE_ENDPOINT } from './publicPage';

/** The account's public pages, as the server last reported them. Each is read when first needed. */
export interface PublicPageCache {
  getAll(): ConfirmedPage[];
  /** Reads the stored page, and then asks the server. Rejects if that fails. */
  loadPage(tripId: string): Promise<void>;
  removeTrip(tripId: string): Promise<void>;
}

function getValueName(tripId: string): string {
  return `publicPages/${tripId}`;
}

export function createPublicPageCache(
  { api, commands, storage }: Account,
  onChange: () => void,
): PublicPageCache {
  const pages = new Map<string, ConfirmedPage>();
  const runSerially = createSerialExecutor();
  let acknowledgementCount = 0;

  function storePage(page: ConfirmedPage): Promise<void> {
    return runSerially(async () => {
      pages.set(page.tripId, page);
      onChange();
      await storage.getValue(getValueName(page.tripId)).write(page);
    });
  }

  function readPage(tripId: string): Promise<void> {
    return runSerially(async () => {
      if (pages.has(tripId)) return;
      const page = await storage.getValue<ConfirmedPage>(getValueName(tripId)).read();
      if (page) pages.set(tripId, page);
      onChange();
    });
  }

  commands.addOutcomeListener(async (outcome) => {
    if (!isAcknowledgementOf(outcome, UPDATE_ENDPOINT)) return;
    acknowledgementCount += 1;
    await storePage(outcome.response);
  });

  return {
    getAll: () => [...pages.values()],
    async loadPage(tripId) {
      await readPage(tripId);
      const countBefore = acknowledgementCount;
      const page = await api.send({
        endpoint: 'GET /trips/{id}/public-page',
        params: { id: tripId },
        acknowledgement: { field: 'tripId', value: tripId },
      });
      // A change that was acknowledged meanwhile may be newer than this response.
      if (acknowledgementCount === countBefore || !pages.has(tripId)) await storePage(page);
    },
    removeTrip: (tripId) =>
      runSerially(async () => {
        pages.delete(tripId);
        onChange();
        await storage.getValue(getValueName(tripId)).remove();
      }),
  };
}
