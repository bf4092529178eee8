import { useAdapters } from '@adapters/AdaptersContext';
import type { Trip } from '@core/trip/trip';
import { LineThumbnail } from '@features/charts/LineThumbnail';
import { ListGroupItem } from '@ui/ListGroupItem';
import { ListRow } from '@ui/ListRow';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InlineTotals } from './InlineTotals';
import { formatTripSummary } from './tripText';

const THUMBNAIL_SIZE = 68;

interface TripRowProps {
  trip: Trip;
  isFirst: boolean;
  isLast: boolean;
}

export const TripRow = memo(function TripRow({ trip, ...position }: TripRowProps): ReactElement {
  const timeZone = useAdapters().clock.getTimeZone();
  return (
    <ListGroupItem {...position} dividerInset={THUMBNAIL_SIZE + 2 * spacing.md}>
      <ListRow
        title={trip.name}
        subtitle={formatTripSummary(trip, timeZone)}
        leading={<LineThumbnail lines={trip.thumbnailLines} size={THUMBNAIL_SIZE} />}
        onPress={() => router.navigate(`/trips/${trip.id}`)}
        style={styles.row}
      >
        <InlineTotals totals={trip.totals} names={['distance', 'climb']} />
      </ListRow>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({ row: { paddingLeft: spacing.md, paddingRight: spacing.sm } });
