import type { Day } from '@core/trip/trip';
import { OffRouteBanner } from '@features/routes/OffRouteBanner';
import { DayStateBadge } from '@features/trips/DayStateBadge';
import { TotalsRow } from '@features/trips/TotalsRow';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';

import { GpsStatus } from './GpsStatus';
import { PanelHeading } from './PanelHeading';
import { RecordControls } from './RecordControls';
import { SecondaryFields } from './SecondaryFields';
import { useRecording } from './useRecording';

export function OpenDayPanel({ day }: { day: Day }): ReactElement {
  const pausedAtMs = useRecording((state) => state.pausedAtMs);
  // On a short screen, this panel would cover a banner over the map.
  const holdsBanner = useIsShortScreen();
  return (
    <>
      <PanelHeading
        title={`Day ${day.dayNumber}`}
        badge={<DayStateBadge state={day.state} pausedAtMs={pausedAtMs} />}
        trailing={<GpsStatus />}
      />
      <LiveTotals />
      {holdsBanner ? <OffRouteBanner fallback={<SecondaryFields />} /> : <SecondaryFields />}
      <RecordControls isPaused={day.state === 'paused'} />
    </>
  );
}

function LiveTotals(): ReactElement {
  return <TotalsRow totals={useRecording((state) => state.totals)} size="large" hasDividers />;
}
