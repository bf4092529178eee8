import type { Position } from '../position';
import { computePixelDistance } from './projection';

/** Keeps each item that is at least `minGapPx` from all kept before it, so order is priority. */
export function thinMarkers<Item extends { position: Position }>(
  items: readonly Item[],
  zoom: number,
  minGapPx: number,
): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    const isClear = keptItems.every(
      (kept) => computePixelDistance(kept.position, item.position, zoom) >= minGapPx,
    );
    if (isClear) keptItems.push(item);
  }
  return keptItems;
}

export interface DayEnd {
  dayNumber: number;
  position: Position;
}

const ROUND_DAY_INTERVALS = [50, 10, 5];

function getRoundnessRank({ dayNumber }: DayEnd): number {
  const index = ROUND_DAY_INTERVALS.findIndex((interval) => dayNumber % interval === 0);
  return index === -1 ? ROUND_DAY_INTERVALS.length : index;
}

/** The day ends that fit at `zoom`: the last day first, then round numbers, then the rest. */
export function thinDayEnds<End extends DayEnd>(
  dayEnds: readonly End[],
  zoom: number,
  minGapPx: number,
): End[] {
  const earlierEnds = dayEnds
    .slice(0, -1)
    .sort((a, b) => getRoundnessRank(a) - getRoundnessRank(b) || a.dayNumber - b.dayNumber);
  return thinMarkers([...dayEnds.slice(-1), ...earlierEnds], zoom, minGapPx);
}
