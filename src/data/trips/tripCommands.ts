import type { DayKey } from '@core/trip/trip';

import type { Schemas } from '../api/apiTypes';
import { formatTimestamp } from '../api/timestamps';
import type { Command } from '../commands/command';
import type { CommandQueue } from '../commands/commandQueue';
import type { Recording } from '../recording/recording';

function identifyEntity(id: string): {
  params: { id: string };
  acknowledgement: { field: 'id'; value: string };
} {
  return { params: { id }, acknowledgement: { field: 'id', value: id } };
}

export function createTripCreationCommand(tripId: string, body: Schemas['NewTrip']): Command {
  const refusalMessage = `“${body.name}” could not be uploaded. It is still on this phone. If this keeps happening, try renaming it.`;
  return { endpoint: 'PUT /trips/{id}', ...identifyEntity(tripId), body, tripId, refusalMessage };
}

export function createTripChangeCommand(tripId: string, body: Schemas['TripPatch']): Command {
  const refusalMessage = 'A change to a trip could not be saved.';
  return { endpoint: 'PATCH /trips/{id}', ...identifyEntity(tripId), body, tripId, refusalMessage };
}

/** It has no `tripId`, so that it outlives the trip's other commands. */
export function createTripDeletionCommand(tripId: string): Command {
  return {
    endpoint: 'DELETE /trips/{id}',
    ...identifyEntity(tripId),
    tripId: null,
    refusalMessage: null,
  };
}

export function createDayCreationCommand(recording: Recording): Command {
  const { id, tripId, installationId, startedAtMs, timeZone, isImported } = recording;
  const startedAt = formatTimestamp(startedAtMs);
  return {
    endpoint: 'PUT /days/{id}',
    ...identifyEntity(id),
    body: { tripId, installationId, startedAt, timeZone, isImported },
    tripId,
    refusalMessage: 'A day could not be uploaded. It is still on this phone.',
  };
}

export function createDayChangeCommand({ id, tripId }: DayKey, body: Schemas['DayPatch']): Command {
  const refusalMessage = 'A change to a day could not be saved.';
  return { endpoint: 'PATCH /days/{id}', ...identifyEntity(id), body, tripId, refusalMessage };
}

export function createDayStateCommand(
  day: DayKey & Pick<Recording, 'state' | 'endedAtMs' | 'totals' | 'changedAtMs'>,
): Command {
  const { state, endedAtMs, totals, changedAtMs } = day;
  const ending = endedAtMs !== null && {
    endedAt: formatTimestamp(endedAtMs),
    finalPointCount: totals.pointCount,
  };
  return createDayChangeCommand(day, { changedAtMs, state, ...ending });
}

export function createDayDeletionCommand({ id, tripId }: DayKey): Command {
  return { endpoint: 'DELETE /days/{id}', ...identifyEntity(id), tripId, refusalMessage: null };
}

/** True for the commands that create or change the day. */
export function isDayCommand(command: Command, dayId: string): boolean {
  const isWrite = command.endpoint === 'PUT /days/{id}' || command.endpoint === 'PATCH /days/{id}';
  return isWrite && command.params.id === dayId;
}

export function isTripCreationPending(commands: CommandQueue, tripId: string): boolean {
  return commands
    .getPending()
    .some((command) => command.endpoint === 'PUT /trips/{id}' && command.tripId === tripId);
}
