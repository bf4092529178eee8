import { useIsShortScreen } from '@ui/useIsShortScreen';

/** The height of the active trip's map, which keeps the card's button on the first screen. */
export function useCardMapHeight(): number {
  return useIsShortScreen() ? 156 : 208;
}
