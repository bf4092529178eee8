import { TILE_SIZE_PX, type TileId, type WorldPoint } from './coordinates';

/** Indexed by zoom. Higher zooms show every place. */
const MIN_POPULATIONS = [Infinity, 8e6, 3e6, 1e6, 300_000, 100_000, 40_000, 15_000, 5000, 1000];
const MAX_NAME_LENGTH = 32;
const MEAN_GLYPH_WIDTH_EM = 0.56;
const COLUMN_GAP_PX = 30;
const ROW_SPACING_PX = 44;

/** Exceeds the distance at which a label outside a tile can hide one that reaches into it. */
export const LABEL_SEARCH_MARGIN_PX = 450;

export interface Label extends WorldPoint {
  name: string;
  population: number;
  isPeak: boolean;
}

export interface PositionedLabel {
  label: Label;
  xPx: number;
  yPx: number;
  fontSizePx: number;
  halfWidthPx: number;
}

function positionLabel(label: Label, tile: TileId): PositionedLabel {
  const fontSizePx = label.population >= 200_000 ? 13.5 : 12;
  return {
    label,
    xPx: (label.x * 2 ** tile.z - tile.x) * TILE_SIZE_PX,
    yPx: (label.y * 2 ** tile.z - tile.y) * TILE_SIZE_PX,
    fontSizePx,
    halfWidthPx: (label.name.length * fontSizePx * MEAN_GLYPH_WIDTH_EM) / 2,
  };
}

function isOverlapping(first: PositionedLabel, second: PositionedLabel): boolean {
  return (
    Math.abs(first.yPx - second.yPx) < ROW_SPACING_PX &&
    Math.abs(first.xPx - second.xPx) < first.halfWidthPx + second.halfWidthPx + COLUMN_GAP_PX
  );
}

function isNearTile({ xPx, yPx, halfWidthPx }: PositionedLabel): boolean {
  const centrePx = TILE_SIZE_PX / 2;
  return (
    Math.abs(xPx - centrePx) < centrePx + halfWidthPx + COLUMN_GAP_PX &&
    Math.abs(yPx - centrePx) < centrePx + ROW_SPACING_PX
  );
}

/**
 * Selects the labels to draw on `tile`. Any overlapping candidate of higher rank hides a label,
 * even a hidden one. The result then depends only on nearby labels, so neighbouring tiles agree.
 */
export function layOutLabels(candidates: Label[], tile: TileId): PositionedLabel[] {
  const minPopulation = MIN_POPULATIONS[tile.z] ?? 0;
  const ranked = candidates
    .filter(({ name, population }) => population >= minPopulation && name.length <= MAX_NAME_LENGTH)
    .sort((first, second) => second.population - first.population || second.x - first.x)
    .map((label) => positionLabel(label, tile));
  return ranked.filter(
    (label) => isNearTile(label) && ranked.find((other) => isOverlapping(label, other)) === label,
  );
}
