import { getDayColor } from '@core/map/trackOverlays';
import type { ProfileScales } from '@core/track/profileScales';
import { useColors, useIsDark } from '@ui/theme';
import { mapColors } from '@ui/tokens';
import { useHaptics } from '@ui/useHaptics';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { AXIS_MARGINS, AxisLabels, DAY_AXIS_RIGHT_MARGIN, ValueGrid } from './axes';
import { DayAxis } from './DayAxis';
import { createDayScales, type DaySeries, formatDayValue, roundToDay } from './dayScales';
import { ScrubChart } from './ScrubChart';

const HEIGHT = 112;
const PLOT_TOP = 18;
/** A short trip leaves room for its coming days instead of drawing one huge bar. */
const MIN_SLOT_COUNT = 3;
const MIN_LABELLED_SLOT_PX = 35;
/** Narrower bars have no room for an outline, which the alternate colour needs. */
const MIN_OUTLINED_SLOT_PX = 8;
const BAR_RATIO = 0.78;

/** A bar for each day. Bars carry their values if those fit; otherwise a drag reads them out. */
export function DayBarChart({ series }: { series: DaySeries }): ReactElement {
  const colors = useColors();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(0);
  const [selectedDay, setSelectedDay] = useState<number | null>(null);
  const slotCount = Math.max(series.valuesM.length, MIN_SLOT_COUNT);
  const hasLabels = width / slotCount >= MIN_LABELLED_SLOT_PX;
  const scales = useMemo(
    () =>
      createDayScales(series, [0.5, slotCount + 0.5], {
        left: hasLabels ? 0 : AXIS_MARGINS.left,
        right: hasLabels ? width : width - DAY_AXIS_RIGHT_MARGIN,
        top: PLOT_TOP,
        bottom: HEIGHT - AXIS_MARGINS.bottom,
      }),
    [series, slotCount, hasLabels, width],
  );
  const dayNumber = roundToDay(selectedDay ?? 1, series);
  const readout = formatDayValue(series, dayNumber);
  const isSelection = selectedDay !== null && !hasLabels;

  function selectDay(value: number): void {
    if (!hasLabels && roundToDay(value, series) !== dayNumber) playHaptic('selection');
    setSelectedDay(value);
  }

  return (
    <ScrubChart
      title={`${series.name}, ${series.getParts(0).unit}`}
      caption={
        hasLabels ? undefined : { text: isSelection ? readout : 'Drag to explore', isSelection }
      }
      accessibilityLabel={series.name}
      valueText={readout}
      x={scales.x}
      value={dayNumber}
      step={1}
      width={width}
      height={HEIGHT}
      onSelect={selectDay}
      onWidthChange={setWidth}
    >
      <Bars series={series} scales={scales} hasLabels={hasLabels} />
      {isSelection && <Rect {...getBarShape(series, scales, dayNumber)} fill={colors.text} />}
    </ScrubChart>
  );
}

function getBarShape(
  { valuesM }: DaySeries,
  { x, y }: ProfileScales,
  dayNumber: number,
): { x: number; y: number; width: number; height: number; rx: number } {
  const width = (x(2) - x(1)) * BAR_RATIO;
  const top = y(valuesM[dayNumber - 1] ?? 0);
  return {
    x: x(dayNumber) - width / 2,
    y: top,
    width,
    height: y(0) - top,
    rx: Math.min(width / 4, 4),
  };
}

interface BarsProps {
  series: DaySeries;
  scales: ProfileScales;
  hasLabels: boolean;
}

const Bars = memo(function Bars({ series, scales, hasLabels }: BarsProps): ReactElement {
  const isDark = useIsDark();
  const { x, y } = scales;
  const isWide = x(2) - x(1) >= MIN_OUTLINED_SLOT_PX;
  return (
    <>
      {!hasLabels && <ValueGrid {...scales} metresPerUnit={series.metresPerUnit} />}
      <G stroke={isWide && !isDark ? mapColors.trackCasing : 'none'}>
        {series.valuesM.map((_, index) => (
          <Rect
            key={index}
            {...getBarShape(series, scales, index + 1)}
            fill={isWide ? getDayColor(index + 1, mapColors) : mapColors.track}
          />
        ))}
      </G>
      {hasLabels && (
        <AxisLabels>
          {series.valuesM.map((valueM, index) => (
            <Text key={index} x={x(index + 1)} y={y(valueM) - 5} textAnchor="middle">
              {series.getParts(valueM).value}
            </Text>
          ))}
        </AxisLabels>
      )}
      <DayAxis dayCount={series.valuesM.length} scales={scales} />
    </>
  );
});
