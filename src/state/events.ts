import type { CrashReporter } from '@adapters/crashReporter';
import type { Fix } from '@core/position';
import type { Day, DayState } from '@core/trip/trip';
import type { Account } from '@data/accountData';
import { createEmitter, type Emitter } from '@data/async/emitter';

export interface DayStateChange {
  /** Its `state` is `ended` also when the open day was deleted. */
  day: Day;
  /** Null when no day was open before, which includes start-up with an interrupted day. */
  previousState: DayState | null;
}

/**
 * Subscribe synchronously after `createServices`, before start-up emits anything. Listeners are
 * awaited and may call the services' actions, but they should not wait for the network.
 */
export interface AppEvents {
  /**
   * The account's stores are filled, and its commands and fixes wait for the listeners. Null
   * after sign-out, and at a start-up without an account.
   */
  accountChanged: Emitter<Account | null>;
  /** Each raw fix in order, once the recorder has handled it; also with no open day or account. */
  fixReceived: Emitter<Fix>;
  dayStateChanged: Emitter<DayStateChange>;
  /** Carries the trip's id, and can repeat. The trip's directory and commands are removed next. */
  tripDeleted: Emitter<string>;
  foregroundEntered: Emitter;
  /** The network is back, the user has signed in again, or the app has entered the foreground. */
  retryRequested: Emitter;
  /** An upload's response said that the inbox has unread messages. */
  unreadMessagesReported: Emitter;
}

/** Signals from the account's data to the stores. */
export interface DataEvents {
  dataChanged: Emitter;
  progressChanged: Emitter;
  dayChanged: Emitter;
}

export function createEvents(crashReporter: CrashReporter): AppEvents & DataEvents {
  return {
    accountChanged: createEmitter(crashReporter),
    fixReceived: createEmitter(crashReporter),
    dayStateChanged: createEmitter(crashReporter),
    tripDeleted: createEmitter(crashReporter),
    foregroundEntered: createEmitter(crashReporter),
    retryRequested: createEmitter(crashReporter),
    unreadMessagesReported: createEmitter(crashReporter),
    dataChanged: createEmitter(crashReporter),
    progressChanged: createEmitter(crashReporter),
    dayChanged: createEmitter(crashReporter),
  };
}
