import { range } from 'd3-array';
import { curveBasisClosed, lineRadial } from 'd3-shape';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from './theme';
import type { ColorName } from './tokens';

const VIEW_WIDTH = 390;
const SUMMIT = { x: 286, y: 34 };
const RING_COUNT = 26;
const RING_SPACING = 17;
const ANGLES = range(0, 2 * Math.PI, Math.PI / 24);

/** The phases drift slowly with `ringIndex`, so neighbouring rings differ but never cross. */
function computeRingRadius(ringIndex: number, angle: number): number {
  const distortion =
    0.15 * Math.sin(2 * angle + 3.6 + ringIndex * 0.07) +
    0.09 * Math.sin(3 * angle - ringIndex * 0.16) +
    0.045 * Math.sin(7 * angle + ringIndex * 0.24) +
    0.02 * Math.sin(12 * angle - ringIndex * 0.3);
  return ringIndex * RING_SPACING * (1 + distortion);
}

const drawRing = lineRadial().curve(curveBasisClosed);
const CONTOUR_PATH = range(1, RING_COUNT + 1)
  .map((ringIndex) => drawRing(ANGLES.map((angle) => [angle, computeRingRadius(ringIndex, angle)])))
  .join('');

interface ContourTextureProps {
  height?: number;
  color?: ColorName;
  opacity?: number;
}

/** Contour lines at the top of the parent, behind its later children, fading out downwards. */
export function ContourTexture({
  height = 190,
  color = 'contour',
  opacity = 0.8,
}: ContourTextureProps): ReactElement {
  const gradientId = useId();
  const strokeColor = useColors()[color];
  return (
    <View aria-hidden style={[styles.texture, { height, opacity }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-SUMMIT.x} ${-SUMMIT.y} ${VIEW_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={height - SUMMIT.y}
          >
            <Stop offset={0.2} stopColor={strokeColor} />
            <Stop offset={0.95} stopColor={strokeColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={CONTOUR_PATH} fill="none" stroke={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  texture: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
