import type { PermissionStatus } from './common';

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
}
