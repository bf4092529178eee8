import type { Receipt } from '@adapters/billing';
import type { Clock } from '@adapters/clock';

import type { Account } from '../accountData';
import { type ApiError, isRefusal } from '../api/apiError';
import { createRetryLoop, type RetryLoop } from '../async/retryLoop';

/** `pending`: the receipt is still in the queue. */
export type VerificationOutcome = 'verified' | 'pending' | 'inUse' | 'invalid';

const REFUSAL_MESSAGES = {
  inUse: 'Your Pro purchase belongs to another Daymark account. Sign in to that one to use it.',
  invalid: 'Your Pro purchase could not be confirmed. Try Restore purchases in Settings.',
};

/** Keeps each receipt until the server has verified or refused it. */
export interface ReceiptQueue {
  /** Resolves after the first attempt. A later refusal goes to the account's refusals. */
  submitReceipt(receipt: Receipt): Promise<VerificationOutcome>;
  countReceipts(): number;
  loop: RetryLoop;
}

export interface ReceiptQueueOptions {
  account: Account;
  clock: Clock;
  verifyReceipt(receipt: Receipt): Promise<void>;
  onChange(): void;
}

/** Play answers `payment_pending` with 409 until a slow payment method has cleared. */
export function isReceiptRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && error.code !== 'payment_pending';
}

export async function loadReceiptQueue(options: ReceiptQueueOptions): Promise<ReceiptQueue> {
  const { account, clock, verifyReceipt, onChange } = options;
  const document = account.storage.getValue<Receipt[]>('pendingReceipts');
  const awaitedOutcomes = new Map<string, VerificationOutcome>();
  let receipts = (await document.read()) ?? [];

  /** A full disk must not stop a paid receipt from being sent, so the queue works from memory. */
  async function setReceipts(nextReceipts: Receipt[]): Promise<void> {
    receipts = nextReceipts;
    onChange();
    await document.write(receipts).catch(() => undefined);
  }

  async function sendReceipt(receipt: Receipt): Promise<void> {
    let outcome: VerificationOutcome = 'verified';
    try {
      await verifyReceipt(receipt);
    } catch (error) {
      if (!isReceiptRefusal(error)) throw error;
      outcome = error.code === 'purchase_in_use' ? 'inUse' : 'invalid';
    }
    if (awaitedOutcomes.has(receipt.token)) awaitedOutcomes.set(receipt.token, outcome);
    else if (outcome !== 'verified') await account.refusals.add(REFUSAL_MESSAGES[outcome]);
    await setReceipts(receipts.filter(({ token }) => token !== receipt.token));
  }

  const loop = createRetryLoop({
    clock,
    async attempt() {
      for (const receipt of receipts) await sendReceipt(receipt);
    },
  });

  return {
    async submitReceipt(receipt) {
      awaitedOutcomes.set(receipt.token, 'pending');
      // Newest first, so that an unpaid purchase does not hold up a paid one.
      await setReceipts([receipt, ...receipts.filter(({ token }) => token !== receipt.token)]);
      await loop.runNow();
      const outcome = awaitedOutcomes.get(receipt.token) ?? 'pending';
      awaitedOutcomes.delete(receipt.token);
      return outcome;
    },
    countReceipts: () => receipts.length,
    loop,
  };
}
