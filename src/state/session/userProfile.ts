import type { Profile, User } from '@core/account/user';
import type { Schemas } from '@data/api/apiTypes';
import { parseOptionalTimestamp } from '@data/api/timestamps';
import type { Command } from '@data/commands/command';

export function parseUser(user: Schemas['User']): User {
  const { id, email, displayName, units, anonymousDefault, isVisibleToPals, isPro } = user;
  const proExpiresAtMs = parseOptionalTimestamp(user.proExpiresAt);
  return {
    id,
    email,
    displayName,
    units,
    anonymousDefault,
    isVisibleToPals,
    isPro,
    proExpiresAtMs,
  };
}

export function createProfileCommand(
  userId: string,
  changes: Partial<Profile>,
  changedAtMs: number,
): Command {
  return {
    endpoint: 'PATCH /me',
    body: { ...changes, changedAtMs },
    acknowledgement: { field: 'id', value: userId },
    tripId: null,
    refusalMessage: 'A change to your settings could not be saved.',
  };
}

export function applyProfileCommand(user: User, command: Command): User {
  if (command.endpoint !== 'PATCH /me') return user;
  const { displayName, units, anonymousDefault, isVisibleToPals } = command.body;
  return {
    ...user,
    displayName: displayName ?? user.displayName,
    units: units ?? user.units,
    anonymousDefault: anonymousDefault ?? user.anonymousDefault,
    isVisibleToPals: isVisibleToPals ?? user.isVisibleToPals,
  };
}
