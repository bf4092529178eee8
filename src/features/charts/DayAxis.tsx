import type { ProfileScales } from '@core/track/profileScales';
import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { AxisLabels, LABEL_OFFSET } from './axes';
import { listDayTicks } from './dayScales';

/** Day numbers under the plot, for use inside an `Svg`. */
export function DayAxis({
  dayCount,
  scales,
}: {
  dayCount: number;
  scales: ProfileScales;
}): ReactElement {
  return (
    <AxisLabels>
      {listDayTicks(dayCount, scales).map((dayNumber) => (
        <Text
          key={dayNumber}
          x={scales.x(dayNumber)}
          y={scales.y(0) + LABEL_OFFSET}
          textAnchor="middle"
        >
          {dayNumber}
        </Text>
      ))}
    </AxisLabels>
  );
}
