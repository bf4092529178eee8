import { useColors } from '@ui/theme';
import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';

const RADIUS = 6;
/** The space that the cursor needs around the plot. */
export const CURSOR_MARGIN = RADIUS + 2;

/** Marks the selected point with a dot on a vertical line, for use inside an `Svg`. */
export function ChartCursor({
  x,
  y,
  bottom,
}: {
  x: number;
  y: number;
  bottom: number;
}): ReactElement {
  const colors = useColors();
  return (
    <>
      <Line x1={x} x2={x} y2={bottom} stroke={colors.text} />
      <Circle cx={x} cy={y} r={RADIUS} fill={colors.text} stroke={colors.surface} strokeWidth={2} />
    </>
  );
}
