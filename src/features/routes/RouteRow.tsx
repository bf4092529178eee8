import { formatCountWithNoun, formatQuantity } from '@core/format/quantity';
import { formatRouteOrigin, getRouteDistanceParts } from '@core/route/routeText';
import { LineThumbnail } from '@features/charts/LineThumbnail';
import { useUnits } from '@features/shell/useSession';
import type { ListedRoute } from '@state/routes/types';
import { Badge } from '@ui/Badge';
import { Icon, type IconName } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { mapColors, spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const ROUTE_THUMBNAIL_SIZE = 72;

const ACTIVITY_ICONS = { walking: 'hiking', cycling: 'bike' } satisfies Record<string, IconName>;

interface RouteRowProps {
  route: ListedRoute;
  isFollowed?: boolean;
  /** Given in a picker, where the row shows a tick or nothing instead of a chevron. */
  isSelected?: boolean;
  onPress: () => void;
}

export function RouteRow({ route, isFollowed, isSelected, onPress }: RouteRowProps): ReactElement {
  const length = getRouteDistanceParts(route.lengthM, route.isOverview, useUnits());
  const isLargeText = useIsLargeText();
  const icon = route.activity ? ACTIVITY_ICONS[route.activity] : 'map-marker-distance';
  return (
    <ListRow
      title={route.name}
      subtitle={formatRouteOrigin(route)}
      leading={
        <LineThumbnail
          lines={route.thumbnailLines}
          color={mapColors.route}
          casingColor={mapColors.routeCasing}
          size={ROUTE_THUMBNAIL_SIZE}
        />
      }
      trailing={isSelected && <Icon name="check-circle" color="accent" />}
      hasChevron={isSelected === undefined && !isLargeText}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.facts}>
        <View style={styles.length}>
          <Icon name={icon} size={16} color="textMuted" />
          <Text variant="secondaryStrong">{formatQuantity(length)}</Text>
        </View>
        {isFollowed && <Badge label="Following" icon="navigation-variant" />}
        {route.closureCount > 0 && (
          <Badge
            label={formatCountWithNoun(route.closureCount, 'closure')}
            tone="warning"
            icon="alert-outline"
          />
        )}
        {route.isOverview && <Badge label="Overview line" tone="neutral" />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 10 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  length: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
