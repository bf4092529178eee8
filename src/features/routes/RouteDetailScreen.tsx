import { createClosureMarker } from '@features/closures/closureMarker';
import { ClosureSection } from '@features/closures/ClosureSection';
import { ClosureSheet } from '@features/closures/ClosureSheet';
import { MapDetailLayout } from '@features/map/MapDetailLayout';
import { useServices } from '@features/shell/ServicesContext';
import type { RouteContent } from '@state/routes/types';
import { Text } from '@ui/Text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FollowButton } from './FollowButton';
import { RouteOverview } from './RouteOverview';
import { RoutePlaceholderScreen } from './RoutePlaceholderScreen';
import { useLoadedRouteContent, useUnexpiredClosures } from './useRouteContent';
import { useRouteMap } from './useRouteMap';
import { useRouteMenuAction } from './useRouteMenuAction';

interface RouteDetailScreenProps {
  routeId: string;
  /** The closure whose sheet is open. It is a route parameter, so that a link can open it. */
  openClosureId?: string;
}

function setOpenClosureId(closureId: string | undefined): void {
  router.setParams({ closureId });
}

export function RouteDetailScreen({
  routeId,
  openClosureId,
}: RouteDetailScreenProps): ReactElement {
  const content = useLoadedRouteContent(routeId);
  return content ? (
    <RouteDetail content={content} openClosureId={openClosureId} />
  ) : (
    <RoutePlaceholderScreen routeId={routeId} />
  );
}

function RouteDetail({
  content,
  openClosureId,
}: {
  content: RouteContent;
  openClosureId?: string;
}): ReactElement {
  const { route, lines, hasFetchedClosures } = content;
  const isFollowed = useStore(useServices().following.store, (state) => state.routeId === route.id);
  const closures = useUnexpiredClosures(content);
  const map = useRouteMap(lines, isFollowed);
  const menuAction = useRouteMenuAction(route);
  const openClosure = closures.find(({ id }) => id === openClosureId);
  const closureMarkers = closures.map((closure) =>
    createClosureMarker(closure, () => setOpenClosureId(closure.id)),
  );
  return (
    <>
      <MapDetailLayout
        title={route.name}
        map={{ ...map, markers: [...map.markers, ...closureMarkers] }}
        menuAction={menuAction}
        footer={<FollowButton route={route} />}
      >
        <RouteOverview
          route={route}
          closureCount={hasFetchedClosures || closures.length > 0 ? closures.length : null}
          isFollowed={isFollowed}
        />
        <ClosureSection content={content} closures={closures} onOpen={setOpenClosureId} />
        {route.attribution !== null && (
          <Text variant="caption" color="textMuted">
            {route.attribution}
          </Text>
        )}
      </MapDetailLayout>
      {openClosure && (
        <ClosureSheet
          content={content}
          closure={openClosure}
          onClose={() => setOpenClosureId(undefined)}
        />
      )}
    </>
  );
}
