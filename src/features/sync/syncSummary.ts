import { formatCountWithNoun } from '@core/format/quantity';
import type { SyncState } from '@state/sync/types';
import type { IconName } from '@ui/Icon';

export interface SyncSummary {
  kind: 'saved' | 'uploading' | 'offline' | 'expired' | 'refused';
  icon: IconName;
  tone: 'accent' | 'neutral' | 'warning';
  label: string;
  /** Replaces a `label` that large text would cut off. */
  shortLabel?: string;
  detail: string;
}

/** "1,204 track points and 2 changes", or an empty string when nothing is waiting. */
function formatPendingItems(state: SyncState): string {
  const { pendingPointCount } = state;
  const changeCount = state.pendingCommandCount + state.pendingOtherCount;
  return [
    pendingPointCount > 0 && formatCountWithNoun(pendingPointCount, 'track point'),
    changeCount > 0 && formatCountWithNoun(changeCount, 'change'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** The state that matters most to the traveller: first those that need their action. */
export function summarizeSync(state: SyncState, isSessionExpired: boolean): SyncSummary {
  const pendingItems = formatPendingItems(state);
  if (isSessionExpired) {
    return {
      kind: 'expired',
      icon: 'cloud-lock-outline',
      tone: 'warning',
      label: 'Sign in to upload',
      detail: 'What you record stays on this phone until you sign in again.',
    };
  }
  if (state.refusals.length > 0) {
    return {
      kind: 'refused',
      icon: 'cloud-alert',
      tone: 'warning',
      label: `${formatCountWithNoun(state.refusals.length, 'upload')} failed`,
      detail: 'See below for what was not saved to your account.',
    };
  }
  if (state.refusedTripCount + state.refusedPointCount > 0) {
    const items =
      state.refusedTripCount > 0
        ? formatCountWithNoun(state.refusedTripCount, 'trip')
        : formatCountWithNoun(state.refusedPointCount, 'track point');
    return {
      kind: 'refused',
      icon: 'cloud-alert',
      tone: 'warning',
      label: 'Not all uploaded',
      detail: `${items} only on this phone. We’ll try again each time you open Daymark.`,
    };
  }
  if (state.status === 'saved' && state.heldPhotoCount > 0) {
    return {
      kind: 'saved',
      icon: 'cloud-outline',
      tone: 'neutral',
      label: `${formatCountWithNoun(state.heldPhotoCount, 'photo')} not uploaded`,
      detail: 'Everything else is saved. Open your trip’s photos to see why.',
    };
  }
  switch (state.status) {
    case 'offline':
      return {
        kind: 'offline',
        icon: 'cloud-off-outline',
        tone: 'neutral',
        label: 'Offline, saved on this phone',
        shortLabel: 'Offline',
        detail: `${pendingItems || 'Anything new'} will upload when you have signal.`,
      };
    case 'uploading':
      return {
        kind: 'uploading',
        icon: 'cloud-upload-outline',
        tone: 'neutral',
        label: 'Uploading',
        detail: `${pendingItems || 'A little'} to go.`,
      };
    case 'saved':
      return {
        kind: 'saved',
        icon: 'cloud-check-outline',
        tone: 'accent',
        label: 'All saved',
        detail: 'Your trips are backed up to your account.',
      };
  }
}
