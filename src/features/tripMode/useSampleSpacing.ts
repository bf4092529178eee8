import { formatShortDistance } from '@core/format/quantity';
import { useUnits } from '@features/shell/useSession';

const SAMPLE_SPACING_M = 500;

/** "500 m" or "0.3 mi", with a space that does not break. */
export function useSampleSpacing(): string {
  return formatShortDistance(SAMPLE_SPACING_M, useUnits()).replace(' ', '\u00A0');
}
