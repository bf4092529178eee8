import { useAdapters } from '@adapters/AdaptersContext';
import { formatDate } from '@core/format/dateTime';
import { findOverlappingDay, formatPastDayTimes, type PastDay } from '@core/gpx/pastDay';
import { selectTimeZone } from '@core/gpx/pastDayTimeZone';
import { computeCameraBounds } from '@core/map/cameraBounds';
import { createRouteOverlay } from '@core/route/routeOverlay';
import { buildTrackLines } from '@core/track/trackLines';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { DetailHeading } from '@features/trips/DetailHeading';
import { TotalsRow } from '@features/trips/TotalsRow';
import { NO_DAYS } from '@features/trips/useTripDays';
import { getAllDays } from '@state/routes/allDays';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Screen } from '@ui/Screen';
import { mapColors } from '@ui/tokens';
import { useHaptics } from '@ui/useHaptics';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { GpxReaderScreen } from './GpxReaderScreen';
import { MapCard } from './MapCard';
import { usePastDayImport } from './usePastDayImport';

const TITLE = 'Add a past day';
const TRACK_COLORS = { route: mapColors.track, routeCasing: mapColors.trackCasing };

export function PastDayScreen({ tripId }: { tripId: string }): ReactElement {
  return (
    <GpxReaderScreen
      title={TITLE}
      errorTitle="This file can’t be added as a day"
      reader={useServices().gpx.pastDayReader}
      renderResult={(pastDay) => <PastDayPreview tripId={tripId} pastDay={pastDay} />}
    />
  );
}

function PastDayPreview({ tripId, pastDay }: { tripId: string; pastDay: PastDay }): ReactElement {
  const { gpx, trips } = useServices();
  const { clock } = useAdapters();
  const playHaptic = useHaptics();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const importPastDay = usePastDayImport(tripId);
  const [isSaving, setIsSaving] = useState(false);
  const days = useStore(trips.store, (state) => getAllDays(state, tripId));
  const { points, totals, startedAtMs } = pastDay;
  const timeZone = selectTimeZone(pastDay, days ?? [], clock.getTimeZone());
  // Once saved, the day overlaps itself.
  const overlappingDay = days && !isSaving ? findOverlappingDay(days, pastDay) : undefined;
  const map = useMemo(() => {
    const lines = buildTrackLines(points);
    const overlay = createRouteOverlay(lines, TRACK_COLORS, false);
    return { days: NO_DAYS, bounds: computeCameraBounds(lines), overlays: [overlay] };
  }, [points]);

  async function addDay(): Promise<void> {
    setIsSaving(true);
    try {
      await gpx.addPastDay(tripId, pastDay);
    } catch (error) {
      setIsSaving(false);
      throw error;
    }
    navigateBack();
    playHaptic('success');
    showSnackbar('Day added', { label: 'Add another', onPress: importPastDay });
  }

  return (
    <Screen
      title={TITLE}
      onClose={navigateBack}
      footer={
        overlappingDay ? (
          <Button
            label="Choose another file"
            onPress={() => runAction(gpx.pastDayReader.pickDocument)}
          />
        ) : (
          <Button
            label="Add day"
            isDisabled={!days}
            isLoading={isSaving}
            onPress={() => runAction(addDay)}
          />
        )
      }
    >
      {overlappingDay && (
        <Banner
          icon="calendar-alert"
          tone="warning"
          title={`Day ${overlappingDay.dayNumber} already covers this time`}
          message="To use this recording instead, delete that day first."
        />
      )}
      {!days && (
        <Banner
          icon="cloud-off-outline"
          tone="warning"
          message="This trip’s days aren’t on this phone yet. Try again when you have signal."
          action={{ label: 'Retry', onPress: () => void trips.loadTrip(tripId) }}
        />
      )}
      <MapCard map={map} />
      <DetailHeading
        title={formatDate(startedAtMs, timeZone)}
        subtitle={formatPastDayTimes(pastDay, timeZone)}
      />
      <Card>
        <TotalsRow totals={totals} hasDividers />
      </Card>
    </Screen>
  );
}
