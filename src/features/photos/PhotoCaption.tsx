import { useAdapters } from '@adapters/AdaptersContext';
import { formatDateTime } from '@core/format/dateTime';
import type { Photo } from '@core/photo/photo';
import { formatDayTitle } from '@features/trips/tripText';
import { useTripDays } from '@features/trips/useTripDays';
import { Text } from '@ui/Text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** When the photo was taken, on its day's clock, and which day that is. */
export function PhotoCaption({ photo }: { photo: Photo }): ReactElement {
  const { clock } = useAdapters();
  const day = useTripDays(photo.tripId)?.find(({ id }) => id === photo.dayId);
  return (
    <View style={styles.caption}>
      <Text variant="bodyStrong" align="center">
        {formatDateTime(photo.takenAtMs, day?.timeZone ?? clock.getTimeZone())}
      </Text>
      {day && (
        <Text variant="secondary" color="textMuted" align="center" numberOfLines={1}>
          {formatDayTitle(day)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
