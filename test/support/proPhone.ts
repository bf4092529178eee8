import { DAY_MS } from '@core/durations';

import { flushPromises } from './fakeClock';
import { createReceipt } from './fakeProRoutes';
import type { TestPhone } from './testPhone';

/** Makes the store sell two plans, and answer a purchase with a receipt that lasts `durationMs`. */
export function offerPro(phone: TestPhone, durationMs = 30 * DAY_MS) {
  const receipt = createReceipt(phone.clock.getNowMs() + durationMs);
  const billing = jest.mocked(phone.adapters.billing);
  billing.offerings.mockResolvedValue([
    { id: 'pro_monthly', period: 'month', price: 4, priceText: '£4.00' },
    { id: 'pro_yearly', period: 'year', price: 24, priceText: '£24.00' },
  ]);
  billing.purchase.mockResolvedValue({ status: 'purchased', receipt });
  return { billing, receipt };
}

export async function purchasePro(phone: TestPhone, durationMs?: number) {
  offerPro(phone, durationMs);
  const outcome = await phone.services.pro.purchasePlan('pro_monthly');
  await flushPromises();
  return outcome;
}
