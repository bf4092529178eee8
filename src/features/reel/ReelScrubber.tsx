import { useColors } from '@ui/theme';
import { radii, touchTarget } from '@ui/tokens';
import { scaleLinear } from 'd3-scale';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DURATION_S = 12;
/** The last frame's time. Seeking to the very end would loop to the first frame. */
const MAX_TIME_S = DURATION_S - 1 / 30;
const THUMB_SIZE = 16;
const TRACK_HEIGHT = 4;

interface ReelScrubberProps {
  timeS: number;
  onSeek: (timeS: number) => void;
  /** Receives true when a finger lands, and false when it lifts. */
  onDragChange: (isDragging: boolean) => void;
}

export function ReelScrubber({ timeS, onSeek, onDragChange }: ReelScrubberProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const x = scaleLinear([0, MAX_TIME_S], [THUMB_SIZE / 2, width - THUMB_SIZE / 2]).clamp(true);
  const seekTo = (event: { x: number }): void => onSeek(x.invert(event.x));
  const gesture = Gesture.Pan()
    .withTestId('reel-scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      onDragChange(true);
      seekTo(event);
    })
    .onUpdate(seekTo)
    .onFinalize(() => onDragChange(false));
  const elapsedS = Math.round(timeS);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Preview position"
        aria-valuemin={0}
        aria-valuemax={DURATION_S}
        aria-valuenow={elapsedS}
        aria-valuetext={`${elapsedS} of ${DURATION_S} seconds`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekTo({ x: x(timeS + (actionName === 'increment' ? 1 : -1)) })
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.area}
      >
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View style={[styles.track, { width: x(timeS), backgroundColor: colors.accent }]} />
        </View>
        <View style={[styles.thumb, { left: x(timeS), backgroundColor: colors.accent }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, height: touchTarget.minimum, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
  },
});
