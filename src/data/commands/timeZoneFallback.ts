import { getWholeHourTimeZone } from '@core/format/dateTime';

import type { ApiError } from '../api/apiError';
import type { Command } from './command';

/**
 * The phone can have a time zone that the server's database lacks. Returns `command` with an
 * equivalent that every database has, or null if `refusal` has another cause.
 */
export function replaceRefusedTimeZone(
  command: Command,
  refusal: ApiError,
  nowMs: number,
): Command | null {
  const { body } = command as { body?: { timeZone?: string } };
  if (refusal.field !== 'timeZone' || !body?.timeZone) return null;
  const timeZone = getWholeHourTimeZone(nowMs, body.timeZone);
  if (timeZone === body.timeZone) return null;
  return { ...command, body: { ...body, timeZone } } as Command;
}
