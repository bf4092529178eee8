import { createDayFixture, createTripFixture } from '../../../test/support/tripFixtures';
import { formatDayTitle, formatTripSummary } from './tripText';

test.each([
  ['Zubiri', 'Pamplona', 'Zubiri to Pamplona'],
  ['Zubiri', 'Zubiri', 'Around Zubiri'],
  ['Zubiri', null, 'From Zubiri'],
  [null, 'Pamplona', 'To Pamplona'],
  [null, null, 'Day 1'],
])('a day from %s to %s is titled "%s"', (startPlace, endPlace, expected) => {
  expect(formatDayTitle(createDayFixture({ startPlace, endPlace }))).toBe(expected);
});

test('a finished trip is summarised by its date range and day count', () => {
  const trip = createTripFixture({ endedAtMs: Date.parse('2026-05-06T15:00:00Z'), dayCount: 3 });

  expect(formatTripSummary(trip, 'Europe/Madrid')).toBe('4–6 May 2026 · 3 days');
});
