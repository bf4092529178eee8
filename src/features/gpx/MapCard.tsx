import type { MapContent } from '@features/map/FullScreenMap';
import { TrackMap } from '@features/map/TrackMap';
import { Card } from '@ui/Card';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

const HEIGHT_RATIO = 0.34;

/** The map of a file's preview. */
export function MapCard({ map }: { map: MapContent }): ReactElement {
  const height = Math.round(useWindowDimensions().height * HEIGHT_RATIO);
  return (
    <Card isPadded={false} style={{ height }}>
      <TrackMap {...map} mode="preview" />
    </Card>
  );
}
