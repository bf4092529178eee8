import type { ReportForm } from '@core/pals/inputSchemas';
import type { ModerationSubject } from '@core/pals/moderation';
import type { Schemas } from '@data/api/apiTypes';
import type { PalsSnapshot } from '@data/pals/palsSnapshot';
import type { StoreApi } from 'zustand/vanilla';

export type Pal = Schemas['Pal'];
export type PalList = Schemas['PalList'] & { fetchedAtMs: number };
export type MeetingPosition = Schemas['MeetingPosition'];

/** The stored inbox and blocks, with the unsent commands applied. */
export interface PalsState extends PalsSnapshot {
  /** Hiding, stopping or blocking is still unsent, so others see what they saw before. */
  hasUnsentPrivacyChange: boolean;
  /** Rises when the server confirms a change that can alter whom and what the traveller sees. */
  visibilityVersion: number;
}

/** Pass a rejection to `getPalErrorMessage`. */
export interface PalsService {
  store: StoreApi<PalsState>;

  // These need the network. A cheer, a request or consent to be seen must not arrive hours late.
  fetchPals(): Promise<PalList>;
  refreshInbox(): Promise<Schemas['PalInbox']>;
  refreshBlocks(): Promise<Schemas['BlockList']>;
  /** Also refreshes the stored request. */
  fetchMeetingPosition(requestId: string): Promise<MeetingPosition | null>;
  sendCheer(palId: string): Promise<void>;
  /** Repeat a failed call with the same `id`, so that it is not delivered twice. */
  askToMeet(request: Schemas['NewMeetRequest']): Promise<void>;
  /** Resolves to false if the request has expired or was withdrawn. */
  acceptRequest(requestId: string): Promise<boolean>;

  // These apply at once and are queued.
  declineRequest(requestId: string): Promise<void>;
  /** Stops sharing, or withdraws the traveller's own pending request. */
  stopMeeting(requestId: string): Promise<void>;
  blockAuthor(subject: ModerationSubject): Promise<void>;
  removeBlock(blockId: string): Promise<void>;
  reportSubject(subject: ModerationSubject, form: ReportForm): Promise<void>;
  markCheersRead(): Promise<void>;
}
