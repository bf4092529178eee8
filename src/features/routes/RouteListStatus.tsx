import { Banner } from '@ui/Banner';
import { ErrorState } from '@ui/ErrorState';
import { Skeleton } from '@ui/Skeleton';
import { radii, spacing } from '@ui/tokens';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTE_THUMBNAIL_SIZE } from './RouteRow';
import type { RouteList } from './useRouteList';

const SKELETON_ROW_COUNT = 5;

/** The loading or failure state of a list: a banner beside stored routes, or else the full state. */
export function RouteListStatus({ list }: { list: RouteList }): ReactElement | null {
  const { routes, status } = list;
  const refreshList = (): void => void list.refresh();
  const isOffline = status === 'offline';
  const title = isOffline ? 'You’re offline' : 'Couldn’t load the routes';
  if (status === 'loaded') return null;
  if (status === 'loading') return routes.length === 0 ? <RouteSkeletons /> : null;
  if (routes.length > 0) {
    return (
      <Banner
        icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
        tone="neutral"
        title={title}
        message="Routes you’ve opened or imported still work."
        action={{ label: 'Retry', onPress: refreshList }}
        style={styles.banner}
      />
    );
  }
  const message = isOffline
    ? 'The library needs signal. You can still import a GPX file and follow it.'
    : 'Something went wrong at our end.';
  return <ErrorState isOffline={isOffline} title={title} message={message} onRetry={refreshList} />;
}

function RouteSkeletons(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading routes">
      {range(SKELETON_ROW_COUNT).map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={ROUTE_THUMBNAIL_SIZE} width={ROUTE_THUMBNAIL_SIZE} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton height={18} width="70%" />
            <Skeleton height={14} width="50%" />
            <Skeleton height={14} width="30%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
