import { mdiAirplane, mdiNavigationVariant, mdiSignalCellular3 } from '@mdi/js';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { BrowserSimulator } from '../browserSimulator';
import { Icon } from '../Icon';
import { useSimulatedTime } from '../useSimulatedTime';
import { LockScreen } from './LockScreen';

/** What the operating system draws over an app. The time is CSS content, so tests never match it. */
export function SystemOverlay({ simulator }: { simulator: BrowserSimulator }): ReactElement {
  const isOnline = useStore(simulator.store, (state) => state.isOnline);
  const isTracking = useStore(simulator.store, (state) => state.trackingMode !== 'off');
  const batteryPercent = useStore(simulator.store, (state) => state.batteryPercent);
  const isLocked = useStore(simulator.store, (state) => !state.isInForeground);
  const time = dayjs(useSimulatedTime(simulator));

  return (
    <div className="system-overlay" data-color-scheme={useColorScheme()}>
      {isLocked && <LockScreen simulator={simulator} />}
      <div className="status-bar" aria-hidden>
        <span data-text={time.format('HH:mm')}>
          {isTracking && <Icon path={mdiNavigationVariant} size={14} />}
        </span>
        <span className="camera-cutout" />
        <span>
          <Icon path={isOnline ? mdiSignalCellular3 : mdiAirplane} />
          <span className="battery">
            <span style={{ width: `${batteryPercent}%` }} />
          </span>
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
