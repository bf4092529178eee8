import type { Photo } from '@core/photo/photo';
import type { Trip } from '@core/trip/trip';
import { GalleryLink } from '@features/photos/GalleryLink';
import { DayOrderButton } from '@features/trips/DayOrderButton';
import type { DayOrder } from '@features/trips/useDayOrder';
import { Chip } from '@ui/Chip';
import { Text } from '@ui/Text';
import { spacing, touchTarget } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface DaysHeadingProps {
  trip: Trip;
  photos: readonly Photo[];
  order: DayOrder;
}

/** The timeline's title. A long timeline adds its order and a link to the stats that follow it. */
export function DaysHeading({ trip, photos, order }: DaysHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text role="heading" variant="title">
          Days
        </Text>
        <DayOrderButton order={order} />
      </View>
      {order.isLongTrip && (
        <Chip
          icon="chart-bar"
          label="Stats"
          onPress={() => router.navigate(`/trips/${trip.id}/stats`)}
        />
      )}
      <GalleryLink photos={photos} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -spacing.sm,
  },
  title: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget.minimum,
  },
});
