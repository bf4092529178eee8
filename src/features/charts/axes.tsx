import { formatCount } from '@core/format/quantity';
import { useColors } from '@ui/theme';
import { fontFamilies, typography } from '@ui/tokens';
import { ticks } from 'd3-array';
import type { ScaleLinear } from 'd3-scale';
import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

/** The space that the labels need to the left of the plot, and under it. */
export const AXIS_MARGINS = { left: 46, bottom: 20 };
/** Room for the last label of a day axis. */
export const DAY_AXIS_RIGHT_MARGIN = 12;
/** From the plot's lower edge to the baseline of the labels under it. */
export const LABEL_OFFSET = 16;
const TICK_COUNT = 3;

/** Gives the `Text` elements inside it the style of an axis label. */
export function AxisLabels({ children }: PropsWithChildren): ReactElement {
  return (
    <G
      fill={useColors().textMuted}
      fontFamily={fontFamilies[500]}
      fontSize={typography.caption.fontSize}
    >
      {children}
    </G>
  );
}

interface ValueGridProps {
  x: ScaleLinear<number, number>;
  /** Metres to pixels. */
  y: ScaleLinear<number, number>;
  metresPerUnit: number;
}

/** Horizontal lines at round values of the traveller's unit, with their labels. */
export function ValueGrid({ x, y, metresPerUnit }: ValueGridProps): ReactElement {
  const colors = useColors();
  const [minM = 0, maxM = 0] = y.domain();
  const [left = 0, right = 0] = x.range();
  return (
    <AxisLabels>
      {ticks(minM / metresPerUnit, maxM / metresPerUnit, TICK_COUNT).map((tick) => {
        const tickY = y(tick * metresPerUnit);
        return (
          <Fragment key={tick}>
            <Line
              x1={left}
              x2={right}
              y1={tickY}
              y2={tickY}
              stroke={colors.divider}
              strokeDasharray="3 3"
            />
            <Text x={left - 6} y={tickY + 4} textAnchor="end">
              {Number.isInteger(tick) ? formatCount(tick) : String(tick)}
            </Text>
          </Fragment>
        );
      })}
    </AxisLabels>
  );
}
