import type { LocationPermissions } from '@adapters/location';
import { useServices } from '@features/shell/ServicesContext';
import { useStore } from 'zustand';

export interface LocationProblem {
  title: string;
  message: string;
}

const SERVICES_OFF: LocationProblem = {
  title: 'Location is switched off',
  message: 'Turn on location in your phone’s settings to record your track.',
};
const DENIED: LocationProblem = {
  title: 'Daymark can’t see your location',
  message: 'Recording needs it to draw your track. Allow location for Daymark in settings.',
};
const APPROXIMATE: LocationProblem = {
  title: 'Your location is only approximate',
  message: 'That’s too rough to follow a path. Turn on precise location for Daymark in settings.',
};

function findLocationProblem(location: LocationPermissions | null): LocationProblem | null {
  if (!location) return null;
  if (!location.areServicesEnabled) return SERVICES_OFF;
  if (location.foreground === 'denied') return DENIED;
  return location.foreground === 'granted' && !location.isPrecise ? APPROXIMATE : null;
}

/** What blocks recording and can be changed only in the system settings, if anything. */
export function useLocationProblem(): LocationProblem | null {
  return useStore(useServices().permissions.store, (state) => findLocationProblem(state.location));
}
