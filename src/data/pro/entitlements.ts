import type { Billing, Receipt } from '@adapters/billing';
import type { Clock } from '@adapters/clock';
import { isRenewalCheckDue, type ProPlan } from '@core/pro/subscription';
import { createSerialExecutor } from '@core/serialExecutor';

import type { Account } from '../accountData';
import type { Schemas } from '../api/apiTypes';
import { parseOptionalTimestamp } from '../api/timestamps';
import type { Command } from '../commands/command';
import { loadPersistedValue } from '../storage/persistedValue';
import { isReceiptRefusal } from './receiptQueue';

const ACKNOWLEDGEMENT = { field: 'isPro' } as const;

/** The expiry itself is stored once, in the session's user. */
export interface StoredEntitlements {
  plan: ProPlan | null;
  freeTripId: string | null;
  renewalCheckedAtMs: number | null;
}

/** The server's entitlements as last seen. Its requests run one at a time and can reject. */
export interface Entitlements {
  /** Null until first fetched. */
  get(): StoredEntitlements | null;
  /** Fetches them, and sends the store's current receipt if a renewal check is due. */
  refresh(): Promise<void>;
  verifyReceipt(receipt: Receipt): Promise<void>;
  /** Records the free trip that an acknowledged command has taken, ahead of the next fetch. */
  claimFreeTrip(tripId: string): Promise<void>;
}

export interface EntitlementsOptions {
  account: Account;
  billing: Billing;
  clock: Clock;
  /** Resolves once the session's user has this expiry. */
  applyExpiry(proExpiresAtMs: number | null): Promise<void>;
  onChange(): void;
}

/** The trip that `command` makes the free one if the account has none. */
export function getClaimedTripId(command: Command, isPro: boolean): string | null {
  const isSwitchedOn = command.endpoint === 'PATCH /trips/{id}' && command.body.tripMode === true;
  return command.endpoint === 'PUT /trips/{id}' || (isSwitchedOn && !isPro) ? command.tripId : null;
}

export async function loadEntitlements(options: EntitlementsOptions): Promise<Entitlements> {
  const { account, billing, clock, applyExpiry, onChange } = options;
  const { api, storage } = account;
  const runSerially = createSerialExecutor();
  const stored = await loadPersistedValue(
    storage.getValue<StoredEntitlements | null>('entitlements'),
    null,
  );

  async function saveEntitlements(
    { plan, freeTripId, proExpiresAt }: Schemas['Entitlements'],
    renewalCheckedAtMs: number | null,
  ): Promise<void> {
    await applyExpiry(parseOptionalTimestamp(proExpiresAt));
    await stored.update(() => ({ plan, freeTripId, renewalCheckedAtMs }));
    onChange();
  }

  function sendReceipt(body: Receipt): Promise<Schemas['Entitlements']> {
    return api.send({
      endpoint: 'POST /entitlements/verify',
      body,
      acknowledgement: ACKNOWLEDGEMENT,
    });
  }

  /** Resolves to null when the store has no receipt that is valid for this account. */
  async function sendCurrentReceipt(): Promise<Schemas['Entitlements'] | null> {
    const result = await billing.restore();
    try {
      return result.status === 'restored' ? await sendReceipt(result.receipt) : null;
    } catch (error) {
      if (isReceiptRefusal(error)) return null;
      throw error;
    }
  }

  async function refresh(): Promise<void> {
    const response = await api.send({
      endpoint: 'GET /entitlements',
      acknowledgement: ACKNOWLEDGEMENT,
    });
    const renewalCheckedAtMs = stored.get()?.renewalCheckedAtMs ?? null;
    await saveEntitlements(response, renewalCheckedAtMs);
    const proExpiresAtMs = parseOptionalTimestamp(response.proExpiresAt);
    if (!isRenewalCheckDue({ proExpiresAtMs, renewalCheckedAtMs }, clock.getNowMs())) return;
    await saveEntitlements((await sendCurrentReceipt()) ?? response, clock.getNowMs());
  }

  return {
    get: stored.get,
    refresh: () => runSerially(refresh),
    verifyReceipt: (receipt) =>
      runSerially(async () => saveEntitlements(await sendReceipt(receipt), clock.getNowMs())),
    async claimFreeTrip(freeTripId) {
      await stored.update((current) =>
        current?.freeTripId === null ? { ...current, freeTripId } : current,
      );
      onChange();
    },
  };
}
