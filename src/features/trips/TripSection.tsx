import { useAdapters } from '@adapters/AdaptersContext';
import type { Trip } from '@core/trip/trip';
import { LineThumbnail } from '@features/charts/LineThumbnail';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InlineTotals } from './InlineTotals';
import { formatTripSummary } from './tripText';

const THUMBNAIL_SIZE = 68;

interface TripSectionProps {
  label: string;
  trips: readonly Trip[];
}

/** A labelled group of trip rows, or nothing when there are no trips. */
export function TripSection({ label, trips }: TripSectionProps): ReactElement | null {
  const timeZone = useAdapters().clock.getTimeZone();
  if (trips.length === 0) return null;
  return (
    <Section label={label}>
      <ListGroup dividerInset={THUMBNAIL_SIZE + 2 * spacing.md}>
        {trips.map((trip) => (
          <ListRow
            key={trip.id}
            title={trip.name}
            subtitle={formatTripSummary(trip, timeZone)}
            leading={<LineThumbnail lines={trip.thumbnailLines} size={THUMBNAIL_SIZE} />}
            onPress={() => router.navigate(`/trips/${trip.id}`)}
            style={styles.row}
          >
            <InlineTotals totals={trip.totals} names={['distance', 'climb']} />
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.md, paddingRight: spacing.sm } });
