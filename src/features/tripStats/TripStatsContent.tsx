import type { Trip } from '@core/trip/trip';
import { useIsPro } from '@features/pro/usePro';
import { useServices } from '@features/shell/ServicesContext';
import { Banner } from '@ui/Banner';
import { FadeInView } from '@ui/FadeInView';
import { Skeleton } from '@ui/Skeleton';
import { Text } from '@ui/Text';
import { radii } from '@ui/tokens';
import type { ReactElement } from 'react';

import { LockedStatsCard } from './LockedStatsCard';
import { StatsCard } from './StatsCard';
import { useTripStats } from './useTripStats';

export function TripStatsContent({ trip }: { trip: Trip }): ReactElement {
  return useIsPro() ? <UnlockedStats trip={trip} /> : <LockedStatsCard />;
}

function UnlockedStats({ trip }: { trip: Trip }): ReactElement {
  const { tripStats } = useServices();
  const { stats, status } = useTripStats(trip);
  const hasFailed = status === 'offline' || status === 'failed';

  if (stats?.averages) {
    return (
      <>
        <FadeInView>
          <StatsCard stats={stats} />
        </FadeInView>
        {hasFailed && (
          <Text variant="caption" color="textMuted" align="center">
            Saved on this phone, up to day {stats.days.length}. Updates when you are back online.
          </Text>
        )}
      </>
    );
  }
  if (hasFailed) {
    const isOffline = status === 'offline';
    return (
      <Banner
        icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
        tone={isOffline ? 'neutral' : 'warning'}
        message={isOffline ? 'Stats need signal the first time.' : 'Stats could not be loaded.'}
        action={{ label: 'Try again', onPress: () => void tripStats.loadStats(trip.id) }}
      />
    );
  }
  if (!stats) return <Skeleton height={320} radius={radii.lg} />;
  return (
    <Banner
      icon="chart-bar"
      tone="neutral"
      message="Your charts appear once a day’s track has uploaded."
    />
  );
}
