import type { NearbyAlert } from '@core/safety/nearbyAlert';
import { createSerialExecutor } from '@core/serialExecutor';
import type { Account } from '@data/accountData';
import { reportFailure } from '@data/async/reportFailure';
import { fetchNearbyAlerts } from '@data/safety/alertApi';
import { readCache } from '@data/storage/jsonDocument';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { InboxService } from '../inbox/types';
import { createNearbyNotification, createNearbyResolvedNotification } from './notifications';
import type { NearbyAlertService } from './types';

const DOCUMENT_NAME = 'nearbyAlerts';

export function createNearbyAlertService(
  { adapters, events, getAccount }: ServiceContext,
  inbox: InboxService,
): NearbyAlertService {
  const store: NearbyAlertService['store'] = createStore(() => ({ alerts: [], status: 'loading' }));
  const runSerially = createSerialExecutor();

  function loadAlerts({ api, storage }: Account): Promise<NearbyAlert[]> {
    return runSerially(async () => {
      const alerts = await fetchNearbyAlerts(api);
      const hasChanged = alerts.length + store.getState().alerts.length > 0;
      store.setState({ alerts, status: 'loaded' });
      if (hasChanged) {
        const document = storage.getValue(DOCUMENT_NAME);
        await reportFailure(adapters.crashReporter, () => document.write(alerts));
      }
      return alerts;
    });
  }

  async function refreshAlerts(): Promise<void> {
    const account = getAccount();
    if (account) await loadAlerts(account).catch(() => store.setState({ status: 'failed' }));
  }

  events.accountChanged.subscribe(async (account) => {
    const document = account?.storage.getValue<NearbyAlert[]>(DOCUMENT_NAME);
    store.setState({ alerts: (document && (await readCache(document))) ?? [], status: 'loading' });
  });
  events.retryRequested.subscribe(() => void refreshAlerts());
  inbox.setHandler('nearbyAlert', async ({ alertId }, account) => {
    const alert = (await loadAlerts(account)).find(({ id }) => id === alertId);
    return alert ? createNearbyNotification(alert) : null;
  });
  inbox.setHandler('nearbyAlertResolved', async ({ alertId }, account) => {
    await loadAlerts(account);
    return createNearbyResolvedNotification(alertId);
  });

  return { store, refreshAlerts };
}
