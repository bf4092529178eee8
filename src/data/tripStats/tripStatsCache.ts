import type { DayProfile, DayRecord, TripStats } from '@core/tripStats/tripStats';
import { groups } from 'd3-array';

import type { Account } from '../accountData';
import type { Schemas } from '../api/apiTypes';
import { getTripDirectoryName } from '../storage/accountStorage';
import { type JsonDocument, readCache } from '../storage/jsonDocument';

function parseRecord(record: Schemas['DayRecord'] | null): DayRecord | null {
  return record && { dayNumber: record.dayIndex, value: record.value };
}

function parseProfile({
  distancesM,
  altitudesM,
  dayIndices,
}: Schemas['TripProfile']): DayProfile[] {
  return groups(dayIndices.keys(), (index) => dayIndices[index] ?? 0).map(
    ([dayNumber, indices]) => ({
      dayNumber,
      profile: indices.map((index) => [distancesM[index] ?? 0, altitudesM[index] ?? 0]),
    }),
  );
}

function parseTripStats({ days, profile, records, averages }: Schemas['TripStats']): TripStats {
  return {
    days: days.map(({ distanceM, climbM, cumulativeDistanceM }) => ({
      distanceM,
      climbM,
      cumulativeDistanceM,
    })),
    dayProfiles: parseProfile(profile),
    records: {
      distanceM: parseRecord(records.distanceM),
      climbM: parseRecord(records.climbM),
      movingTimeS: parseRecord(records.movingTimeS),
      maxAltM: parseRecord(records.maxAltM),
    },
    averages,
  };
}

function getDocument({ storage }: Account, tripId: string): JsonDocument<TripStats> {
  return storage.getFile(`${getTripDirectoryName(tripId)}/stats.json`);
}

export function readCachedTripStats(account: Account, tripId: string): Promise<TripStats | null> {
  return readCache(getDocument(account, tripId));
}

/** Also stores them for offline use, if the disk has room. */
export async function fetchTripStats(account: Account, id: string): Promise<TripStats> {
  const response = await account.api.send({
    endpoint: 'GET /trips/{id}/stats',
    params: { id },
    acknowledgement: { field: 'tripId', value: id },
  });
  const stats = parseTripStats(response);
  await getDocument(account, id)
    .write(stats)
    .catch(() => undefined);
  return stats;
}
