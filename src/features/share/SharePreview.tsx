import { TrackMap } from '@features/map/TrackMap';
import { useTripPhotos } from '@features/photos/useTripPhotos';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { Badge } from '@ui/Badge';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAP_HEIGHT_RATIO = 0.26;

export function SharePreview({ tripId, isOn }: { tripId: string; isOn: boolean }): ReactElement {
  const days = useTripDays(tripId) ?? NO_DAYS;
  const photos = useTripPhotos(tripId);
  const height = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  return (
    <View style={{ height }}>
      <TrackMap days={days} photos={photos} mode="preview" topInset={spacing.lg} />
      <Badge
        label={isOn ? 'What they see' : 'What they would see'}
        icon="eye-outline"
        tone="primary"
        style={styles.badge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
