import { decodePolyline } from '@core/geometry/polyline';
import { fitLinesToSquare } from '@core/map/lineFitting';
import type { PixelPoint } from '@core/map/projection';
import { useColors } from '@ui/theme';
import { mapColors, radii } from '@ui/tokens';
import { range } from 'd3-array';
import { curveBasisClosed, line, lineRadial } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

const VIEW_SIZE = 68;
const PADDING = 11;
const RING_RADII = range(7, 90, 9);
const RING_ANGLES = range(0, 2 * Math.PI, Math.PI / 6);

const drawRing = lineRadial().curve(curveBasisClosed).digits(1);
const CONTOUR_PATH = RING_RADII.map((radius) =>
  drawRing(
    RING_ANGLES.map((angle) => [angle, radius * (1 + 0.16 * Math.sin(3 * angle + radius / 30))]),
  ),
).join('');

const drawLine = line<PixelPoint>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

interface LineThumbnailProps {
  /** Encoded polylines. */
  lines: readonly string[];
  color?: string;
  casingColor?: string;
  size?: number;
}

/** A line over contours. It needs no tiles, so it is the same offline. */
export const LineThumbnail = memo(function LineThumbnail({
  lines,
  color = mapColors.track,
  casingColor = mapColors.trackCasing,
  size = VIEW_SIZE,
}: LineThumbnailProps): ReactElement {
  const { mapBackground, mapContour } = useColors();
  const fittedLines = fitLinesToSquare(lines.map(decodePolyline), VIEW_SIZE, PADDING);
  const path = fittedLines.map((points) => drawLine(points)).join('');
  // The contours turn with the line's data, so that neighbouring rows differ.
  const contourAngle = (path.length * 47) % 360;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: mapBackground }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={CONTOUR_PATH}
            stroke={mapContour}
            transform={`rotate(${contourAngle} 34 34) translate(18 20)`}
          />
          <Path d={path} stroke={casingColor} strokeWidth={4.5} />
          <Path d={path} stroke={color} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { borderRadius: radii.md, overflow: 'hidden' } });
