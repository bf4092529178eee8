import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme';
import { mapColors, radii } from '../tokens';
import { useFontScale } from '../useFontScale';
import { Landscape, TRAIL_PATH } from './Landscape';
import { useLandscapePalette } from './landscapePalette';
import { type TreePlacement, Trees } from './Trees';

const MIN_DIAMETER = 88;
const MAX_DIAMETER = 248;
/** What a header, a tab bar and an empty state's text and buttons take of the screen's height. */
const RESERVED_HEIGHT = 524;
const TEXT_HEIGHT = 160;
const MEADOW_TREES: TreePlacement[] = [
  [80, 372, 1.15],
  [102, 370, 0.85],
  [296, 402, 1.3],
  [272, 414, 0.95],
];

/** The landscape in a round frame, with a trail not yet walked. Left out where text needs the room. */
export function EmptyStateIllustration(): ReactElement | null {
  const colors = useColors();
  const palette = useLandscapePalette();
  const freeHeight =
    useWindowDimensions().height - RESERVED_HEIGHT - TEXT_HEIGHT * (useFontScale() - 1);
  if (freeHeight < MIN_DIAMETER) return null;
  const diameter = Math.min(Math.round(freeHeight), MAX_DIAMETER);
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
