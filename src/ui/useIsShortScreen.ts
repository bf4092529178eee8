import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const SHORT_SCREEN_HEIGHT = 720;
/** The part of a full screen's height that is text, and so grows with the font scale. */
const TEXT_HEIGHT = 350;

export function useIsShortScreen(): boolean {
  const textGrowth = TEXT_HEIGHT * Math.max(useFontScale() - 1, 0);
  return useWindowDimensions().height - textGrowth < SHORT_SCREEN_HEIGHT;
}
