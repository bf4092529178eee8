import type { Route } from '@core/route/route';
import { SelectField } from '@ui/SelectField';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useRoutePicker } from './useRoutePicker';

interface RouteFieldProps {
  route: Route | null;
  onChange: (route: Route | null) => void;
}

function describeFollowing(route: Route | null): string {
  if (!route) return 'Optional. You can choose or change it later.';
  return route.isOverview
    ? 'An overview line: it shows on your map, but gives no nudges.'
    : 'It shows on your map, and you get a nudge if you leave it.';
}

export function RouteField({ route, onChange }: RouteFieldProps): ReactElement {
  const openPicker = useRoutePicker();
  return (
    <SelectField
      label="Route"
      icon="map-outline"
      value={route?.name ?? 'No route'}
      hint={describeFollowing(route)}
      onPress={() => {
        Keyboard.dismiss();
        openPicker({ selectedRouteId: route?.id ?? null, onSelect: onChange });
      }}
    />
  );
}
