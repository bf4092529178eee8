import { useAdapters } from '@adapters/AdaptersContext';
import { formatDateTime } from '@core/format/dateTime';
import type { Photo } from '@core/photo/photo';
import { formatDayTitle } from '@features/trips/tripText';
import { useTripDays } from '@features/trips/useTripDays';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { spacing, touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlacement } from './photoNavigation';

/** When the photo was taken, on its day's clock, and which day that is. It opens the map. */
export function PhotoCaption({ photo }: { photo: Photo }): ReactElement {
  const { clock } = useAdapters();
  const day = useTripDays(photo.tripId)?.find(({ id }) => id === photo.dayId);
  const time = formatDateTime(photo.takenAtMs, day?.timeZone ?? clock.getTimeZone());
  const title = day && formatDayTitle(day);
  return (
    <Touchable
      aria-label={[time, title, 'Show or move on the map'].filter(Boolean).join('. ')}
      onPress={() => openPlacement(photo.tripId, photo.id)}
      style={styles.caption}
    >
      <Text variant="bodyStrong" align="center">
        {time}
      </Text>
      <View style={styles.link}>
        <Icon name="map-marker-outline" size={16} color="accent" />
        <Text variant="secondaryStrong" color="accent" numberOfLines={1} style={styles.title}>
          {title ?? 'Map'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, justifyContent: 'center', minHeight: touchTarget.minimum },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
