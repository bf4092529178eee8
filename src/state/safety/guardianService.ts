import { MINUTE_MS } from '@core/durations';
import { getInvitationState, NO_GUARDIAN } from '@core/safety/guardian';
import type { Account } from '@data/accountData';
import { hasElapsed } from '@data/async/deadline';
import { type GuardianRepository, loadGuardianRepository } from '@data/safety/guardianRepository';
import { createValueDocument } from '@data/storage/jsonDocument';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import { createInvitationNotification } from './notifications';
import type { GuardianService, GuardiansState, SafetyDependencies } from './types';

/** How often fixes lead to a contact report, which keeps the no-contact reminder current. */
const CONTACT_INTERVAL_MS = 30 * MINUTE_MS;

export function createGuardianService(
  { adapters, events, getAccount, requireAccount }: ServiceContext,
  { inbox, trips }: SafetyDependencies,
): GuardianService & { loadAccount(account: Account | null): Promise<void> } {
  const { clock, keyValues } = adapters;
  const store = createStore<GuardiansState>(() => ({
    byTripId: {},
    finishingTripId: null,
    canSendSms: false,
  }));
  const canSendSmsDocument = createValueDocument<boolean>(keyValues, 'canSendSms');
  let repository: GuardianRepository | null = null;
  let lastContactAttemptMs = clock.getNowMs();

  const getTripGuardian: GuardianService['getTripGuardian'] = (tripId) =>
    store.getState().byTripId[tripId ?? ''] ?? NO_GUARDIAN;

  function requireRepository(): GuardianRepository {
    if (!repository) throw new Error('Guardians require a signed-in account');
    return repository;
  }

  function publishGuardians(): void {
    const byTripId = repository?.getAll() ?? {};
    const hasChanged = JSON.stringify(byTripId) !== JSON.stringify(store.getState().byTripId);
    if (hasChanged) store.setState({ byTripId });
    const finishingTripId = repository?.findFinishingTripId() ?? null;
    if (finishingTripId !== store.getState().finishingTripId) store.setState({ finishingTripId });
  }

  async function fetchCapabilities(): Promise<void> {
    const { canSendSms } = await requireAccount().api.send({
      endpoint: 'GET /capabilities',
      acknowledgement: { field: 'canSendSms' },
    });
    if (canSendSms === store.getState().canSendSms) return;
    store.setState({ canSendSms });
    await canSendSmsDocument.write(canSendSms);
  }

  async function reportContact(tripId: string): Promise<void> {
    lastContactAttemptMs = clock.getNowMs();
    await requireRepository().reportContact(tripId);
    publishGuardians();
  }

  /** What is stored stays in use when a request fails. */
  async function refreshGuardian(tripId: string): Promise<void> {
    await Promise.allSettled([reportContact(tripId), fetchCapabilities()]);
  }

  function refreshActiveTrip(): void {
    const { activeTrip } = trips.store.getState();
    if (activeTrip && repository) void refreshGuardian(activeTrip.id);
  }

  function refreshGuardedTrip(): void {
    if (getTripGuardian(trips.store.getState().activeTrip?.id).confirmed) refreshActiveTrip();
  }

  events.dataChanged.subscribe(publishGuardians);
  events.retryRequested.subscribe(refreshActiveTrip);
  events.dayStateChanged.subscribe(refreshGuardedTrip);
  events.fixReceived.subscribe(() => {
    if (hasElapsed(clock, lastContactAttemptMs, CONTACT_INTERVAL_MS)) refreshGuardedTrip();
  });
  events.tripDeleted.subscribe(async (tripId) => {
    const serverTrips = getAccount()?.tripCache.getSnapshot().trips ?? [];
    const isFinished = serverTrips.some(({ id, state }) => id === tripId && state === 'finished');
    await repository?.removeTrip(tripId, isFinished);
    publishGuardians();
  });
  trips.store.subscribe((state, previousState) => {
    if (getAccount() && state.activeTrip?.id !== previousState.activeTrip?.id) refreshActiveTrip();
  });
  inbox.setHandler('guardianAnswered', async ({ tripId }) => {
    await reportContact(tripId);
    const guardian = getTripGuardian(tripId);
    const name = guardian.current?.name;
    return name ? createInvitationNotification(tripId, name, getInvitationState(guardian)) : null;
  });

  return {
    store,
    getTripGuardian,
    refreshGuardian,
    async loadAccount(account) {
      repository = null;
      repository = account && (await loadGuardianRepository(account, clock));
      publishGuardians();
      store.setState({ canSendSms: (await canSendSmsDocument.read()) ?? false });
    },
    async saveGuardian(tripId, settings) {
      const { name, contact, returnAtMs, inactivityMin, noContactH } = settings;
      await requireRepository().save(tripId, {
        name,
        contact,
        returnAtMs,
        inactivityMin,
        noContactH,
        alertPals: settings.alertPals,
        notifyDayEnd: settings.notifyDayEnd,
        timeZone: clock.getTimeZone(),
        changedAtMs: await requireAccount().installation.createChangeTimeMs(),
      });
    },
    async removeGuardian(tripId) {
      const changedAtMs = await requireAccount().installation.createChangeTimeMs();
      await requireRepository().remove(tripId, changedAtMs);
    },
  };
}
