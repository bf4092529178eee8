import { getRouteLines } from '@core/gpx/gpxDocument';
import { findOverlappingDay, type PastDay, recordPastDay } from '@core/gpx/pastDay';
import { selectTimeZone } from '@core/gpx/pastDayTimeZone';
import { type RouteDraft, suggestRouteName } from '@core/route/importedRoute';
import { createSerialExecutor } from '@core/serialExecutor';
import { buildDayGeometry, type Recording } from '@data/recording/recording';

import type { ServiceContext } from '../context';
import type { TripsService } from '../trips/types';
import { getAllDays } from './allDays';
import { createGpxExport } from './gpxExport';
import { createGpxReader } from './gpxReader';
import { createRouteImport } from './routeImport';
import type { GpxService, RoutesService } from './types';

export function createGpxService(
  context: ServiceContext,
  trips: TripsService,
  routes: RoutesService,
): GpxService {
  const { adapters, requireAccount } = context;
  const { clock, documents, system } = adapters;
  const runSerially = createSerialExecutor();
  const routeReader = createGpxReader<RouteDraft>(adapters, (document, fileName) => ({
    name: suggestRouteName(document.name, fileName),
    lengthM: document.lengthM,
    lines: getRouteLines(document),
  }));
  const pastDayReader = createGpxReader(adapters, (document) =>
    recordPastDay(document, clock.getNowMs()),
  );

  async function addPastDay(tripId: string, pastDay: PastDay): Promise<void> {
    const { installation, recorder, recordings } = requireAccount();
    const { points, totals, startedAtMs, endedAtMs } = pastDay;
    const days = getAllDays(trips.store.getState(), tripId);
    if (!days) throw new Error(`addPastDay requires all days of trip ${tripId}`);
    const overlappingDay = findOverlappingDay(days, pastDay);
    if (overlappingDay) throw new Error(`pastDay overlaps day ${overlappingDay.id}`);
    const recording: Recording = {
      id: system.createUuid(),
      tripId,
      installationId: installation.id,
      startedAtMs,
      timeZone: selectTimeZone(pastDay, days, clock.getTimeZone()),
      isImported: true,
      state: 'ended',
      endedAtMs,
      pausedAtMs: null,
      changedAtMs: await installation.createChangeTimeMs(),
      isCreationQueued: false,
      isStateQueued: false,
      totals,
      // An upload reports `lastPoint` as the traveller's position, which this one is not.
      lastPoint: null,
      acknowledgedSequence: 0,
      lostPointCount: 0,
    };
    await recordings.getPointLog(recording).appendPoints(points);
    await recordings.saveGeometry(recording, buildDayGeometry(points));
    await recorder.addEndedDay(recording);
  }

  documents.subscribeToIncomingDocuments((document) => void routeReader.readDocument(document));
  context.store.subscribe(({ account }, { account: previousAccount }) => {
    if (!previousAccount || account === previousAccount) return;
    routeReader.reset();
    pastDayReader.reset();
  });

  return {
    routeReader,
    pastDayReader,
    addPastDay: (tripId, pastDay) => runSerially(() => addPastDay(tripId, pastDay)),
    ...createRouteImport(routeReader, routes),
    ...createGpxExport(context, trips),
  };
}
