import type { Adapters } from '@adapters/adapters';
import type { AccountData } from '@data/accountData';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppEvents, createEvents, type DataEvents } from './events';

export interface ContextState {
  account: AccountData | null;
  /** False when the phone reports no network or the last request got no answer. */
  isOnline: boolean;
  fastUploadRequesterIds: string[];
}

/** What the services share. */
export interface ServiceContext {
  adapters: Adapters;
  events: AppEvents & DataEvents;
  store: StoreApi<ContextState>;
  getAccount(): AccountData | null;
  /** Throws when nobody is signed in. */
  requireAccount(): AccountData;
}

export function createServiceContext(adapters: Adapters): ServiceContext {
  const store = createStore<ContextState>(() => ({
    account: null,
    isOnline: true,
    fastUploadRequesterIds: [],
  }));
  return {
    adapters,
    events: createEvents(adapters.crashReporter),
    store,
    getAccount: () => store.getState().account,
    requireAccount() {
      const { account } = store.getState();
      if (!account) throw new Error('This action requires a signed-in account');
      return account;
    },
  };
}
