import { formatCompassDirection } from '@core/format/compass';
import { formatTimeAgo } from '@core/format/dateTime';
import { formatShortDistance } from '@core/format/quantity';
import { computeBearingDeg, computeDistanceM } from '@core/geometry/geodesic';
import type { Position } from '@core/position';
import { formatNearbyHeadline, type NearbyAlert } from '@core/safety/nearbyAlert';
import type { Units } from '@core/units';
import { useRecording } from '@features/record/useRecording';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useUnits } from '@features/shell/useSession';
import { Banner } from '@ui/Banner';
import { EmptyState } from '@ui/EmptyState';
import { ErrorState } from '@ui/ErrorState';
import { Screen } from '@ui/Screen';
import { Skeleton } from '@ui/Skeleton';
import { Text } from '@ui/Text';
import { radii, spacing } from '@ui/tokens';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SAFETY_LIMITS } from './alertText';
import { EmergencyCallButton } from './EmergencyCallButton';
import { NearbyAlertMap } from './NearbyAlertMap';
import { PositionCard } from './PositionCard';
import { useNowMs } from './useNowMs';

const REFRESH_INTERVAL_MS = 30_000;

function formatLocation(alert: NearbyAlert, ownPosition: Position | null, units: Units): string {
  if (ownPosition && alert.position) {
    const distance = formatShortDistance(computeDistanceM(ownPosition, alert.position), units);
    const direction = formatCompassDirection(computeBearingDeg(ownPosition, alert.position));
    return `${distance} to the ${direction}`;
  }
  return alert.distanceM === null
    ? 'Near you'
    : `${formatShortDistance(alert.distanceM, units)} away`;
}

/** What a pal within 10 km sees of another traveller's alert. */
export function NearbyAlertScreen({ alertId }: { alertId: string }): ReactElement {
  const { nearbyAlerts, recording } = useServices();
  const { alerts, status } = useStore(nearbyAlerts.store);
  const ownPosition = useRecording((state) => state.position);
  const units = useUnits();
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const alert = alerts.find(({ id }) => id === alertId);
  useEffect(() => recording.watchPosition(), [recording]);
  useEffect(() => void nearbyAlerts.refreshAlerts(), [nearbyAlerts, nowMs]);

  if (!alert) {
    return (
      <Screen title="Nearby alert" onBack={navigateBack}>
        {status === 'loading' && <Skeleton height={230} radius={radii.lg} />}
        {status === 'failed' && (
          <ErrorState
            isOffline
            title="We can’t load this alert"
            message="Check your signal and try again."
            onRetry={() => void nearbyAlerts.refreshAlerts()}
          />
        )}
        {status === 'loaded' && (
          <EmptyState
            icon="check-bold"
            tone="accent"
            title="This alert has ended"
            message="There’s nothing more to do, and their position is no longer shared."
            action={{ label: 'Done', onPress: navigateBack }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Nearby alert" onBack={navigateBack} footer={<EmergencyCallButton />}>
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {formatNearbyHeadline(alert)}
        </Text>
        <Text color="textMuted">
          <Text weight={700}>{formatLocation(alert, ownPosition, units)}</Text>
          {alert.position && ' in a straight line'}
        </Text>
        <Text variant="secondary" color="textMuted">
          Raised {formatTimeAgo(alert.occurredAtMs, nowMs)}
        </Text>
      </View>
      {status === 'failed' && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="No signal. This may be out of date."
        />
      )}
      {alert.hasMovedAway && (
        <Banner
          tone="neutral"
          icon="walk"
          title="They’ve moved on from here"
          message="This is the last position we share with people nearby."
        />
      )}
      {alert.position && (
        <>
          <NearbyAlertMap name={alert.name} position={alert.position} ownPosition={ownPosition} />
          <PositionCard position={alert.position} />
        </>
      )}
      <Text variant="secondary" color="textMuted">
        Help only if it’s safe for you. {SAFETY_LIMITS}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
