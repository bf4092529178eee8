import type { Quantity } from '@core/format/quantity';

export type StatSize = 'large' | 'medium' | 'small' | 'tiny';

/** The mean width of a digit or a unit's letter. */
const CHARACTER_WIDTHS_PX = { large: 20.5, medium: 14.5, small: 11.5 };

/** The largest size up to `maxSize` at which `parts` fit in `widthPx`, so a row keeps one size. */
export function getFittingStatSize(
  parts: readonly Quantity[],
  maxSize: Exclude<StatSize, 'tiny'>,
  widthPx: number,
): StatSize {
  const characterCount = parts.map(({ value, unit }) => value + unit).join('').length;
  const availableWidthPx = widthPx / characterCount;
  if (maxSize === 'large' && availableWidthPx >= CHARACTER_WIDTHS_PX.large) return 'large';
  if (maxSize !== 'small' && availableWidthPx >= CHARACTER_WIDTHS_PX.medium) return 'medium';
  return availableWidthPx >= CHARACTER_WIDTHS_PX.small ? 'small' : 'tiny';
}
