import type { FileStorage } from '@adapters/storage';
import type { DayKey } from '@core/trip/trip';

import type { Command } from '../commands/command';
import type { CommandQueue } from '../commands/commandQueue';
import type { Recorder } from '../recording/recorder';
import type { RecordingRepository } from '../recording/recordingRepository';
import { type AccountStorage, getTripDirectoryName } from '../storage/accountStorage';
import { applyCommand, removeTrip } from './applyCommand';
import type { TripCache } from './tripCache';
import { createDayDeletionCommand, isDayCommand } from './tripCommands';

/** Removes what the phone holds of a deleted trip or day. Each method can safely be repeated. */
export interface LocalRemoval {
  removeTrip(tripId: string): Promise<void>;
  removeDay(day: DayKey): Promise<void>;
  /** Removes what `command` deletes, if it is a deletion. */
  removeTarget(command: Command): Promise<void>;
}

export interface LocalRemovalOptions {
  commands: CommandQueue;
  files: FileStorage;
  recorder: Recorder;
  recordings: RecordingRepository;
  storage: AccountStorage;
  tripCache: TripCache;
  onTripRemoved(tripId: string): Promise<void>;
}

export function createLocalRemoval(options: LocalRemovalOptions): LocalRemoval {
  const { commands, files, recorder, recordings, storage, tripCache, onTripRemoved } = options;

  async function removeTripData(tripId: string): Promise<void> {
    await recorder.removeRecordings((recording) => recording.tripId === tripId);
    await onTripRemoved(tripId);
    await commands.discard((command) => command.tripId === tripId);
    await files.deletePath(storage.getPath(getTripDirectoryName(tripId)));
    await tripCache.update((snapshot) => removeTrip(snapshot, tripId));
  }

  async function removeDayData(day: DayKey): Promise<void> {
    await recorder.removeRecordings((recording) => recording.id === day.id);
    await commands.discard((command) => isDayCommand(command, day.id));
    await recordings.getPointLog(day).remove();
    await tripCache.removeDetailedGeometry(day);
    await tripCache.loadDetail(day.tripId);
    await tripCache.update((snapshot) => applyCommand(snapshot, createDayDeletionCommand(day)));
  }

  return {
    removeTrip: removeTripData,
    removeDay: removeDayData,
    async removeTarget(command) {
      if (command.endpoint === 'DELETE /trips/{id}') {
        await removeTripData(command.params.id);
      } else if (command.endpoint === 'DELETE /days/{id}' && command.tripId !== null) {
        await removeDayData({ id: command.params.id, tripId: command.tripId });
      }
    },
  };
}
