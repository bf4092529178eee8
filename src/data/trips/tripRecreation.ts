import { formatTimestamp } from '../api/timestamps';
import type { CommandOutcome } from '../commands/command';
import type { CommandQueue } from '../commands/commandQueue';
import type { Installation } from '../installation';
import type { Recorder } from '../recording/recorder';
import type { RecordingRepository } from '../recording/recordingRepository';
import { isGuardianCommand } from '../safety/guardianRepository';
import type { TripCache } from './tripCache';
import {
  createTripChangeCommand,
  createTripCreationCommand,
  isTripCreationPending,
} from './tripCommands';

export interface TripRecreationOptions {
  commands: CommandQueue;
  installation: Installation;
  recorder: Recorder;
  recordings: RecordingRepository;
  tripCache: TripCache;
}

/**
 * Returns an outcome handler that queues a trip, its recordings and its Guardian again when the
 * server lacks the trip without having deleted it, as after a restore from a backup. The handler
 * resolves to true if the refused change is queued again.
 */
export function createTripRecreation(
  options: TripRecreationOptions,
): (outcome: CommandOutcome) => Promise<boolean> {
  const { commands, installation, recorder, recordings, tripCache } = options;
  /** Once per launch, in case the 404 has another cause. */
  const recreatedTripIds = new Set<string>();

  async function recreateTrip(tripId: string): Promise<void> {
    const trip = tripCache.getSnapshot().trips.find(({ id }) => id === tripId);
    if (!trip || recreatedTripIds.has(trip.id) || isTripCreationPending(commands, trip.id)) return;
    const { id, name, routeId, tripMode, startedAtMs, endedAtMs } = trip;
    const startedAt = formatTimestamp(startedAtMs);
    await commands.enqueue(createTripCreationCommand(id, { name, routeId, tripMode, startedAt }));
    for (const recording of recordings.getAll()) {
      if (recording.tripId === id) await recorder.restartUpload(recording.id);
    }
    if (endedAtMs !== null) {
      const changedAtMs = await installation.createChangeTimeMs();
      const endedAt = formatTimestamp(endedAtMs);
      await commands.enqueue(
        createTripChangeCommand(id, { state: 'finished', endedAt, changedAtMs }),
      );
    }
    recreatedTripIds.add(id);
  }

  return async ({ command, refusal }) => {
    const { endpoint, tripId } = command;
    const needsTrip = endpoint === 'PUT /days/{id}' || isGuardianCommand(command);
    if (!needsTrip || tripId === null || refusal?.code !== 'not_found') return false;
    await recreateTrip(tripId);
    if (!isTripCreationPending(commands, tripId)) return false;
    // A copy, since the queue discards the refused command by identity.
    if (isGuardianCommand(command)) await commands.enqueue({ ...command });
    return true;
  };
}
