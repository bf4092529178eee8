import { useColorScheme } from 'react-native';

import { type ColorName, type Colors, darkColors, lightColors } from './tokens';

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'primary';

export interface ColorPair {
  fill: ColorName;
  content: ColorName;
}

/** Tinted fills, each with the colour of the text and icons on it. */
export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { fill: 'surfaceVariant', content: 'textMuted' },
  accent: { fill: 'accentContainer', content: 'accent' },
  warning: { fill: 'warningContainer', content: 'warning' },
  danger: { fill: 'dangerContainer', content: 'danger' },
  primary: { fill: 'primary', content: 'onPrimary' },
};

/** Full-strength fills, for use over a map. */
export const SOLID_TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { fill: 'surface', content: 'text' },
  accent: { fill: 'accent', content: 'onAccent' },
  warning: { fill: 'warning', content: 'onWarning' },
  danger: { fill: 'danger', content: 'onDanger' },
  primary: { fill: 'primary', content: 'onPrimary' },
};

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
