import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { getPackageFile } from '../launcher/paths';
import type { PositionedLabel } from './labelLayout';
import type { TileStyle } from './styles';

const FONT_FAMILY = 'Tile Label';
const FONT_PATH =
  '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf';
const TEXT_OFFSET_PX = 9;

export function registerLabelFont(): void {
  GlobalFonts.registerFromPath(getPackageFile(FONT_PATH), FONT_FAMILY);
}

function drawPeakSymbol(context: SKRSContext2D, x: number, y: number, style: TileStyle): void {
  context.beginPath();
  context.moveTo(x, y - 4);
  context.lineTo(x + 4.5, y + 3.5);
  context.lineTo(x - 4.5, y + 3.5);
  context.fillStyle = style.peakText;
  context.fill();
}

function drawTownSymbol(context: SKRSContext2D, x: number, y: number, style: TileStyle): void {
  context.beginPath();
  context.arc(x, y, 2.4, 0, 2 * Math.PI);
  context.fillStyle = style.halo;
  context.fill();
  context.strokeStyle = style.text;
  context.lineWidth = 1.1;
  context.stroke();
}

export function drawLabels(
  context: SKRSContext2D,
  labels: PositionedLabel[],
  style: TileStyle,
): void {
  context.textAlign = 'center';
  for (const { label, xPx, yPx, fontSizePx } of labels) {
    const drawSymbol = label.isPeak ? drawPeakSymbol : drawTownSymbol;
    drawSymbol(context, xPx, yPx, style);
    context.font = `${fontSizePx}px "${FONT_FAMILY}", "Noto Sans", sans-serif`;
    context.strokeStyle = style.halo;
    context.lineWidth = 3;
    context.strokeText(label.name, xPx, yPx - TEXT_OFFSET_PX);
    context.fillStyle = label.isPeak ? style.peakText : style.text;
    context.fillText(label.name, xPx, yPx - TEXT_OFFSET_PX);
  }
}
