import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

const LARGE_TEXT_SCALE = 1.2;

/** The factor by which `Text` follows the system's text size. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_SCALE;
}
