import type { Line } from '@core/geometry/line';
import type { Closure } from '@core/route/route';
import { createRouteOverlay } from '@core/route/routeOverlay';
import { BaseMap } from '@features/map/BaseMap';
import { Card } from '@ui/Card';
import { mapColors } from '@ui/tokens';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { createClosureMarker } from './closureMarker';

const ZOOM = 13;
/** The pin rises from its position, so the position sits below the centre. */
const PADDING = { top: 32, right: 0, bottom: 0, left: 0 };

interface ClosureMapProps {
  lines: readonly Line[];
  closure: Closure;
}

export function ClosureMap({ lines, closure }: ClosureMapProps): ReactElement {
  const { lat, lon } = closure;
  const overlays = useMemo(() => [createRouteOverlay(lines, mapColors, false)], [lines]);
  const camera = useMemo(
    () => ({ center: { lat, lon }, zoom: ZOOM, padding: PADDING }),
    [lat, lon],
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <BaseMap
        overlays={overlays}
        markers={[createClosureMarker(closure)]}
        camera={camera}
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { height: 160 } });
