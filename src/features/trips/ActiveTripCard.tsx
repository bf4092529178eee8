import { useAdapters } from '@adapters/AdaptersContext';
import type { Day, DayState, Trip } from '@core/trip/trip';
import { TrackMap } from '@features/map/TrackMap';
import { useTripPhotos } from '@features/photos/useTripPhotos';
import { Badge } from '@ui/Badge';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextActionButton } from './NextActionButton';
import { TotalsRow } from './TotalsRow';
import { formatTripDates } from './tripText';
import { useCardMapHeight } from './useCardMapHeight';
import { useLiveTripTotals } from './useLiveTotals';
import { NO_DAYS, useTripDays } from './useTripDays';

const DAY_STATE_WORDS: Record<DayState, string> = {
  recording: 'recording',
  paused: 'paused',
  ended: 'done',
};

function formatProgress(trip: Trip, latestDay: Day | undefined): string {
  if (latestDay) return `Day ${latestDay.dayNumber} ${DAY_STATE_WORDS[latestDay.state]}`;
  return trip.dayCount === 0 ? 'Ready to start' : `Day ${trip.dayCount}`;
}

export function ActiveTripCard({ trip }: { trip: Trip }): ReactElement {
  const { clock } = useAdapters();
  const days = useTripDays(trip.id);
  const photos = useTripPhotos(trip.id);
  const totals = useLiveTripTotals(trip, days);
  const mapHeight = useCardMapHeight();
  const latestDay = days?.at(-1);
  const currentPlace = latestDay?.state === 'ended' ? latestDay.endPlace : null;
  const progress = formatProgress(trip, latestDay);
  const isPaused = latestDay?.state === 'paused';
  return (
    <Card isRaised isPadded={false}>
      <Touchable
        aria-label={`${trip.name}, ${progress}`}
        onPress={() => router.navigate(`/trips/${trip.id}`)}
      >
        <View style={{ height: mapHeight }}>
          <TrackMap days={days ?? NO_DAYS} photos={photos} mode="preview" topInset={spacing.xs} />
          <Badge
            label={progress}
            tone="primary"
            icon={isPaused ? 'pause' : undefined}
            hasDot={!isPaused}
            style={styles.badge}
          />
        </View>
        <View style={styles.titleRow}>
          <View style={styles.titleLines}>
            <Text variant="title" weight={800} numberOfLines={2}>
              {trip.name}
            </Text>
            <Text variant="secondary" color="textMuted">
              {formatTripDates(trip, days?.[0]?.timeZone ?? clock.getTimeZone())}
              {currentPlace ? ` · Now in ${currentPlace}` : ''}
            </Text>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      </Touchable>
      <View style={styles.body}>
        <TotalsRow totals={totals} />
        <NextActionButton trip={trip} onOpenRecord={() => router.navigate('/record')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleLines: { flex: 1 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
