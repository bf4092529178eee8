import type { Day } from '@core/trip/trip';
import { DayStateBadge } from '@features/trips/DayStateBadge';
import { TotalsRow } from '@features/trips/TotalsRow';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';

import { CollapsibleFigures } from './CollapsibleFigures';
import { GpsStatus } from './GpsStatus';
import { PanelBody } from './PanelBody';
import { PanelHeading } from './PanelHeading';
import { RecordControls } from './RecordControls';
import { SecondaryFields } from './SecondaryFields';
import { useRecording } from './useRecording';

export function OpenDayPanel({ day }: { day: Day }): ReactElement {
  const pausedAtMs = useRecording((state) => state.pausedAtMs);
  const isShortScreen = useIsShortScreen();
  const figures = (
    <>
      <PanelHeading
        title={`Day ${day.dayNumber}`}
        badge={<DayStateBadge state={day.state} pausedAtMs={pausedAtMs} />}
        trailing={<GpsStatus />}
      />
      <LiveTotals />
      <SecondaryFields />
    </>
  );
  return (
    <>
      <PanelBody>
        {isShortScreen ? <CollapsibleFigures>{figures}</CollapsibleFigures> : figures}
      </PanelBody>
      <RecordControls isPaused={day.state === 'paused'} />
    </>
  );
}

function LiveTotals(): ReactElement {
  const totals = useRecording((state) => state.totals);
  return <TotalsRow totals={totals} size={useIsShortScreen() ? 'medium' : 'large'} hasDividers />;
}
