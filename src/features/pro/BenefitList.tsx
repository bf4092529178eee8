import { Avatar } from '@ui/Avatar';
import type { IconName } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaywallReason } from './openPaywall';

const BENEFITS: { reason: PaywallReason; icon: IconName; title: string; subtitle: string }[] = [
  {
    reason: 'photos',
    icon: 'image-multiple-outline',
    title: 'Unlimited photo import',
    subtitle: 'Go past 20 photos a trip',
  },
  {
    reason: 'tripMode',
    icon: 'map-marker-path',
    title: 'Trip mode on every trip',
    subtitle: 'A low-power line between days',
  },
  {
    reason: 'reel',
    icon: 'movie-open-play-outline',
    title: 'Reels without branding',
    subtitle: 'Just your map and your photos',
  },
  {
    reason: 'stats',
    icon: 'chart-bar',
    title: 'Trip stats',
    subtitle: 'Daily charts, profile and records',
  },
];

/** The benefit that `reason` names comes first and stands out. */
export function BenefitList({ reason }: { reason?: string }): ReactElement {
  const benefits = [
    ...BENEFITS.filter((benefit) => benefit.reason === reason),
    ...BENEFITS.filter((benefit) => benefit.reason !== reason),
  ];
  return (
    <View>
      {benefits.map((benefit) => (
        <ListRow
          key={benefit.reason}
          title={benefit.title}
          subtitle={benefit.subtitle}
          leading={
            <Avatar
              icon={benefit.icon}
              tone={benefit.reason === reason ? 'highlight' : 'accent'}
              size={44}
            />
          }
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs, paddingVertical: 6 } });
