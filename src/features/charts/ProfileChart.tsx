import { formatAltitude, formatDistance, SHORT_UNITS } from '@core/format/quantity';
import type { Profile } from '@core/track/profile';
import { useUnits } from '@features/shell/useSession';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { scaleLinear } from 'd3-scale';
import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { ProfileArea } from './ProfileArea';
import { AXIS_MARGINS, ProfileAxes } from './ProfileAxes';
import { createProfileScales } from '@core/track/profileScales';

const HEIGHT = 132;
const PLOT_BOTTOM = HEIGHT - AXIS_MARGINS.bottom;
const CURSOR_RADIUS = 6;
const CURSOR_MARGIN = CURSOR_RADIUS + 2;
const ACCESSIBILITY_STEP_COUNT = 20;

interface ProfileChartProps {
  /** At least two samples. */
  profile: Profile;
  color: string;
  selectedDistanceM: number | null;
  onSelect: (distanceM: number) => void;
}

/** An elevation profile with axes, on which a tap or a horizontal drag selects a distance. */
export function ProfileChart({
  profile,
  color,
  selectedDistanceM,
  onSelect,
}: ProfileChartProps): ReactElement {
  const units = useUnits();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const scales = useMemo(
    () =>
      createProfileScales(profile, {
        left: AXIS_MARGINS.left,
        right: width - CURSOR_MARGIN,
        top: CURSOR_MARGIN,
        bottom: PLOT_BOTTOM,
      }),
    [profile, width],
  );
  const getAltM = useMemo(
    () =>
      scaleLinear(
        profile.map(([distanceM]) => distanceM),
        profile.map(([, altM]) => altM),
      ).clamp(true),
    [profile],
  );
  const { x, y } = scales;
  const [, lengthM = 0] = x.domain();
  const cursorM = selectedDistanceM ?? 0;
  const readout = `${formatAltitude(getAltM(cursorM), units)} at ${formatDistance(cursorM, units)}`;

  const selectAt = (event: { x: number }): void => onSelect(x.invert(event.x));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).onEnd(selectAt),
  );

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextM = cursorM + (direction * lengthM) / ACCESSIBILITY_STEP_COUNT;
    onSelect(Math.min(Math.max(nextM, 0), lengthM));
  }

  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <Text variant="secondaryStrong">Altitude, {SHORT_UNITS[units]}</Text>
        {selectedDistanceM === null ? (
          <Text variant="secondary" color="textMuted">
            Drag to explore
          </Text>
        ) : (
          <Text variant="secondaryStrong">{readout}</Text>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Elevation profile"
          aria-valuemin={0}
          aria-valuemax={Math.round(lengthM)}
          aria-valuenow={Math.round(cursorM)}
          aria-valuetext={readout}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepSelection}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              <ProfileAxes {...scales} />
              <ProfileArea profile={profile} scales={scales} color={color} />
              {selectedDistanceM !== null && (
                <>
                  <Line x1={x(cursorM)} x2={x(cursorM)} y2={PLOT_BOTTOM} stroke={colors.text} />
                  <Circle
                    cx={x(cursorM)}
                    cy={y(getAltM(cursorM))}
                    r={CURSOR_RADIUS}
                    fill={colors.text}
                    stroke={colors.surface}
                    strokeWidth={2}
                  />
                </>
              )}
            </Svg>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  plot: { height: HEIGHT },
});
