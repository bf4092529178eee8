import type { CrashReporter } from '@adapters/crashReporter';
import type { LockScreenDisplay } from '@adapters/lockScreen';
import { Platform } from 'react-native';

import { createLiveActivityDisplay } from './liveActivity';
import { ongoingNotification } from './ongoingNotification';
import { throttleDisplay } from './throttleDisplay';

export function createLockScreenDisplay(crashReporter: CrashReporter): LockScreenDisplay {
  return throttleDisplay(
    Platform.OS === 'ios' ? createLiveActivityDisplay(crashReporter) : ongoingNotification,
  );
}
