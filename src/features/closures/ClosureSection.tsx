import type { Closure } from '@core/route/route';
import { useServices } from '@features/shell/ServicesContext';
import type { RouteContent, RouteStatus } from '@state/routes/types';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import type { IconName } from '@ui/Icon';
import { Skeleton } from '@ui/Skeleton';
import { Text } from '@ui/Text';
import { radii, spacing } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ClosureCard } from './ClosureCard';

interface ClosureSectionProps {
  content: RouteContent;
  closures: readonly Closure[];
  onOpen: (closureId: string) => void;
}

export function ClosureSection({ content, closures, onOpen }: ClosureSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Closures
        </Text>
        <Button
          label="Report a closure"
          icon="camera-plus-outline"
          variant="text"
          size="small"
          onPress={() => router.navigate(`/routes/${content.route.id}/report`)}
          style={styles.reportButton}
        />
      </View>
      {closures.map((closure) => (
        <ClosureCard
          key={closure.id}
          content={content}
          closure={closure}
          onPress={() => onOpen(closure.id)}
        />
      ))}
      <ClosureStatus content={content} isEmpty={closures.length === 0} />
    </View>
  );
}

function describeMissingClosures(status: RouteStatus): { icon: IconName; message: string } {
  switch (status) {
    case 'offline':
      return {
        icon: 'cloud-off-outline',
        message: 'New closures will appear when you have signal.',
      };
    case 'loaded':
      return {
        icon: 'cloud-upload-outline',
        message: 'Closures will appear once this route has uploaded.',
      };
    default:
      return { icon: 'alert-outline', message: 'Couldn’t check for new closures.' };
  }
}

/** Says that there are no closures only when the server has just said so. */
function ClosureStatus(props: { content: RouteContent; isEmpty: boolean }): ReactElement | null {
  const { route, hasFetchedClosures } = props.content;
  const { routes } = useServices();
  const status = useStore(routes.store, (state) => state.statusByRouteId[route.id]);
  const isPending = status === undefined || status === 'loading';
  if (!isPending && (status !== 'loaded' || !hasFetchedClosures)) {
    return (
      <Banner
        {...describeMissingClosures(status)}
        tone="neutral"
        action={{ label: 'Retry', onPress: () => void routes.loadRoute(route.id) }}
      />
    );
  }
  if (!props.isEmpty) return null;
  if (isPending) return <Skeleton height={48} radius={radii.lg} />;
  return <Banner icon="check-circle-outline" message="None reported in the last 14 days." />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  reportButton: { marginRight: -spacing.md },
});
