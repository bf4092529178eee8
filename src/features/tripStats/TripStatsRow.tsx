import type { Trip } from '@core/trip/trip';
import { Badge } from '@ui/Badge';
import { Card } from '@ui/Card';
import { ListRow } from '@ui/ListRow';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

const MAX_SHORT_TRIP_DAY_COUNT = 7;

/** A shortcut to the stats of a trip whose timeline is too long to scroll past. */
export function TripStatsRow({ trip }: { trip: Trip }): ReactElement | null {
  if (trip.dayCount <= MAX_SHORT_TRIP_DAY_COUNT) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="chart-bar"
        title="Charts and records"
        trailing={<Badge label="Pro" tone="accent" />}
        onPress={() => router.navigate(`/trips/${trip.id}/stats`)}
      />
    </Card>
  );
}
