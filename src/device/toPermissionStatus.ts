import type { PermissionStatus } from '@adapters/common';
import type { PermissionResponse } from 'expo';

/** Android reports a first refusal as denied although the app may still ask again. */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
