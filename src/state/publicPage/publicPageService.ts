import type { Schemas } from '@data/api/apiTypes';
import { createUpdateCommand, mergePage } from '@data/publicPage/publicPage';
import { createPublicPageCache, type PublicPageCache } from '@data/publicPage/publicPageCache';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import { getFailureStatus, type LoadStatus } from '../loadStatus';
import type { PublicPageService, PublicPageState } from './types';

export function createPublicPageService(context: ServiceContext): PublicPageService {
  const { events, getAccount, requireAccount } = context;
  const store = createStore<PublicPageState>(() => ({ pagesByTripId: {}, statusByTripId: {} }));
  let cache: PublicPageCache | null = null;

  function publishPages(): void {
    const commands = getAccount()?.commands.getPending() ?? [];
    const entries = (cache?.getAll() ?? []).map(
      (page) => [page.tripId, mergePage(page, commands)] as const,
    );
    store.setState({ pagesByTripId: Object.fromEntries(entries) });
  }

  function setStatus(tripId: string, status: LoadStatus): void {
    store.setState((state) => ({ statusByTripId: { ...state.statusByTripId, [tripId]: status } }));
  }

  async function enqueueChange(
    tripId: string,
    change: Omit<Schemas['PublicPagePatch'], 'changedAtMs'>,
  ): Promise<void> {
    const { commands, installation } = requireAccount();
    const changedAtMs = await installation.createChangeTimeMs();
    await commands.enqueue(createUpdateCommand(tripId, { ...change, changedAtMs }));
  }

  events.accountChanged.subscribe((account) => {
    cache = account && createPublicPageCache(account, publishPages);
    store.setState(store.getInitialState());
  });
  events.dataChanged.subscribe(publishPages);
  events.tripDeleted.subscribe((tripId) => cache?.removeTrip(tripId));

  return {
    store,
    async loadPage(tripId) {
      setStatus(tripId, 'loading');
      try {
        await cache?.loadPage(tripId);
        setStatus(tripId, 'loaded');
      } catch (error) {
        setStatus(tripId, getFailureStatus(error));
      }
    },
    setSwitches: enqueueChange,
    resetLink: ({ tripId, slug }) => enqueueChange(tripId, { revokedSlug: slug }),
  };
}
