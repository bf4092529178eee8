import type { PurchaseResult, RestoreResult } from '@adapters/billing';
import { DAY_MS } from '@core/durations';
import { getSubscriptionStatus } from '@core/pro/subscription';
import type { Account } from '@data/accountData';
import type { CommandOutcome } from '@data/commands/command';
import { type Entitlements, getClaimedTripId, loadEntitlements } from '@data/pro/entitlements';
import { loadReceiptQueue, type ReceiptQueue } from '@data/pro/receiptQueue';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceContext } from '../context';
import type { SessionService } from '../session/types';
import type { SyncService } from '../sync/types';
import type { TripsService } from '../trips/types';
import type { ProService, ProState, PurchaseOutcome } from './types';

/** A timer's delay overflows after 24 days. */
const MAX_TIMER_DELAY_MS = DAY_MS;

const SIGNED_OUT_STATE: ProState = {
  status: 'free',
  proExpiresAtMs: null,
  plan: null,
  freeTripId: null,
  hasPendingPurchase: false,
};

interface ProData {
  account: Account;
  entitlements: Entitlements;
  receipts: ReceiptQueue;
}

export function createProService(
  { adapters, events }: ServiceContext,
  { session, sync, trips }: { session: SessionService; sync: SyncService; trips: TripsService },
): ProService {
  const { billing, clock, system } = adapters;
  const store = createStore<ProState>(() => SIGNED_OUT_STATE);
  let data: ProData | null = null;
  let cancelExpiryTimer: (() => void) | null = null;

  const getExpiryMs = (): number | null => session.store.getState().user?.proExpiresAtMs ?? null;

  function findFreeTripId({ account, entitlements }: ProData, isPro: boolean): string | null {
    const stored = entitlements.get();
    if (!stored) return trips.store.getState().trips.at(-1)?.id ?? null;
    const claimedIds = account.commands.getPending().map((item) => getClaimedTripId(item, isPro));
    return stored.freeTripId ?? claimedIds.find((id) => id !== null) ?? null;
  }

  function computeState(current: ProData): ProState {
    const { plan = null, renewalCheckedAtMs = null } = current.entitlements.get() ?? {};
    const proExpiresAtMs = getExpiryMs();
    const status = getSubscriptionStatus({ proExpiresAtMs, renewalCheckedAtMs }, clock.getNowMs());
    const freeTripId = findFreeTripId(current, status === 'active');
    const hasPendingPurchase = current.receipts.countReceipts() > 0;
    return { status, proExpiresAtMs, plan, freeTripId, hasPendingPurchase };
  }

  function publishState(): void {
    const previous = store.getState();
    const state = data ? computeState(data) : SIGNED_OUT_STATE;
    if (shallow(state, previous)) return;
    store.setState(state);
    sync.refreshStatus();
    scheduleExpiry();
    if (previous.status === 'active' && state.status === 'renewalDue') refreshEntitlements();
  }

  function scheduleExpiry(): void {
    cancelExpiryTimer?.();
    const { status, proExpiresAtMs } = store.getState();
    if (status !== 'active' || proExpiresAtMs === null) return;
    const delayMs = Math.min(proExpiresAtMs - clock.getNowMs(), MAX_TIMER_DELAY_MS);
    cancelExpiryTimer = clock.scheduleTimeout(() => {
      publishState();
      scheduleExpiry();
    }, delayMs);
  }

  /** The stored entitlements stay in use when it fails, until the next foreground or reconnect. */
  function refreshEntitlements(): void {
    if (system.isInForeground()) data?.entitlements.refresh().catch(() => undefined);
  }

  async function applyExpiry(proExpiresAtMs: number | null): Promise<void> {
    // The session drops a response that another refresh has overtaken, so it can take two.
    for (let attempt = 0; attempt < 2 && getExpiryMs() !== proExpiresAtMs; attempt += 1) {
      await session.refreshUser();
    }
  }

  async function handleCommandOutcome({ command, refusal }: CommandOutcome): Promise<void> {
    if (refusal) return;
    const tripId = getClaimedTripId(command, store.getState().status === 'active');
    if (tripId !== null) await data?.entitlements.claimFreeTrip(tripId);
    if (tripId !== null || command.endpoint === 'DELETE /trips/{id}') refreshEntitlements();
  }

  async function loadAccount(account: Account | null): Promise<void> {
    data?.receipts.loop.stop();
    data = null;
    if (account) {
      const options = { account, billing, clock, onChange: publishState };
      const entitlements = await loadEntitlements({ ...options, applyExpiry });
      const { verifyReceipt } = entitlements;
      const receipts = await loadReceiptQueue({ ...options, verifyReceipt });
      account.commands.addOutcomeListener(handleCommandOutcome);
      data = { account, entitlements, receipts };
    }
    publishState();
  }

  async function submitStoreResult(
    askStore: () => Promise<PurchaseResult | RestoreResult>,
  ): Promise<PurchaseOutcome> {
    // Read first, so that the receipt stays with the account that paid.
    const receipts = data?.receipts;
    const result = receipts && (await askStore().catch(() => undefined));
    if (!result) return 'failed';
    if (!('receipt' in result)) return result.status;
    const outcome = await receipts.submitReceipt(result.receipt);
    if (outcome !== 'verified') return outcome;
    return store.getState().status === 'active' ? 'activated' : 'expired';
  }

  sync.addPendingCounter(() => data?.receipts.countReceipts() ?? 0);
  session.store.subscribe(publishState);
  events.accountChanged.subscribe(loadAccount);
  events.dataChanged.subscribe(publishState);
  events.fixReceived.subscribe(() => {
    publishState();
    if (store.getState().hasPendingPurchase) void data?.receipts.loop.runIfDue();
  });
  events.retryRequested.subscribe(() => {
    publishState();
    void data?.receipts.loop.runNow();
    refreshEntitlements();
  });

  return {
    store,
    purchasePlan: (offeringId) => submitStoreResult(() => billing.purchase(offeringId)),
    restorePurchase: () => submitStoreResult(() => billing.restore()),
  };
}
