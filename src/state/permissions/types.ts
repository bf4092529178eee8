import type { PermissionStatus } from '@adapters/common';
import type { LocationPermissions } from '@adapters/location';
import type { StoreApi } from 'zustand/vanilla';

export type ChecklistItemId =
  'preciseLocation' | 'backgroundLocation' | 'notifications' | 'batteryRestrictions';

export interface ChecklistItem {
  id: ChecklistItemId;
  isSatisfied: boolean;
  /** What `resolveChecklistItem` does: show the system's prompt, or open its settings. */
  resolution: 'prompt' | 'settings';
}

export interface PermissionsState {
  /** Null until first read. */
  location: LocationPermissions | null;
  notifications: PermissionStatus;
  /** Location services are on and precise foreground location is granted. */
  canRecord: boolean;
  /** Empty until first read, then all four items in display order. */
  checklist: ChecklistItem[];
}

export interface PermissionsService {
  store: StoreApi<PermissionsState>;
  /** Runs by itself at start-up, on foreground and after `resolveChecklistItem`. */
  refreshPermissions(): Promise<void>;
  resolveChecklistItem(id: ChecklistItemId): Promise<void>;
}
