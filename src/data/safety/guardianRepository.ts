import type { Clock } from '@adapters/clock';
import {
  type ConfirmedGuardian,
  type Guardian,
  NO_GUARDIAN,
  type TripGuardian,
} from '@core/safety/guardian';

import type { Account } from '../accountData';
import type { Schemas } from '../api/apiTypes';
import { formatTimestamp, parseOptionalTimestamp } from '../api/timestamps';
import { type Command, isAcknowledgementOf } from '../commands/command';
import { loadPersistedValue } from '../storage/persistedValue';

/** The Guardians that the server has confirmed, and the changes that wait in the command queue. */
export interface GuardianRepository {
  getAll(): Record<string, TripGuardian>;
  /** A trip that is finished or deleted here, but whose Guardian the server would still alert. */
  findFinishingTripId(): string | null;
  save(tripId: string, guardian: Guardian): Promise<void>;
  remove(tripId: string, changedAtMs: number): Promise<void>;
  /** Counts as contact if this phone records the trip, and fetches the trip's Guardian. */
  reportContact(tripId: string): Promise<void>;
  /** Keeps the Guardian of an unfinished trip until the server has answered its deletion. */
  removeTrip(tripId: string, isFinishedOnServer: boolean): Promise<void>;
}

type ApiSettings = Schemas['GuardianSettings'];

export function formatGuardian(guardian: Guardian): ApiSettings {
  const { returnAtMs, ...fields } = guardian;
  return { ...fields, returnAt: formatTimestamp(returnAtMs) };
}

function parseGuardian(settings: ApiSettings): Guardian {
  const { name, contact, inactivityMin, changedAtMs, timeZone } = settings;
  const { noContactH = null, alertPals = false, notifyDayEnd = false } = settings;
  const returnAtMs = Date.parse(settings.returnAt);
  const options = { noContactH, alertPals, notifyDayEnd };
  return { name, contact, returnAtMs, inactivityMin, changedAtMs, timeZone, ...options };
}

function parseConfirmation(
  { guardian, serverTime }: Schemas['TripGuardian'],
  nowMs: number,
): ConfirmedGuardian | null {
  if (!guardian) return null;
  const deadlineMs = parseOptionalTimestamp(guardian.noContactDeadlineAt);
  return {
    ...parseGuardian(guardian),
    invitationState: guardian.invitationState,
    noContactDeadlineMs: deadlineMs === null ? null : nowMs + deadlineMs - Date.parse(serverTime),
  };
}

export function isGuardianCommand(
  command: Command,
): command is Command<'PUT /trips/{id}/guardian'> | Command<'DELETE /trips/{id}/guardian'> {
  const { endpoint } = command;
  return endpoint === 'PUT /trips/{id}/guardian' || endpoint === 'DELETE /trips/{id}/guardian';
}

function applyCommand(
  guardians: Record<string, TripGuardian>,
  command: Command,
): Record<string, TripGuardian> {
  if (!isGuardianCommand(command)) return guardians;
  const isSave = command.endpoint === 'PUT /trips/{id}/guardian';
  const { confirmed } = guardians[command.params.id] ?? NO_GUARDIAN;
  const current = isSave ? parseGuardian(command.body) : null;
  const pendingChangeAtMs = (isSave ? command.body : command.query).changedAtMs;
  return { ...guardians, [command.params.id]: { current, confirmed, pendingChangeAtMs } };
}

