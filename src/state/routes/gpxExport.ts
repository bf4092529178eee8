import { createFileName } from '@core/format/fileName';
import { type ExportedTrack, writeGpxChunks } from '@core/gpx/writeGpx';
import { createSerialExecutor } from '@core/serialExecutor';
import type { Day } from '@core/trip/trip';
import type { AccountData } from '@data/accountData';
import { ConnectionError } from '@data/api/apiError';
import { loadDayPoints } from '@data/routes/dayPoints';

import type { ServiceContext } from '../context';
import type { TripsService } from '../trips/types';
import { getAllDays } from './allDays';
import type { GpxService } from './types';

const DIRECTORY_NAME = 'gpx-export';

async function* loadTracks(
  account: AccountData,
  days: readonly Day[],
): AsyncGenerator<ExportedTrack> {
  for (const day of days) {
    const points = await loadDayPoints(account, day);
    if (points.length > 0) yield { name: `Day ${day.dayNumber}`, description: day.note, points };
  }
}

export function createGpxExport(
  { adapters: { files, sharing }, requireAccount }: ServiceContext,
  trips: TripsService,
): Pick<GpxService, 'exportTrip' | 'exportDay'> {
  const runSerially = createSerialExecutor();

  /** The file stays until the next export, since the receiving app can read it late. */
  async function writeFile(title: string, days: readonly Day[]): Promise<string> {
    const account = requireAccount();
    const directoryPath = account.storage.getPath(DIRECTORY_NAME);
    const path = `${directoryPath}/${createFileName(title, 'gpx')}`;
    await files.deletePath(directoryPath);
    for await (const chunk of writeGpxChunks(title, loadTracks(account, days))) {
      await files.appendText(path, chunk);
    }
    return path;
  }

  async function shareDays(title: string, days: readonly Day[]): Promise<void> {
    await sharing.shareFile(await runSerially(() => writeFile(title, days)), 'gpx');
  }

  return {
    async exportTrip({ id, name }) {
      if (!getAllDays(trips.store.getState(), id)) await trips.loadTrip(id);
      const days = getAllDays(trips.store.getState(), id);
      if (!days) throw new ConnectionError('The days of the trip could not be fetched');
      await shareDays(name, days);
    },
    exportDay(day) {
      const trip = trips.store.getState().trips.find(({ id }) => id === day.tripId);
      return shareDays(`${trip?.name ?? 'Trip'}, day ${day.dayNumber}`, [day]);
    },
  };
}
