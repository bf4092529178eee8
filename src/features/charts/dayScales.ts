import { formatQuantity, type Quantity } from '@core/format/quantity';
import type { PlotArea, ProfileScales } from '@core/track/profileScales';
import { max, range, ticks } from 'd3-array';
import { scaleLinear } from 'd3-scale';

const MIN_LABEL_SPACING_PX = 22;

/** One value for each day, from day 1. */
export interface DaySeries {
  name: string;
  valuesM: readonly number[];
  metresPerUnit: number;
  getParts(valueM: number): Quantity;
}

/** `x` maps a day number, within `dayDomain`, and `y` a value from zero. */
export function createDayScales(
  { valuesM }: DaySeries,
  dayDomain: [number, number],
  area: PlotArea,
): ProfileScales {
  return {
    x: scaleLinear(dayDomain, [area.left, area.right]).clamp(true),
    y: scaleLinear([0, max(valuesM) || 1], [area.bottom, area.top]),
  };
}

/** Every day number if all fit, else round ones. */
export function listDayTicks(dayCount: number, { x }: ProfileScales): number[] {
  if (x(2) - x(1) >= MIN_LABEL_SPACING_PX) return range(1, dayCount + 1);
  return ticks(1, dayCount, 4).filter(Number.isInteger);
}

/** The nearest existing day. */
export function roundToDay(value: number, { valuesM }: DaySeries): number {
  return Math.min(Math.max(Math.round(value), 1), valuesM.length);
}

/** "Day 3 · 6.0 km" */
export function formatDayValue({ valuesM, getParts }: DaySeries, dayNumber: number): string {
  return `Day ${dayNumber} · ${formatQuantity(getParts(valuesM[dayNumber - 1] ?? 0))}`;
}
