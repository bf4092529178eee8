import type { Day } from '@core/trip/trip';
import { DayStateBadge } from '@features/trips/DayStateBadge';
import { TotalsRow } from '@features/trips/TotalsRow';
import type { ReactElement } from 'react';

import { GpsStatus } from './GpsStatus';
import { PanelHeading } from './PanelHeading';
import { RecordControls } from './RecordControls';
import { SecondaryFields } from './SecondaryFields';
import { useRecording } from './useRecording';

export function OpenDayPanel({ day }: { day: Day }): ReactElement {
  const pausedAtMs = useRecording((state) => state.pausedAtMs);
  return (
    <>
      <PanelHeading
        title={`Day ${day.dayNumber}`}
        badge={<DayStateBadge state={day.state} pausedAtMs={pausedAtMs} />}
        trailing={<GpsStatus />}
      />
      <LiveTotals />
      <SecondaryFields />
      <RecordControls isPaused={day.state === 'paused'} />
    </>
  );
}

function LiveTotals(): ReactElement {
  return <TotalsRow totals={useRecording((state) => state.totals)} size="large" hasDividers />;
}
