import type { Clock } from '@adapters/clock';
import { createSerialExecutor } from '@core/serialExecutor';

import type { ApiClient } from '../api/apiClient';
import { isRefusal } from '../api/apiError';
import type { Listener } from '../async/emitter';
import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import type { AccountStorage } from '../storage/accountStorage';
import type { Command, CommandOutcome } from './command';
import { applyPendingName, shouldHoldTrip } from './heldTrips';
import { replaceRefusedTimeZone } from './timeZoneFallback';

const NAME_PREFIX = 'commands/';
const INDEX_DIGIT_COUNT = 12;

/**
 * Sends one account's commands one at a time, in the order in which they were enqueued. A trip whose
 * creation the server refuses is held: its commands stay pending, and the others pass them.
 */
export interface CommandQueue {
  /** Resolves once the command is stored. */
  enqueue(command: Command): Promise<void>;
  /** Oldest first, including the command in flight. */
  getPending(): Command[];
  /** The pending commands, apart from those of held trips. */
  getSendable(): Command[];
  /** Empty after a launch, which therefore tries each trip again. */
  getHeldTripIds(): string[];
  /** Ignores the retry delay, and tries held trips again. */
  sendNow(): Promise<void>;
  /** A discarded command that is already in flight can still reach the server. */
  discard(shouldDiscard: (command: Command) => boolean): Promise<void>;
  /**
   * The listener is awaited before the command leaves the queue. If it rejects, or the process is
   * killed, the command is sent again, so the listener must be idempotent.
   */
  addOutcomeListener(listener: Listener<CommandOutcome>): void;
  /** Nothing is sent before this call, so that no outcome precedes its listener. */
  start(): void;
  loop: RetryLoop;
}

export interface CommandQueueOptions {
  api: ApiClient;
  clock: Clock;
  storage: AccountStorage;
  /** Called when the pending commands or the loop's state have changed. */
  onChange(): void;
  /** Called in place of the outcome listeners, with the refused creation. */
  onTripHeld(command: Command): Promise<void>;
}

interface QueueEntry {
  index: number;
  command: Command;
}

function getEntryName(index: number): string {
  return NAME_PREFIX + String(index).padStart(INDEX_DIGIT_COUNT, '0');
}

async function readEntries(storage: AccountStorage): Promise<QueueEntry[]> {
  const names = await storage.listValueNames(NAME_PREFIX);
  const entries = await Promise.all(names.map((name) => storage.getValue<QueueEntry>(name).read()));
  return entries.filter((entry) => entry !== null);
}

export async function loadCommandQueue(options: CommandQueueOptions): Promise<CommandQueue> {
  const { api, clock, storage, onChange, onTripHeld } = options;
  const runSerially = createSerialExecutor();
  const listeners: Listener<CommandOutcome>[] = [];
  let entries = await readEntries(storage);
  let nextIndex = (entries.at(-1)?.index ?? 0) + 1;
  let isStarted = false;
  let heldCreations: Command[] = [];

  const getPending = (): Command[] => entries.map(({ command }) => command);
  const isSendable = (command: Command): boolean =>
    heldCreations.every(({ tripId }) => tripId !== command.tripId);
  const findSendableEntry = (): QueueEntry | undefined =>
    entries.find(({ command }) => isSendable(command));

  function discard(shouldDiscard: (command: Command) => boolean): Promise<void> {
    return runSerially(async () => {
      for (const entry of entries.filter(({ command }) => shouldDiscard(command))) {
        await storage.getValue(getEntryName(entry.index)).remove();
        entries = entries.filter((other) => other !== entry);
        heldCreations = heldCreations.filter((command) => command !== entry.command);
      }
      onChange();
    });
  }

  async function sendCommand(command: Command): Promise<CommandOutcome> {
    try {
      return { command, refusal: null, response: await api.send(command) };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const fallbackCommand = replaceRefusedTimeZone(command, error, clock.getNowMs());
      if (fallbackCommand) return sendCommand(fallbackCommand);
      return { command, refusal: error, response: null };
    }
  }

  async function sendEntry(entry: QueueEntry): Promise<void> {
    const outcome = await sendCommand(applyPendingName(entry.command, getPending()));
    if (!entries.includes(entry)) return;
    if (outcome.refusal && shouldHoldTrip(entry.command, outcome.refusal)) {
      heldCreations.push(entry.command);
      return onTripHeld(outcome.command);
    }
    for (const listener of listeners) await listener(outcome);
    await discard((command) => command === entry.command);
  }

  async function sendPendingCommands(): Promise<void> {
    if (!isStarted) return;
    for (let entry = findSendableEntry(); entry; entry = findSendableEntry()) {
      await sendEntry(entry);
    }
  }

  const loop = createRetryLoop({ clock, attempt: sendPendingCommands, onSettled: onChange });

  return {
    enqueue: (command) =>
      runSerially(async () => {
        const entry = { index: nextIndex++, command };
        await storage.getValue(getEntryName(entry.index)).write(entry);
        entries = [...entries, entry];
        onChange();
        void loop.runIfDue();
      }),
    getPending,
    getSendable: () => getPending().filter(isSendable),
    getHeldTripIds: () => heldCreations.flatMap(({ tripId }) => tripId ?? []),
    sendNow() {
      heldCreations = [];
      return loop.runNow();
    },
    discard,
    addOutcomeListener: (listener) => void listeners.push(listener),
    start() {
      isStarted = true;
      void loop.runNow();
    },
    loop,
  };
}
