import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme';
import { mapColors, radii } from '../tokens';
import { Landscape, TRAIL_PATH } from './Landscape';
import { useLandscapePalette } from './landscapePalette';
import { type TreePlacement, Trees } from './Trees';

const MAX_DIAMETER = 248;
const MEADOW_TREES: TreePlacement[] = [
  [80, 372, 1.15],
  [102, 370, 0.85],
  [296, 402, 1.3],
  [272, 414, 0.95],
];

/** The landscape in a round frame, with a trail not yet walked. Smaller on a short screen. */
export function EmptyStateIllustration(): ReactElement {
  const colors = useColors();
  const palette = useLandscapePalette();
  const diameter = Math.min(MAX_DIAMETER, Math.round(useWindowDimensions().height * 0.28));
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <View style={styles.clip}>
        <Svg width={diameter} height={diameter} viewBox="24 124 352 352">
          <Landscape />
          <Path
            d={TRAIL_PATH}
            fill="none"
            stroke={mapColors.routeCasing}
            strokeWidth={8}
            strokeLinecap="round"
          />
          <Path
            d={TRAIL_PATH}
            fill="none"
            stroke={mapColors.route}
            strokeWidth={4.5}
            strokeDasharray="10 7"
          />
          <Trees placements={MEADOW_TREES} fill={palette.foreground} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 6, borderWidth: 1, borderRadius: radii.pill },
  clip: { borderRadius: radii.pill, overflow: 'hidden' },
});
