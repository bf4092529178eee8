import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { fontFamilies, mapColors } from '../tokens';
import { Landscape, TRAIL_PATH } from './Landscape';
import { useLandscapePalette } from './landscapePalette';
import { type TreePlacement, Trees } from './Trees';

const DAY_MARKERS = [
  { cx: 221, cy: 448, r: 12 },
  { cx: 125, cy: 397, r: 11 },
  { cx: 228, cy: 366, r: 10 },
];
const NEAR_TREES: TreePlacement[] = [
  [14, 440, 1.7],
  [44, 460, 1.25],
  [372, 426, 2],
  [338, 442, 1.5],
  [310, 460, 1.1],
];

/** Fills its parent and crops from the top; if wider than tall, from both edges to keep the sky. */
export function SignInIllustration(): ReactElement {
  const palette = useLandscapePalette();
  const [isWide, setIsWide] = useState(false);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) => setIsWide(layout.width > layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 520"
        preserveAspectRatio={isWide ? 'xMidYMid slice' : 'xMidYMax slice'}
      >
        <Landscape />
        <G fill="none" strokeLinecap="round">
          <Path d={TRAIL_PATH} stroke={mapColors.trackCasing} strokeWidth={8} />
          <Path d={TRAIL_PATH} stroke={mapColors.track} strokeWidth={5.2} />
        </G>
        {DAY_MARKERS.map((marker, index) => (
          <G key={marker.cx}>
            <Circle
              {...marker}
              fill={mapColors.marker}
              stroke={mapColors.onMarker}
              strokeWidth={2}
            />
            <SvgText
              x={marker.cx}
              y={marker.cy + 4.5}
              textAnchor="middle"
              fontSize={13}
              fontFamily={fontFamilies[800]}
              fill={mapColors.onMarker}
            >
              {index + 1}
            </SvgText>
          </G>
        ))}
        <Path
          d="M0 436C36 438 66 466 70 520H0ZM390 420C330 426 272 466 250 520H390Z"
          fill={palette.foreground}
        />
        <Trees placements={NEAR_TREES} fill={palette.nearTrees} />
      </Svg>
    </View>
  );
}
