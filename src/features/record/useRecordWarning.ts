import { useServices } from '@features/shell/ServicesContext';
import type { IconName } from '@ui/Icon';
import { useStore } from 'zustand';

import { useLocationProblem } from './useLocationProblem';
import { useRecording } from './useRecording';

interface Warning {
  icon: IconName;
  title?: string;
  message: string;
  /** False when the checklist has no remedy. */
  hasChecklistFix: boolean;
}

const WARNINGS = {
  storage: {
    icon: 'content-save-alert-outline',
    title: 'Your track isn’t being saved',
    message: 'Free up some space, and keep Daymark open until you have.',
    hasChecklistFix: false,
  },
  location: {
    icon: 'map-marker-off-outline',
    title: 'Not recording',
    message: 'Daymark needs your precise location.',
    hasChecklistFix: true,
  },
  fixesStopped: {
    icon: 'crosshairs-off',
    title: 'GPS has stopped',
    message: 'Your track has a gap.',
    hasChecklistFix: true,
  },
  // This one can stay all day, so it has no title and covers less of the map.
  foregroundOnly: {
    icon: 'cellphone-lock',
    message: 'Recording stops when the app is closed.',
    hasChecklistFix: true,
  },
} satisfies Record<string, Warning>;

/** The most serious threat to the open day's track, if there is one. */
export function useRecordWarning(): Warning | null {
  const hasLocationProblem = useLocationProblem() !== null;
  const isBackgroundRefused = useStore(
    useServices().permissions.store,
    ({ location }) => location !== null && location.background !== 'granted',
  );
  return useRecording(({ openDay, hasStorageError, hasTrackingError, gpsQuality }) => {
    if (hasStorageError) return WARNINGS.storage;
    if (!openDay) return null;
    if (hasLocationProblem) return WARNINGS.location;
    if (openDay.state === 'recording' && gpsQuality === 'stopped') return WARNINGS.fixesStopped;
    return hasTrackingError || isBackgroundRefused ? WARNINGS.foregroundOnly : null;
  });
}
