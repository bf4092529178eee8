import {
  dayFormSchema,
  type DayForm,
  newTripFormSchema,
  type NewTripForm,
  tripNameFormSchema,
} from '@core/trip/inputSchemas';
import type { Day } from '@core/trip/trip';
import type { Schemas } from '@data/api/apiTypes';
import { formatTimestamp } from '@data/api/timestamps';
import type { Command } from '@data/commands/command';
import {
  createDayChangeCommand,
  createDayDeletionCommand,
  createTripChangeCommand,
  createTripCreationCommand,
  createTripDeletionCommand,
} from '@data/trips/tripCommands';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import { endDay } from './endDay';
import { createTripLoading } from './tripLoading';
import { EMPTY_TRIPS_STATE } from './tripsView';
import type { TripsService, TripsState } from './types';

export function createTripsService(context: ServiceContext): TripsService {
  const { adapters, requireAccount } = context;
  const { clock, system } = adapters;
  const store = createStore<TripsState>(() => EMPTY_TRIPS_STATE);

  async function changeTrip(
    tripId: string,
    changes: Omit<Schemas['TripPatch'], 'changedAtMs'>,
  ): Promise<void> {
    const { commands, installation } = requireAccount();
    const changedAtMs = await installation.createChangeTimeMs();
    await commands.enqueue(createTripChangeCommand(tripId, { ...changes, changedAtMs }));
  }

  async function renameTrip(tripId: string, name: string): Promise<void> {
    const { commands } = requireAccount();
    await changeTrip(tripId, tripNameFormSchema.parse({ name }));
    if (commands.getHeldTripIds().includes(tripId)) void commands.sendNow();
  }

  async function finishTrip(tripId: string): Promise<void> {
    const { trips, daysByTripId } = store.getState();
    for (const day of daysByTripId[tripId] ?? []) {
      if (day.state !== 'ended') await endDay(context, day);
    }
    const startedAtMs = trips.find(({ id }) => id === tripId)?.startedAtMs ?? 0;
    const endedAt = formatTimestamp(Math.max(clock.getNowMs(), startedAtMs));
    await changeTrip(tripId, { state: 'finished', endedAt });
  }

  async function finishActiveTrip(): Promise<void> {
    const { activeTrip } = store.getState();
    if (activeTrip) await finishTrip(activeTrip.id);
  }

  async function createTrip(form: NewTripForm): Promise<string> {
    const fields = newTripFormSchema.parse(form);
    await finishActiveTrip();
    const tripId = system.createUuid();
    const startedAt = formatTimestamp(clock.getNowMs());
    const command = createTripCreationCommand(tripId, { ...fields, startedAt });
    await requireAccount().commands.enqueue(command);
    return tripId;
  }

  async function reopenTrip(tripId: string): Promise<void> {
    if (store.getState().activeTrip?.id !== tripId) await finishActiveTrip();
    await requireAccount().tripCache.loadDetail(tripId);
    await changeTrip(tripId, { state: 'active' });
  }

  /** Sends only the changed fields, so an edit does not overwrite another phone's or the server's. */
  async function editDay(day: Day, form: DayForm): Promise<void> {
    const { commands, installation } = requireAccount();
    const values = dayFormSchema.parse(form);
    const changedFields = dayFormSchema
      .keyof()
      .options.filter((field) => values[field] !== (day[field] ?? ''));
    if (changedFields.length === 0) return;
    const patch: Schemas['DayPatch'] = { changedAtMs: await installation.createChangeTimeMs() };
    for (const field of changedFields) patch[field] = values[field] || null;
    await commands.enqueue(createDayChangeCommand(day, patch));
  }

  /** The command is stored first, so that start-up completes a removal that a kill interrupted. */
  async function deleteEntity(command: Command): Promise<void> {
    const { commands, localRemoval } = requireAccount();
    await commands.enqueue(command);
    await localRemoval.removeTarget(command);
  }

  return {
    store,
    ...createTripLoading(context, store),
    createTrip,
    renameTrip,
    setTripRoute: (tripId, routeId) => changeTrip(tripId, { routeId }),
    finishTrip,
    reopenTrip,
    deleteTrip: (tripId) => deleteEntity(createTripDeletionCommand(tripId)),
    editDay,
    deleteDay: (day) => deleteEntity(createDayDeletionCommand(day)),
  };
}
