import type { Clock } from '@adapters/clock';

import type { ApiClient } from '../api/apiClient';
import { isRefusal } from '../api/apiError';
import type { Listener } from '../async/emitter';
import { createRetryLoop, type RetryLoop } from '../async/retryLoop';
import { createSerialExecutor } from '@core/serialExecutor';
import type { AccountStorage } from '../storage/accountStorage';
import type { Command, CommandOutcome } from './command';
import { replaceRefusedTimeZone } from './timeZoneFallback';

const NAME_PREFIX = 'commands/';
const INDEX_DIGIT_COUNT = 12;

/** Sends one account's commands one at a time, in the order in which they were enqueued. */
export interface CommandQueue {
  /** Resolves once the command is stored. */
  enqueue(command: Command): Promise<void>;
  /** Oldest first, including the command in flight. */
  getPending(): Command[];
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
  const { api, clock, storage, onChange } = options;
  const runSerially = createSerialExecutor();
  const listeners: Listener<CommandOutcome>[] = [];
  let entries = await readEntries(storage);
  let nextIndex = (entries.at(-1)?.index ?? 0) + 1;
  let isStarted = false;

  function discard(shouldDiscard: (command: Command) => boolean): Promise<void> {
    return runSerially(async () => {
      for (const entry of entries.filter(({ command }) => shouldDiscard(command))) {
        await storage.getValue(getEntryName(entry.index)).remove();
        entries = entries.filter((other) => other !== entry);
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

  async function sendPendingCommands(): Promise<void> {
    while (isStarted && entries[0]) {
      const entry = entries[0];
      const outcome = await sendCommand(entry.command);
      if (!entries.includes(entry)) continue;
      for (const listener of listeners) await listener(outcome);
      await discard((command) => command === entry.command);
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
    getPending: () => entries.map(({ command }) => command),
    discard,
    addOutcomeListener: (listener) => void listeners.push(listener),
    start() {
      isStarted = true;
      void loop.runNow();
    },
    loop,
  };
}
