import type { Adapters } from '@adapters/adapters';
import type { PermissionStatus } from '@adapters/common';
import type { LocationPermissions } from '@adapters/location';
import { reportFailure } from '@data/async/reportFailure';
import { createStore } from 'zustand/vanilla';

import type { ChecklistItem, ChecklistItemId, PermissionsService, PermissionsState } from './types';

function getResolution(status: PermissionStatus): ChecklistItem['resolution'] {
  return status === 'undetermined' ? 'prompt' : 'settings';
}

function buildState(
  location: LocationPermissions,
  notifications: PermissionStatus,
  isBatteryRestricted: boolean,
): PermissionsState {
  const { foreground, background, isPrecise, areServicesEnabled } = location;
  const canRecord = foreground === 'granted' && isPrecise && areServicesEnabled;
  const checklist: ChecklistItem[] = [
    { id: 'preciseLocation', isSatisfied: canRecord, resolution: getResolution(foreground) },
    {
      id: 'backgroundLocation',
      isSatisfied: background === 'granted',
      resolution: foreground === 'denied' ? 'settings' : getResolution(background),
    },
    {
      id: 'notifications',
      isSatisfied: notifications === 'granted',
      resolution: getResolution(notifications),
    },
    { id: 'batteryRestrictions', isSatisfied: !isBatteryRestricted, resolution: 'settings' },
  ];
  return { location, notifications, canRecord, checklist };
}

export function createPermissionsService(adapters: Adapters): PermissionsService {
  const { crashReporter, location, notifications, system } = adapters;
  const store = createStore<PermissionsState>(() => ({
    location: null,
    notifications: 'undetermined',
    canRecord: false,
    checklist: [],
  }));

  function refreshPermissions(): Promise<void> {
    return reportFailure(crashReporter, async () => {
      const statuses = await Promise.all([
        location.getPermissions(),
        notifications.getPermission(),
        system.isBatteryRestricted(),
      ]);
      store.setState(buildState(...statuses));
    });
  }

  async function requestPermission(id: ChecklistItemId): Promise<void> {
    if (id === 'notifications') return notifications.requestPermission();
    // Android refuses a request for background location until foreground location is granted.
    if (store.getState().location?.foreground !== 'granted') {
      await location.requestForegroundPermission();
    }
    if (id === 'backgroundLocation' && (await location.getPermissions()).foreground === 'granted') {
      await location.requestBackgroundPermission();
    }
  }

  async function resolveChecklistItem(id: ChecklistItemId): Promise<void> {
    const item = store.getState().checklist.find((candidate) => candidate.id === id);
    if (id === 'batteryRestrictions') await system.openBatterySettings();
    else if (item?.resolution === 'settings') await system.openAppSettings();
    else await requestPermission(id);
    await refreshPermissions();
  }

  return { store, refreshPermissions, resolveChecklistItem };
}
