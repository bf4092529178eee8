import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { DayStateBadge } from '@features/trips/DayStateBadge';
import { TotalsRow } from '@features/trips/TotalsRow';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { GpsStatus } from './GpsStatus';
import { PanelBody } from './PanelBody';
import { PanelHeading } from './PanelHeading';
import { RecordControls } from './RecordControls';
import { SecondaryFields } from './SecondaryFields';
import { useRecording } from './useRecording';

export function OpenDayPanel({ day }: { day: Day }): ReactElement {
  const pausedAtMs = useRecording((state) => state.pausedAtMs);
  const isOffRoute = useStore(useServices().following.store, (state) => state.offRoute !== null);
  // Off the route, the traveller needs the map more than these fields.
  const hasRoomForFields = !useIsShortScreen() || !isOffRoute;
  return (
    <>
      <PanelBody>
        <PanelHeading
          title={`Day ${day.dayNumber}`}
          badge={<DayStateBadge state={day.state} pausedAtMs={pausedAtMs} />}
          trailing={<GpsStatus />}
        />
        <LiveTotals />
        {hasRoomForFields && <SecondaryFields />}
      </PanelBody>
      <RecordControls isPaused={day.state === 'paused'} />
    </>
  );
}

function LiveTotals(): ReactElement {
  const totals = useRecording((state) => state.totals);
  return <TotalsRow totals={totals} size={useIsShortScreen() ? 'medium' : 'large'} hasDividers />;
}
