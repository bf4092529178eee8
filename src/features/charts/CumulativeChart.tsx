import { formatQuantity } from '@core/format/quantity';
import type { Profile } from '@core/track/profile';
import { mapColors } from '@ui/tokens';
import { type ReactElement, useMemo, useState } from 'react';

import { AXIS_MARGINS, DAY_AXIS_RIGHT_MARGIN, ValueGrid } from './axes';
import { ChartCursor, CURSOR_MARGIN } from './ChartCursor';
import { DayAxis } from './DayAxis';
import { createDayScales, type DaySeries, formatDayValue, roundToDay } from './dayScales';
import { ProfileArea } from './ProfileArea';
import { ScrubChart } from './ScrubChart';

const HEIGHT = 120;
const PLOT_BOTTOM = HEIGHT - AXIS_MARGINS.bottom;

/** A running total at the end of each day, rising from zero. */
export function CumulativeChart({ series }: { series: DaySeries }): ReactElement {
  const { name, valuesM, metresPerUnit, getParts } = series;
  const [width, setWidth] = useState(0);
  const [selectedDay, setSelectedDay] = useState<number | null>(null);
  const samples = useMemo(
    (): Profile => [0, ...valuesM].map((valueM, dayNumber) => [dayNumber, valueM]),
    [valuesM],
  );
  const scales = useMemo(
    () =>
      createDayScales(series, [0, series.valuesM.length], {
        left: AXIS_MARGINS.left,
        right: width - DAY_AXIS_RIGHT_MARGIN,
        top: CURSOR_MARGIN,
        bottom: PLOT_BOTTOM,
      }),
    [series, width],
  );
  const dayNumber = roundToDay(selectedDay ?? valuesM.length, series);
  const valueM = valuesM[dayNumber - 1] ?? 0;
  const readout = formatDayValue(series, dayNumber);
  const isSelection = selectedDay !== null;
  return (
    <ScrubChart
      title={`${name}, ${getParts(0).unit}`}
      caption={{ text: isSelection ? readout : formatQuantity(getParts(valueM)), isSelection }}
      accessibilityLabel={name}
      valueText={readout}
      x={scales.x}
      value={dayNumber}
      step={1}
      width={width}
      height={HEIGHT}
      onSelect={setSelectedDay}
      onWidthChange={setWidth}
    >
      <ValueGrid {...scales} metresPerUnit={metresPerUnit} />
      <DayAxis dayCount={valuesM.length} scales={scales} />
      <ProfileArea profile={samples} scales={scales} color={mapColors.track} />
      {isSelection && (
        <ChartCursor x={scales.x(dayNumber)} y={scales.y(valueM)} bottom={PLOT_BOTTOM} />
      )}
    </ScrubChart>
  );
}
