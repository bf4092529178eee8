import { computeYearlySavingPercent, getSubscriptionStatus } from './subscription';

test.each([
  [null, null, 'free'],
  [1001, null, 'active'],
  [1000, null, 'renewalDue'],
  [900, 899, 'renewalDue'],
  [900, 950, 'lapsed'],
])(
  'at 1000, expiry %s and renewal check %s give %s',
  (proExpiresAtMs, renewalCheckedAtMs, expected) => {
    expect(getSubscriptionStatus({ proExpiresAtMs, renewalCheckedAtMs }, 1000)).toBe(expected);
  },
);

test('the yearly saving is rounded down', () => {
  expect(computeYearlySavingPercent(3.99, 24.99)).toBe(47);
});
