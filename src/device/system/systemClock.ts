import type { Clock } from '@adapters/clock';
import { getCalendars } from 'expo-localization';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
