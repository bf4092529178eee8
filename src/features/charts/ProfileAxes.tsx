import {
  formatCount,
  formatDistance,
  getDistanceParts,
  METRES_PER_UNIT,
  SHORT_UNITS,
} from '@core/format/quantity';
import { useUnits } from '@features/shell/useSession';
import { useColors } from '@ui/theme';
import { fontFamilies, typography } from '@ui/tokens';
import { ticks } from 'd3-array';
import { Fragment, memo, type ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

import type { ProfileScales } from '@core/track/profileScales';

/** The space that the labels need to the left of the plot, and under it. */
export const AXIS_MARGINS = { left: 46, bottom: 20 };
const ALTITUDE_TICK_COUNT = 3;

/** Altitude grid lines and distance labels in the traveller's units, for use inside an `Svg`. */
export const ProfileAxes = memo(function ProfileAxes({ x, y }: ProfileScales): ReactElement {
  const units = useUnits();
  const colors = useColors();
  const metresPerUnit = METRES_PER_UNIT[SHORT_UNITS[units]];
  const [minAltM = 0, maxAltM = 0] = y.domain();
  const [, lengthM = 0] = x.domain();
  const labelY = y(minAltM) + 16;
  return (
    <G
      fill={colors.textMuted}
      fontFamily={fontFamilies[500]}
      fontSize={typography.caption.fontSize}
    >
      {ticks(minAltM / metresPerUnit, maxAltM / metresPerUnit, ALTITUDE_TICK_COUNT).map((tick) => {
        const tickY = y(tick * metresPerUnit);
        return (
          <Fragment key={tick}>
            <Line
              x1={x(0)}
              x2={x(lengthM)}
              y1={tickY}
              y2={tickY}
              stroke={colors.divider}
              strokeDasharray="3 3"
            />
            <Text x={x(0) - 6} y={tickY + 4} textAnchor="end">
              {formatCount(tick)}
            </Text>
          </Fragment>
        );
      })}
      <Text x={x(0)} y={labelY}>
        0
      </Text>
      <Text x={x(lengthM / 2)} y={labelY} textAnchor="middle">
        {getDistanceParts(lengthM / 2, units).value}
      </Text>
      <Text x={x(lengthM)} y={labelY} textAnchor="end">
        {formatDistance(lengthM, units)}
      </Text>
    </G>
  );
});
