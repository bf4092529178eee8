import { mdiClockOutline } from '@mdi/js';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { useSimulatedTime } from '../useSimulatedTime';
import { Section, type SectionProps } from './controls';

const STEP_DURATIONS_S = { '5 min': 300, '1 h': 3600, '12 h': 43_200, '1 day': 86_400 };

export function ClockSection({ simulator }: SectionProps): ReactElement {
  const time = dayjs(useSimulatedTime(simulator));
  return (
    <Section title="Clock of app and server" icon={mdiClockOutline}>
      <div className="row">
        <span className="figure">{time.format('HH:mm')}</span>
        {time.format('ddd D MMM YYYY')}
      </div>
      <div className="buttons">
        {Object.entries(STEP_DURATIONS_S).map(([label, durationS]) => (
          <button key={label} onClick={() => void simulator.advanceClock(durationS)}>
            +{label}
          </button>
        ))}
      </div>
    </Section>
  );
}
