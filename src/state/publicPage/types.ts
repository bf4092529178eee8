import type {
  HiddenContent,
  PageSwitches,
  PendingChange,
  PublicPage,
} from '@data/publicPage/publicPage';
import type { StoreApi } from 'zustand/vanilla';

import type { LoadStatus } from '../loadStatus';

export type { HiddenContent, PageSwitches, PendingChange, PublicPage };

export interface PublicPageState {
  pagesByTripId: Record<string, PublicPage>;
  statusByTripId: Record<string, LoadStatus>;
}

/** Changes work offline. They resolve once stored on the phone and reject if that fails. */
export interface PublicPageService {
  store: StoreApi<PublicPageState>;
  /** Shows the stored page, and then the server's. Never rejects. */
  loadPage(tripId: string): Promise<void>;
  setSwitches(tripId: string, switches: Partial<PageSwitches>): Promise<void>;
  /** Ends the page's address, and gives it a new one. */
  resetLink(page: PublicPage): Promise<void>;
}
