import type { Clock } from '@adapters/clock';

import type { Account } from '../accountData';
import { isDeletedError, isRefusal } from '../api/apiError';
import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import { createPrivacyCommandSender } from '../commands/privacyCommandSender';
import { isTripCreationPending } from '../trips/tripCommands';
import type { PassiveTracks } from './passiveTracks';

/** Small enough for the default timeout on a slow connection. */
const BATCH_SIZE = 250;

export interface PassiveUploader {
  countUnsentPoints(): number;
  /** Ignores the retry delay, and tries refused trips again. */
  uploadNow(): Promise<void>;
  loop: RetryLoop;
}

export function createPassiveUploader(
  { api, commands, refusals }: Account,
  tracks: PassiveTracks,
  clock: Clock,
): PassiveUploader {
  const refusedTripIds = new Set<string>();
  const sendPrivacyCommands = createPrivacyCommandSender(api, commands);
  const listTripIds = (): string[] => Object.keys(tracks.getPointsByTripId());

  function isUploadDue(id: string): boolean {
    const isUncreated = isTripCreationPending(commands, id);
    return !isUncreated && !refusedTripIds.has(id) && tracks.getUnsentPoints(id).length > 0;
  }

  async function uploadBatch(id: string): Promise<void> {
    const points = tracks.getUnsentPoints(id, BATCH_SIZE);
    await sendPrivacyCommands();
    const { acknowledgedSequence } = await api.send({
      endpoint: 'POST /trips/{id}/passive-points',
      params: { id },
      body: { points },
      acknowledgement: { field: 'tripId', value: id },
    });
    const expectedSequence = points.at(-1)?.sequence;
    if (acknowledgedSequence !== expectedSequence) {
      throw new Error(
        `acknowledgedSequence must be ${expectedSequence}, got ${acknowledgedSequence}`,
      );
    }
    await tracks.acknowledgePoints(id, acknowledgedSequence);
  }

  async function uploadTrip(id: string): Promise<void> {
    try {
      while (isUploadDue(id)) await uploadBatch(id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refusedTripIds.add(id);
      if (isDeletedError(error)) await tracks.removeTrack(id);
      else await refusals.add('Trip mode’s line could not be uploaded. It is still on this phone.');
    }
  }

  const loop = createRetryLoop({
    clock,
    async attempt() {
      for (const id of listTripIds()) await uploadTrip(id);
    },
  });

  return {
    countUnsentPoints: () =>
      listTripIds().reduce((sum, id) => sum + tracks.getUnsentPoints(id).length, 0),
    uploadNow() {
      refusedTripIds.clear();
      return loop.runNow();
    },
    loop,
  };
}
