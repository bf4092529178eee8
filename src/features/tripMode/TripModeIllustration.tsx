import { Card } from '@ui/Card';
import { useColors } from '@ui/theme';
import { mapColors } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const CONTOUR_PATH =
  'M0 22C60 -6 110 44 180 22S300 0 360 30M0 52C70 20 120 74 190 52S300 34 360 62M0 104C60 84 130 122 200 98S310 84 360 100';
const DAYS = [
  { path: 'M28 88C48 92 52 58 74 62S100 50 118 42', color: mapColors.track },
  { path: 'M238 80C258 86 266 54 288 58S314 40 332 32', color: mapColors.trackAlternate },
];
const PASSIVE_PATH = 'M118 42L158 36L190 66L238 80';
const DAY_BOUNDARIES = [
  { cx: 118, cy: 42 },
  { cx: 238, cy: 80 },
];

/** Two recorded days, joined by trip mode's thin line. */
export function TripModeIllustration(): ReactElement {
  const { mapBackground, mapContour } = useColors();
  return (
    <Card isPadded={false}>
      <View aria-hidden style={[styles.map, { backgroundColor: mapBackground }]}>
        <Svg width="100%" height="100%" viewBox="0 0 360 120">
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={CONTOUR_PATH} stroke={mapContour} />
            <Path d={PASSIVE_PATH} stroke={mapColors.track} strokeWidth={1.5} />
            {DAYS.map(({ path, color }) => (
              <G key={path}>
                <Path d={path} stroke={mapColors.trackCasing} strokeWidth={7} />
                <Path d={path} stroke={color} strokeWidth={4.5} />
              </G>
            ))}
          </G>
          <G fill={mapColors.onMarker} stroke={mapColors.marker} strokeWidth={3}>
            {DAY_BOUNDARIES.map((center) => (
              <Circle key={center.cx} {...center} r={6.5} />
            ))}
          </G>
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { aspectRatio: 3 } });
