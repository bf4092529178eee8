import { EMPTY_ROUTE_FILTER } from '@core/route/routeFilter';
import { useRouteImport } from '@features/gpx/useRouteImport';
import { SettingsButton } from '@features/settings/SettingsButton';
import { useServices } from '@features/shell/ServicesContext';
import { Button } from '@ui/Button';
import { Divider } from '@ui/Divider';
import { EmptyState } from '@ui/EmptyState';
import { PullToRefresh } from '@ui/PullToRefresh';
import { Screen } from '@ui/Screen';
import { spacing } from '@ui/tokens';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RouteFilters } from './RouteFilters';
import { RouteListStatus } from './RouteListStatus';
import { ROUTE_THUMBNAIL_SIZE, RouteRow } from './RouteRow';
import { useRouteList } from './useRouteList';

function RowDivider(): ReactElement {
  return <Divider inset={ROUTE_THUMBNAIL_SIZE + spacing.md} />;
}

export function RoutesScreen(): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const followedRouteId = useStore(useServices().following.store, (state) => state.routeId);
  const [filter, setFilter] = useState(EMPTY_ROUTE_FILTER);
  const list = useRouteList(filter, followedRouteId);
  const importRoute = useRouteImport();
  const { refresh } = list;
  // Another screen can have changed the closure counts.
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  function renderEmptyState(): ReactElement {
    if (filter.isMineOnly && filter.search.trim() === '') {
      return (
        <EmptyState
          title="No routes of your own"
          message="Import a GPX file from any route planner. Only you will see it."
          action={{ label: 'Choose a file', icon: 'tray-arrow-down', onPress: importRoute }}
        />
      );
    }
    if (list.status !== 'loaded') return <RouteListStatus list={list} />;
    return (
      <EmptyState
        icon="map-search-outline"
        tone="neutral"
        title="No routes found"
        message="Try another name or place, or import a GPX file."
        action={{ label: 'Show all routes', onPress: () => setFilter(EMPTY_ROUTE_FILTER) }}
      />
    );
  }

  return (
    <Screen
      title="Routes"
      isScrollable={false}
      actions={
        <>
          <Button
            label="Import GPX"
            icon="tray-arrow-down"
            variant="tonal"
            size="small"
            onPress={importRoute}
          />
          <SettingsButton />
        </>
      }
    >
      <RouteFilters filter={filter} list={list} onChange={setFilter} />
      <FlatList
        data={list.routes}
        keyExtractor={(route) => route.id}
        renderItem={({ item }) => (
          <RouteRow
            route={item}
            isFollowed={item.id === followedRouteId}
            onPress={() => router.navigate(`/routes/${item.id}`)}
          />
        )}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={list.routes.length > 0 ? <RouteListStatus list={list} /> : null}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={list.loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingHorizontal: spacing.lg } });