export async function loadGuardianRepository(
  { api, commands, installation, storage }: Account,
  clock: Clock,
): Promise<GuardianRepository> {
  const confirmations = await loadPersistedValue(
    storage.getValue<Record<string, ConfirmedGuardian>>('guardians'),
    {},
  );
  let acknowledgementCount = 0;

  async function storeConfirmation(
    tripId: string,
    guardian: ConfirmedGuardian | null,
  ): Promise<void> {
    await confirmations.update((current) => {
      const { [tripId]: previous, ...others } = current;
      if (guardian) return { ...others, [tripId]: guardian };
      return previous ? others : current;
    });
  }

  function storeResponse(response: Schemas['TripGuardian']): Promise<void> {
    return storeConfirmation(response.tripId, parseConfirmation(response, clock.getNowMs()));
  }

  function createRequestFields(
    tripId: string,
  ): Pick<Command<'PUT /trips/{id}/guardian'>, 'params' | 'acknowledgement' | 'tripId'> {
    return { params: { id: tripId }, acknowledgement: { field: 'tripId', value: tripId }, tripId };
  }

  function saveGuardian(tripId: string, guardian: Guardian): Promise<void> {
    return commands.enqueue({
      ...createRequestFields(tripId),
      endpoint: 'PUT /trips/{id}/guardian',
      body: formatGuardian(guardian),
      refusalMessage: `${guardian.name} could not be saved as your Guardian. Check the details and save again.`,
    });
  }

  /**
   * Saves the confirmed Guardian again if `response` lacks it, as after a restore from a backup. It
   * keeps its `changedAtMs`, so a removal on another phone still wins.
   */
  async function requeueLostGuardian(response: Schemas['TripGuardian']): Promise<void> {
    const { tripId, guardian } = response;
    const confirmed = confirmations.get()[tripId];
    if (!confirmed || confirmed.changedAtMs <= (guardian?.changedAtMs ?? 0)) return;
    const hasPendingChange = commands
      .getPending()
      .some((command) => isGuardianCommand(command) && command.tripId === tripId);
    // The server may have lost the trip's end too, so a past return time would be a false alert.
    if (hasPendingChange || confirmed.returnAtMs <= clock.getNowMs()) return;
    const { invitationState: _state, noContactDeadlineMs: _deadlineMs, ...settings } = confirmed;
    await saveGuardian(tripId, settings);
  }

  commands.addOutcomeListener(async (outcome) => {
    if (
      isAcknowledgementOf(outcome, 'PUT /trips/{id}/guardian') ||
      isAcknowledgementOf(outcome, 'DELETE /trips/{id}/guardian')
    ) {
      acknowledgementCount += 1;
      await storeResponse(outcome.response);
    } else if (outcome.command.endpoint === 'DELETE /trips/{id}') {
      acknowledgementCount += 1;
      await storeConfirmation(outcome.command.params.id, null);
    }
  });

  return {
    getAll() {
      const entries = Object.entries(confirmations.get()).map(
        ([tripId, confirmed]): [string, TripGuardian] => [
          tripId,
          { current: confirmed, confirmed, pendingChangeAtMs: null },
        ],
      );
      return commands.getPending().reduce(applyCommand, Object.fromEntries(entries));
    },
    findFinishingTripId() {
      const statesByTripId = new Map<string, string>();
      for (const command of commands.getPending()) {
        if (command.endpoint === 'DELETE /trips/{id}') {
          statesByTripId.set(command.params.id, 'finished');
        }
        if (command.endpoint !== 'PATCH /trips/{id}' || !command.body.state) continue;
        statesByTripId.set(command.params.id, command.body.state);
      }
      const entry = Object.entries(confirmations.get()).find(
        ([tripId, { invitationState }]) =>
          statesByTripId.get(tripId) === 'finished' && invitationState !== 'declined',
      );
      return entry?.[0] ?? null;
    },
    save: saveGuardian,
    remove: (tripId, changedAtMs) =>
      commands.enqueue({
        ...createRequestFields(tripId),
        endpoint: 'DELETE /trips/{id}/guardian',
        query: { changedAtMs },
        refusalMessage: 'Your Guardian could not be removed.',
      }),
    async reportContact(tripId) {
      const countBeforeRequest = acknowledgementCount;
      const response = await api.send({
        ...createRequestFields(tripId),
        endpoint: 'POST /trips/{id}/contact',
        body: { installationId: installation.id },
      });
      // A change that was acknowledged meanwhile may be newer than this response.
      if (acknowledgementCount !== countBeforeRequest) return;
      await requeueLostGuardian(response);
      if (acknowledgementCount === countBeforeRequest) await storeResponse(response);
    },
    async removeTrip(tripId, isFinishedOnServer) {
      const isDeletionQueued = commands
        .getPending()
        .some(
          (command) => command.endpoint === 'DELETE /trips/{id}' && command.params.id === tripId,
        );
      if (!isDeletionQueued || isFinishedOnServer) await storeConfirmation(tripId, null);
    },
  };
}
