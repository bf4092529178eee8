import type { Route } from '@core/route/route';
import { EMPTY_ROUTE_FILTER } from '@core/route/routeFilter';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Button } from '@ui/Button';
import { SheetPanel } from '@ui/overlay/SheetPanel';
import { useModalLayer } from '@ui/overlay/useModalLayer';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RouteListStatus } from './RouteListStatus';
import { RouteRow } from './RouteRow';
import { RouteSearchField } from './RouteSearchField';
import { useRouteList } from './useRouteList';

/** A sheet's content is not virtualised. */
const MAX_ROW_COUNT = 20;

interface RoutePickerOptions {
  selectedRouteId: string | null;
  onSelect: (route: Route | null) => void;
}

interface RoutePickerProps extends RoutePickerOptions {
  onImport: () => void;
}

/** Returns a function that opens a sheet for choosing a route, importing one, or choosing none. */
export function useRoutePicker(): (options: RoutePickerOptions) => void {
  const { gpx } = useServices();
  const runAction = useRunAction();
  const openLayer = useModalLayer();
  return ({ selectedRouteId, onSelect }) =>
    openLayer((closeLayer) => (
      <SheetPanel title="Choose a route" onClose={closeLayer}>
        <RoutePicker
          selectedRouteId={selectedRouteId}
          onSelect={(route) => {
            closeLayer();
            onSelect(route);
          }}
          onImport={() => {
            closeLayer();
            runAction(() => gpx.pickRoute(onSelect));
          }}
        />
      </SheetPanel>
    ));
}

function RoutePicker({ selectedRouteId, onSelect, onImport }: RoutePickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const list = useRouteList({ ...EMPTY_ROUTE_FILTER, search }, selectedRouteId);
  // With a constant height, the search field does not move while the results change.
  const minHeight = useWindowDimensions().height * 0.8;
  const hasNoMatch = list.status === 'loaded' && list.routes.length === 0;
  return (
    <View style={[styles.picker, { minHeight }]}>
      <RouteSearchField value={search} onChange={setSearch} />
      <Button
        label="Import a GPX file"
        icon="tray-arrow-down"
        variant="tonal"
        size="medium"
        onPress={onImport}
      />
      {selectedRouteId !== null && (
        <Button
          label="Don’t follow a route"
          icon="close"
          variant="text"
          size="medium"
          onPress={() => onSelect(null)}
        />
      )}
      <RouteListStatus list={list} />
      <View>
        {list.routes.slice(0, MAX_ROW_COUNT).map((route) => (
          <RouteRow
            key={route.id}
            route={route}
            isSelected={route.id === selectedRouteId}
            onPress={() => onSelect(route)}
          />
        ))}
      </View>
      {(hasNoMatch || list.routes.length > MAX_ROW_COUNT) && (
        <Text color="textMuted" align="center">
          {hasNoMatch
            ? 'No routes found. Try another name or place.'
            : 'Search to see more routes.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.sm } });
