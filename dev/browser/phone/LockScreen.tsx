import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { BrowserSimulator } from '../browserSimulator';
import { SystemCards } from '../SystemCards';
import { useSimulatedTime } from '../useSimulatedTime';

export function LockScreen({ simulator }: { simulator: BrowserSimulator }): ReactElement {
  const time = dayjs(useSimulatedTime(simulator));
  return (
    <div className="lock-screen">
      <header>
        {time.format('dddd D MMMM')}
        <time>{time.format('HH:mm')}</time>
      </header>
      <SystemCards simulator={simulator} />
      <button onClick={() => simulator.store.setState({ isInForeground: true })}>Unlock</button>
    </div>
  );
}
