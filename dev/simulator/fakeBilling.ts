import type { Billing, Offering, Receipt } from '@adapters/billing';
import type { Clock } from '@adapters/clock';
import dayjs from 'dayjs';

import type { SimulatorStore } from './simulatorState';

const OFFERINGS: Offering[] = [
  { id: 'pro_monthly', period: 'month', price: 3.99, priceText: '£3.99' },
  { id: 'pro_yearly', period: 'year', price: 24.99, priceText: '£24.99' },
];

/** A store whose receipts only the server's development binary accepts. */
export function createFakeBilling(
  store: SimulatorStore,
  clock: Clock,
  createUuid: () => string,
): Billing {
  function assertOnline(): void {
    if (!store.getState().isOnline) throw new Error('The fake store is unreachable while offline.');
  }

  return {
    async offerings() {
      assertOnline();
      return OFFERINGS;
    },
    async purchase(id) {
      assertOnline();
      const offering = OFFERINGS.find((candidate) => candidate.id === id);
      if (!offering) throw new Error(`The fake store has no offering with id "${id}".`);
      const { purchaseOutcome } = store.getState();
      if (purchaseOutcome === 'failure') throw new Error('purchaseOutcome is set to "failure".');
      if (purchaseOutcome === 'cancelled') return { status: 'cancelled' };

      const receiptToken = JSON.stringify({
        fakeProductId: id,
        transactionId: createUuid(),
        expiresAtMs: dayjs(clock.getNowMs()).add(1, offering.period).valueOf(),
      });
      store.setState({ receiptToken });
      return { status: 'purchased', receipt: createReceipt(receiptToken) };
    },
    async restore() {
      assertOnline();
      const { receiptToken } = store.getState();
      if (!receiptToken) return { status: 'notFound' };
      return { status: 'restored', receipt: createReceipt(receiptToken) };
    },
  };
}

function createReceipt(token: string): Receipt {
  return { store: 'appStore', token };
}
