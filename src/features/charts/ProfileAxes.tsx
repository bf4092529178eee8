import {
  formatDistance,
  getDistanceParts,
  METRES_PER_UNIT,
  SHORT_UNITS,
} from '@core/format/quantity';
import type { ProfileScales } from '@core/track/profileScales';
import { useUnits } from '@features/shell/useSession';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { AxisLabels, LABEL_OFFSET, ValueGrid } from './axes';

/** Altitude grid lines and distance labels in the traveller's units, for use inside an `Svg`. */
export const ProfileAxes = memo(function ProfileAxes({ x, y }: ProfileScales): ReactElement {
  const units = useUnits();
  const [, lengthM = 0] = x.domain();
  const labelY = (y.range()[0] ?? 0) + LABEL_OFFSET;
  return (
    <AxisLabels>
      <ValueGrid x={x} y={y} metresPerUnit={METRES_PER_UNIT[SHORT_UNITS[units]]} />
      <Text x={x(0)} y={labelY}>
        0
      </Text>
      <Text x={x(lengthM / 2)} y={labelY} textAnchor="middle">
        {getDistanceParts(lengthM / 2, units).value}
      </Text>
      <Text x={x(lengthM)} y={labelY} textAnchor="end">
        {formatDistance(lengthM, units)}
      </Text>
    </AxisLabels>
  );
});
