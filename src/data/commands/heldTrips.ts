import { type ApiError, isDeletedError } from '../api/apiError';
import type { Command } from './command';

/** A trip's days, points, photos and settings all need the trip, so its creation is never dropped. */
export function shouldHoldTrip(command: Command, refusal: ApiError): boolean {
  return command.endpoint === 'PUT /trips/{id}' && !isDeletedError(refusal);
}

/** Gives a trip's creation its newest queued name, so that a rename can fix a refused name. */
export function applyPendingName(command: Command, pendingCommands: Command[]): Command {
  if (command.endpoint !== 'PUT /trips/{id}') return command;
  const names = pendingCommands.map((other) =>
    other.endpoint === 'PATCH /trips/{id}' && other.tripId === command.tripId
      ? other.body.name
      : null,
  );
  const name = names.filter(Boolean).at(-1);
  return name ? { ...command, body: { ...command.body, name } } : command;
}
