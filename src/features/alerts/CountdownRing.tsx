import { PROMPT_DURATION_MS } from '@core/safety/alert';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useNowMs } from './useNowMs';

const STROKE_RATIO = 0.07;

/** Empties as `deadlineMs` approaches. */
export function CountdownRing({
  deadlineMs,
  size,
}: {
  deadlineMs: number;
  size: number;
}): ReactElement {
  const colors = useColors();
  const remainingMs = Math.min(Math.max(deadlineMs - useNowMs(1000), 0), PROMPT_DURATION_MS);
  const remainingS = Math.ceil(remainingMs / 1000);
  const [minutes, seconds] = [Math.floor(remainingS / 60), remainingS % 60];
  const center = size / 2;
  const strokeWidth = size * STROKE_RATIO;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  return (
    <View
      accessible
      role="timer"
      aria-label={`${minutes} min ${seconds} s to answer`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill={colors.surface} stroke={colors.surfaceVariant} />
          <Circle
            {...circle}
            fill="none"
            stroke={colors.warning}
            strokeLinecap="round"
            strokeDasharray={[(circumference * remainingMs) / PROMPT_DURATION_MS, circumference]}
          />
        </Svg>
      </View>
      <Text
        weight={800}
        allowFontScaling={false}
        style={{ fontSize: size * 0.29, lineHeight: size * 0.33 }}
      >
        {minutes}:{String(seconds).padStart(2, '0')}
      </Text>
      <Text variant="label" color="textMuted" allowFontScaling={false}>
        To answer
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
