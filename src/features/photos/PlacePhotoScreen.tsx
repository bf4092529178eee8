import type { MapMarker } from '@adapters/map';
import { formatCount } from '@core/format/quantity';
import { filterByStatus, type Photo } from '@core/photo/photo';
import type { Position } from '@core/position';
import { FullScreenMap } from '@features/map/FullScreenMap';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { Button } from '@ui/Button';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingPhotoScreen } from './MissingPhotoScreen';
import { PhotoPin } from './PhotoPin';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useTripPhotos } from './useTripPhotos';

interface PlacePhotoScreenProps {
  tripId: string;
  /** Without it, the screen goes through all of the trip's unplaced photos. */
  photoId?: string;
}

export function PlacePhotoScreen({ tripId, photoId }: PlacePhotoScreenProps): ReactElement {
  const service = useServices().photos;
  const photos = useTripPhotos(tripId);
  const runAction = useRunAction();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [photo, ...remaining] = photoId
    ? photos.filter(({ id }) => id === photoId)
    : filterByStatus(photos, 'unplaced').filter(({ id }) => !skippedIds.includes(id));
  if (!photo) return <MissingPhotoScreen tripId={tripId} />;

  async function savePosition(target: Photo, position: Position): Promise<void> {
    await service.placePhoto(target, position);
    if (remaining.length === 0) navigateBack();
  }

  return (
    <Placement
      photo={photo}
      remainingCount={remaining.length}
      onSave={(position) => runAction(() => savePosition(photo, position))}
      onSkip={() => setSkippedIds([...skippedIds, photo.id])}
    />
  );
}

interface PlacementProps {
  photo: Photo;
  remainingCount: number;
  onSave: (position: Position) => void;
  onSkip: () => void;
}

function Placement({ photo, remainingCount, onSave, onSkip }: PlacementProps): ReactElement {
  const tripDays = useTripDays(photo.tripId) ?? NO_DAYS;
  const insets = useSafeAreaInsets();
  const { surface } = useColors();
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
  // A map that shows several copies of the world reports longitudes beyond 180.
  const choosePosition = ({ lat, lon }: Position): void =>
    setChoice({ photoId: photo.id, position: { lat, lon: lon - 360 * Math.round(lon / 360) } });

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
              {remainingCount > 0 && ` ${formatCount(remainingCount)} more after this one.`}
            </Text>
          </View>
        </View>
        <View style={styles.row}>
          {remainingCount > 0 && <Button label="Skip" variant="tonal" onPress={onSkip} />}
          <Button
            label="Place here"
            icon="map-marker-check-outline"
            isDisabled={!chosen}
            onPress={() => chosen && onSave(chosen)}
            style={styles.fill}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
