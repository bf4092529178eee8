import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ScaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

interface ScrubChartProps {
  title: string;
  /** Beside the title: the selected value, or a hint. */
  caption?: { text: string; isSelection: boolean };
  accessibilityLabel: string;
  /** What a screen reader says about `value`. */
  valueText: string;
  /** Maps a value to pixels, and clamps. */
  x: ScaleLinear<number, number>;
  value: number;
  /** How far a screen reader's swipe moves `value`. */
  step: number;
  width: number;
  height: number;
  onSelect: (value: number) => void;
  onWidthChange: (width: number) => void;
  /** The content of the `Svg`. */
  children: ReactNode;
}

/** A titled chart on which a tap, a horizontal drag or a screen reader selects a value. */
export function ScrubChart(props: ScrubChartProps): ReactElement {
  const { title, caption, x, value, step, width, height, onSelect, onWidthChange } = props;
  const [minValue = 0, maxValue = 0] = x.domain();

  const selectAt = (event: { x: number }): void => onSelect(x.invert(event.x));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).onEnd(selectAt),
  );

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const nextValue = value + (nativeEvent.actionName === 'increment' ? step : -step);
    onSelect(Math.min(Math.max(nextValue, minValue), maxValue));
  }

  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <Text variant="secondaryStrong">{title}</Text>
        {caption && (
          <Text
            variant={caption.isSelection ? 'secondaryStrong' : 'secondary'}
            color={caption.isSelection ? 'text' : 'textMuted'}
          >
            {caption.text}
          </Text>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={props.accessibilityLabel}
          aria-valuemin={Math.ceil(minValue)}
          aria-valuemax={Math.round(maxValue)}
          aria-valuenow={Math.round(value)}
          aria-valuetext={props.valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepSelection}
          onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
          style={{ height }}
        >
          {width > 0 && (
            <Svg width={width} height={height}>
              {props.children}
            </Svg>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
