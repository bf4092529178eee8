import type { MapMarker } from '@adapters/map';
import { formatCount } from '@core/format/quantity';
import type { Photo } from '@core/photo/photo';
import type { Position } from '@core/position';
import { FullScreenMap } from '@features/map/FullScreenMap';
import { navigateBack } from '@features/shell/navigateBack';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { Button } from '@ui/Button';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { useHaptics } from '@ui/useHaptics';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoPin } from './PhotoPin';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoPlacementProps {
  photo: Photo;
  remainingCount: number;
  onSave: (position: Position) => void;
  /** Gives the position to this photo and to the remaining ones. */
  onSaveAll: (position: Position) => void;
  onSkip: () => void;
}

/** A map on which a tap chooses the photo's position. */
export function PhotoPlacement({
  photo,
  remainingCount,
  onSave,
  onSaveAll,
  onSkip,
}: PhotoPlacementProps): ReactElement {
  const tripDays = useTripDays(photo.tripId) ?? NO_DAYS;
  const insets = useSafeAreaInsets();
  const { surface } = useColors();
  const playHaptic = useHaptics();
  const [choice, setChoice] = useState<{ photoId: string; position: Position }>();
  const chosen = choice?.photoId === photo.id ? choice.position : null;
  const days = useMemo(() => {
    const day = tripDays.find(({ id }) => id === photo.dayId);
    return day ? [day] : tripDays;
  }, [tripDays, photo.dayId]);
  const position = chosen ?? photo.position;
  const markers: MapMarker[] = position
    ? [{ id: 'placement', position, anchor: 'bottom', element: <PhotoPin photo={photo} /> }]
    : [];

  function choosePosition({ lat, lon }: Position): void {
    playHaptic('selection');
    // A map that shows several copies of the world reports longitudes beyond 180.
    setChoice({ photoId: photo.id, position: { lat, lon: lon - 360 * Math.round(lon / 360) } });
  }

  return (
    <View style={[styles.fill, { backgroundColor: surface }]}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
          <FullScreenMap
            content={{
              days,
              center: photo.position ?? undefined,
              markers,
              onPress: choosePosition,
            }}
            onClose={navigateBack}
          />
        </SafeAreaInsetsContext>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={styles.row}>
          <PhotoThumbnail photo={photo} size={84} />
          <View style={styles.fill}>
            <Text role="heading" variant="title">
              {photo.position ? 'Taken here' : 'Where was this?'}
            </Text>
            <Text variant="secondary" color="textMuted">
              {photo.position ? 'Tap the map to move it.' : 'Tap the map where you took it.'}
            </Text>
          </View>
        </View>
        <View style={styles.row}>
          {remainingCount > 0 && <Button label="Skip" variant="tonal" onPress={onSkip} />}
          {photo.position && !chosen ? (
            <Button label="Done" variant="tonal" onPress={navigateBack} style={styles.fill} />
          ) : (
            <Button
              label="Place here"
              icon="map-marker-check-outline"
              isDisabled={!chosen}
              onPress={() => chosen && onSave(chosen)}
              style={styles.fill}
            />
          )}
        </View>
        {remainingCount > 0 && (
          <Button
            label={`Place all ${formatCount(remainingCount + 1)} here`}
            variant="text"
            size="small"
            isDisabled={!chosen}
            onPress={() => chosen && onSaveAll(chosen)}
            style={styles.placeAll}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeAll: { marginVertical: -spacing.sm },
  panel: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
