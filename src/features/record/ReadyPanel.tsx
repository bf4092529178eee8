import type { Trip } from '@core/trip/trip';
import { NoContactNotice } from '@features/guardian/NoContactNotice';
import { useTripGuardian } from '@features/guardian/useTripGuardian';
import { useServices } from '@features/shell/ServicesContext';
import { DayStateBadge } from '@features/trips/DayStateBadge';
import { TotalsRow } from '@features/trips/TotalsRow';
import { formatTripProgress } from '@features/trips/tripText';
import { useUnits } from '@features/shell/useSession';
import { Button } from '@ui/Button';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GpsStatus } from './GpsStatus';
import { PanelBody } from './PanelBody';
import { PanelHeading } from './PanelHeading';
import { ResumeDayButton } from './ResumeDayButton';
import { useRecording } from './useRecording';
import { useStartDay } from './useStartDay';

/** The panel between two days. It sums up a day that has just ended, and offers to resume it. */
export function ReadyPanel({ trip }: { trip: Trip }): ReactElement {
  const endedDay = useRecording((state) => state.resumableDay);
  const canRecord = useStore(useServices().permissions.store, (state) => state.canRecord);
  const startDay = useStartDay();
  const progress = formatTripProgress(trip, useUnits());
  const hasNotice = Boolean(useTripGuardian(trip.id).confirmed?.noContactDeadlineMs);
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const hasRoomForTotals = !isShortScreen || !hasNotice;
  const gpsStatus = canRecord && <GpsStatus />;
  return (
    <>
      <PanelBody>
        {endedDay ? (
          <>
            <PanelHeading
              title={`Day ${endedDay.dayNumber}`}
              badge={<DayStateBadge state="ended" />}
              trailing={gpsStatus}
              message={isShortScreen ? undefined : progress}
            />
            {hasRoomForTotals && (
              <TotalsRow
                totals={endedDay.totals}
                size={isShortScreen ? 'medium' : 'large'}
                hasDividers
              />
            )}
          </>
        ) : (
          <PanelHeading
            title={trip.name}
            maxTitleLineCount={isShortScreen ? 1 : 2}
            message={progress}
            trailing={gpsStatus}
          />
        )}
        <NoContactNotice tripId={trip.id} />
      </PanelBody>
      <View style={styles.buttons}>
        {endedDay && (
          <ResumeDayButton day={endedDay} isCompact={isLargeText} style={styles.button} />
        )}
        <Button
          label={`Start day ${trip.dayCount + 1}`}
          icon="play"
          onPress={startDay}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
