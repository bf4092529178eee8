import { formatCount, formatCountWithNoun } from '@core/format/quantity';
import type { DayKey } from '@core/trip/trip';
import { PROFILE_THUMBNAIL_HEIGHT } from '@features/charts/ProfileThumbnail';
import { Text } from '@ui/Text';
import { mediaColors, spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { useLoadedPhotos } from './useTripPhotos';

const THUMBNAIL_COUNT = 2;

/** A day's first photos in the trip's timeline, and how many more it has. */
export function TimelinePhotos({ day }: { day: DayKey }): ReactElement | null {
  const photos = useLoadedPhotos(day.tripId).filter(({ dayId }) => dayId === day.id);
  if (photos.length === 0) return null;
  const hiddenCount = photos.length - THUMBNAIL_COUNT;
  return (
    <View role="img" aria-label={formatCountWithNoun(photos.length, 'photo')} style={styles.row}>
      {photos.slice(0, THUMBNAIL_COUNT).map((photo, index) => (
        <PhotoThumbnail key={photo.id} photo={photo} size={PROFILE_THUMBNAIL_HEIGHT}>
          {index === THUMBNAIL_COUNT - 1 && hiddenCount > 0 && (
            <View style={[StyleSheet.absoluteFill, styles.scrim]}>
              <Text variant="bodyStrong" style={styles.count}>
                +{formatCount(hiddenCount)}
              </Text>
            </View>
          )}
        </PhotoThumbnail>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: mediaColors.scrim },
  count: { color: mediaColors.onScrim },
});
