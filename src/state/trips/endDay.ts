import type { Day } from '@core/trip/trip';
import { createDayStateCommand } from '@data/trips/tripCommands';

import type { ServiceContext } from '../context';

/** Ends a day that this phone or another one has open. */
export async function endDay(
  { adapters, requireAccount }: ServiceContext,
  day: Day,
): Promise<void> {
  const { commands, installation, recorder, recordings } = requireAccount();
  if (recordings.find(day.id)) return recorder.setDayState(day.id, 'ended');
  const endedAtMs = Math.max(adapters.clock.getNowMs(), day.startedAtMs);
  const changedAtMs = await installation.createChangeTimeMs();
  await commands.enqueue(createDayStateCommand({ ...day, state: 'ended', endedAtMs, changedAtMs }));
}
