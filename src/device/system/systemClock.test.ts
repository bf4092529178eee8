import { systemClock } from './systemClock';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kathmandu' }] }));
jest.useFakeTimers();

it('reads the phone’s time zone', () => {
  expect(systemClock.getTimeZone()).toBe('Asia/Kathmandu');
});

it('runs a timeout unless it is cancelled', () => {
  const callback = jest.fn();
  systemClock.scheduleTimeout(() => callback('kept'), 1000);
  systemClock.scheduleTimeout(() => callback('cancelled'), 1000)();
  jest.advanceTimersByTime(1000);
  expect(callback.mock.calls).toEqual([['kept']]);
});
