import { decodePolyline } from '@core/geometry/polyline';
import { computeCameraBounds } from '@core/map/cameraBounds';
import { createDaysOverlay } from '@core/map/trackOverlays';
import { createHiddenContentOverlay, traceCircle } from '@core/map/zoneOverlay';
import { BaseMap } from '@features/map/BaseMap';
import { BlankMap } from '@features/map/BlankMap';
import { useMapCamera } from '@features/map/useMapCamera';
import { useTrackGeometry } from '@features/map/useTrackGeometry';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import type { HiddenContent } from '@state/publicPage/types';
import { Badge } from '@ui/Badge';
import { useColors } from '@ui/theme';
import { mapColors, spacing } from '@ui/tokens';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAP_HEIGHT_RATIO = 0.3;

interface HiddenContentMapProps {
  tripId: string;
  hidden: HiddenContent;
}

/** The published track in colour, over the zones and the rest of the recorded track. */
export function HiddenContentMap({ tripId, hidden }: HiddenContentMapProps): ReactElement {
  const { storedDays } = useTrackGeometry(useTripDays(tripId) ?? NO_DAYS);
  const height = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const hiddenColor = useColors().mapLabel;
  const { overlays, bounds } = useMemo(() => {
    const recordedLines = storedDays.flatMap((day) => day.lines);
    const lines = hidden.visibleLines.map(decodePolyline);
    const circles = hidden.zones.map((zone) => traceCircle(zone, zone.radiusM));
    return {
      overlays: [
        createHiddenContentOverlay(circles, recordedLines, hiddenColor),
        createDaysOverlay([{ dayNumber: 1, lines }], mapColors),
      ],
      bounds: computeCameraBounds([...recordedLines, ...lines, ...circles]),
    };
  }, [storedDays, hidden, hiddenColor]);
  const { camera } = useMapCamera({
    position: null,
    bounds,
    hasRail: false,
    topInset: spacing.lg,
    bottomInset: 0,
  });

  return (
    <View style={{ height }}>
      {bounds ? (
        <BaseMap overlays={overlays} markers={[]} camera={camera} isInteractive={false} />
      ) : (
        <BlankMap top={0} bottom={0} />
      )}
      {hidden.zones.length > 0 && (
        <Badge
          label="Hidden inside circles"
          icon="eye-off-outline"
          tone="primary"
          style={styles.badge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
