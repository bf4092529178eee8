import type { Clock } from '@adapters/clock';
import { createSerialExecutor } from '@core/serialExecutor';
import type { DayKey } from '@core/trip/trip';

import type { ApiClient } from '../api/apiClient';
import type { ApiError } from '../api/apiError';
import type { Command, CommandOutcome } from '../commands/command';
import type { CommandQueue } from '../commands/commandQueue';
import type { Recorder } from '../recording/recorder';
import { countPendingPoints, isResumable, type Recording } from '../recording/recording';
import type { RecordingRepository } from '../recording/recordingRepository';
import type { RefusalList } from '../refusals';
import { applyCommand } from './applyCommand';
import type { LocalRemoval } from './localRemoval';
import type { TripCache } from './tripCache';
import { isDayCommand } from './tripCommands';
import {
  type CachedTrip,
  parseGeometry,
  parseTrip,
  parseTripDetail,
  type TripSnapshot,
} from './tripSnapshot';

/** Keeps the trip cache equal to the server's data, and reacts to other phones' changes. */
export interface TripFetcher {
  /**
   * Fetches the list, and the changed details of the active, loaded and requested trips. Either
   * all are stored or none, so a day is never counted both in a summary and as a recording.
   */
  fetchTrips(): Promise<void>;
  /** Makes every later `fetchTrips` include the trip's detail. */
  requestDetail(tripId: string): void;
  fetchDetailedGeometry(day: DayKey): Promise<void>;
}

export interface TripFetcherOptions {
  api: ApiClient;
  clock: Clock;
  commands: CommandQueue;
  localRemoval: LocalRemoval;
  recorder: Recorder;
  recordings: RecordingRepository;
  refusals: RefusalList;
  tripCache: TripCache;
}

/**
 * A creation is refused only for a deleted trip, which the next fetch removes if it is in the cache.
 * A change to a trip that the server has lost is kept for the trip's recreation.
 */
function keepsRefusedChange({ endpoint }: Command, { code }: ApiError): boolean {
  return (
    endpoint === 'PUT /trips/{id}' || (endpoint === 'PATCH /trips/{id}' && code === 'not_found')
  );
}

export function createTripFetcher(options: TripFetcherOptions): TripFetcher {
  const { api, clock, commands, localRemoval, recorder, recordings, refusals, tripCache } = options;
  const runSerially = createSerialExecutor();
  const requestedTripIds = new Set<string>();
  let waitingFetch: Promise<void> | null = null;
  /** A response may predate these, so they are applied to it again. Null between fetches. */
  let commandsSinceRequest: Command[] | null = null;

  async function applyOutcome({ command, refusal }: CommandOutcome): Promise<void> {
    await localRemoval.removeTarget(command);
    if (refusal && !keepsRefusedChange(command, refusal)) return;
    commandsSinceRequest?.push(command);
    if (command.tripId !== null) await tripCache.loadDetail(command.tripId);
    await tripCache.update((snapshot) => applyCommand(snapshot, command));
  }

  const hasRecordings = (tripId: string): boolean =>
    recordings.getAll().some((recording) => recording.tripId === tripId);

  const hasSentState = ({ id, isCreationQueued, isStateQueued }: Recording): boolean =>
    isCreationQueued &&
    isStateQueued &&
    !commands.getPending().some((command) => isDayCommand(command, id));

  async function fetchDetails(trips: CachedTrip[]): Promise<TripSnapshot['details']> {
    const details: TripSnapshot['details'] = {};
    for (const { id, state, version } of trips) {
      const isNeeded = state === 'active' || requestedTripIds.has(id) || hasRecordings(id);
      if (isNeeded) await tripCache.loadDetail(id);
      const cachedDetail = tripCache.getSnapshot().details[id];
      if (cachedDetail ? cachedDetail.version === version : !isNeeded) continue;
      const acknowledgement = { field: 'id', value: id } as const;
      const response = await api.send({
        endpoint: 'GET /trips/{id}',
        params: { id },
        acknowledgement,
      });
      details[id] = parseTripDetail(response);
    }
    return details;
  }

  async function removeDeletedTrips(deletedTripIds: string[]): Promise<void> {
    for (const { id, name } of tripCache.getSnapshot().trips) {
      if (!deletedTripIds.includes(id)) continue;
      const losesData = recordings
        .getAll()
        .some((day) => day.tripId === id && (day.state !== 'ended' || countPendingPoints(day) > 0));
      if (losesData) await refusals.add(`“${name}” was deleted on another phone.`);
      await localRemoval.removeTrip(id);
    }
  }

  /** `sentRecordings` had no unsent state when the request started, so the response covers them. */
  async function reconcileRecordings(sentRecordings: Recording[]): Promise<void> {
    for (const sent of sentRecordings) {
      const isUnchanged = ({ id, changedAtMs }: Recording): boolean =>
        id === sent.id && changedAtMs === sent.changedAtMs;
      const detail = tripCache.getSnapshot().details[sent.tripId];
      if (!detail || !recordings.getAll().some(isUnchanged)) continue;
      const serverDay = detail.days.find(({ id }) => id === sent.id);
      if (sent.state !== 'ended') {
        if (serverDay?.state !== 'ended') continue;
        await recorder.setDayState(sent.id, 'ended');
        await refusals.add('This day was ended on another phone, so recording has stopped here.');
      } else if (countPendingPoints(sent) === 0) {
        if (!serverDay || !isResumable(sent, clock.getNowMs())) {
          await recorder.removeRecordings(isUnchanged);
        }
      }
    }
  }

  async function fetchTrips(): Promise<void> {
    const sentRecordings = recordings.getAll().filter(hasSentState);
    const acknowledgedCommands: Command[] = [];
    commandsSinceRequest = acknowledgedCommands;
    try {
      const list = await api.send({ endpoint: 'GET /trips', acknowledgement: { field: 'trips' } });
      await removeDeletedTrips(list.deletedTripIds);
      const trips = list.trips.map(parseTrip);
      const details = await fetchDetails(trips);
      await tripCache.update((current) => {
        const unlistedTrips = current.trips.filter(
          ({ id }) => hasRecordings(id) && !trips.some((trip) => trip.id === id),
        );
        return acknowledgedCommands.reduce(applyCommand, {
          trips: [...trips, ...unlistedTrips],
          details: { ...current.details, ...details },
        });
      });
    } finally {
      commandsSinceRequest = null;
    }
    await reconcileRecordings(sentRecordings);
  }

  commands.addOutcomeListener(applyOutcome);

  return {
    fetchTrips() {
      waitingFetch ??= runSerially(() => {
        waitingFetch = null;
        return fetchTrips();
      });
      return waitingFetch;
    },
    requestDetail: (tripId) => void requestedTripIds.add(tripId),
    async fetchDetailedGeometry(day) {
      const response = await api.send({
        endpoint: 'GET /days/{id}',
        params: { id: day.id },
        acknowledgement: { field: 'id', value: day.id },
      });
      const geometry = parseGeometry(response);
      await tripCache.saveDetailedGeometry(day, {
        pointCount: response.storedPointCount,
        geometry,
      });
    },
  };
}
