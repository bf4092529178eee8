// Plain values with no React Native import: the browser pages use them too.

export const lightColors = {
  background: '#F4EFE4',
  surface: '#FCFAF5',
  surfaceVariant: '#EAE3D3',
  text: '#1C2429',
  textMuted: '#4C5860',
  divider: '#D8D1C2',
  /** The border of a control. Unlike `divider`, it reaches 3:1. */
  outline: '#78828A',
  primary: '#24363F',
  onPrimary: '#FCFAF5',
  accent: '#2A6650',
  onAccent: '#FCFAF5',
  accentContainer: '#D5E5D3',
  accentOnPrimary: '#86C7A8',
  warning: '#9A4A06',
  onWarning: '#FCFAF5',
  warningContainer: '#FAE4C9',
  danger: '#BE2424',
  onDanger: '#FCFAF5',
  dangerContainer: '#F5E2DE',
  /** Amber fill: a hold in progress, the paused edge, an avatar. */
  highlight: '#F2A03D',
  onHighlight: '#1C2429',
  /** Apple requires its sign-in button to be black or white. */
  apple: '#000000',
  onApple: '#FFFFFF',
  contour: '#D9CBAE',
  scrim: '#12171A8C',
  mapBackground: '#DDE3C2',
  mapContour: '#BCC596',
  mapLabel: '#1C2429',
  mapLabelHalo: '#FCFAF5',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#12171A',
  surface: '#1B2226',
  surfaceVariant: '#263036',
  text: '#ECE7DB',
  textMuted: '#A9B3B9',
  divider: '#38444B',
  outline: '#75828A',
  primary: '#ECE7DB',
  onPrimary: '#12171A',
  accent: '#86C7A8',
  onAccent: '#12171A',
  accentContainer: '#24443A',
  accentOnPrimary: '#2A6650',
  warning: '#F2A65A',
  onWarning: '#12171A',
  warningContainer: '#4F402C',
  danger: '#FF8A80',
  onDanger: '#12171A',
  dangerContainer: '#342D30',
  highlight: '#F2A03D',
  onHighlight: '#1C2429',
  apple: '#FFFFFF',
  onApple: '#000000',
  contour: '#2F3B42',
  scrim: '#000000A6',
  mapBackground: '#1E2A29',
  mapContour: '#364643',
  mapLabel: '#ECE7DB',
  mapLabelHalo: '#12171A',
};

/** What is drawn on a map or chart. The same in light and dark. */
export const mapColors = {
  track: '#E4572E',
  /** Under 3:1 on paper, so a line or bar in it needs `trackCasing`. */
  trackAlternate: '#F2A03D',
  trackCasing: '#5B1F0C',
  route: '#2B5FA8',
  routeCasing: '#FCFAF5',
  position: '#2B7BC2',
  positionHalo: '#2B7BC238',
  marker: '#24363F',
  onMarker: '#FCFAF5',
} as const;

/** Text and shading over a photo or video. The same in light and dark. */
export const mediaColors = { scrim: '#12171A99', onScrim: '#FCFAF5' } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 28, pill: 999 } as const;

export const touchTarget = { minimum: 48, recording: 56 } as const;

/** Values of `boxShadow`. */
export const shadows = {
  card: '0 4px 16px #1C24291A',
  floating: '0 2px 8px #12171A40',
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const motionDurations = { pressMs: 90, exitMs: 140, enterMs: 220 } as const;

export const MAX_FONT_SCALE = 1.4;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, weight: 800 },
  headline: { fontSize: 26, lineHeight: 32, weight: 800 },
  title: { fontSize: 20, lineHeight: 26, weight: 700 },
  subtitle: { fontSize: 17, lineHeight: 22, weight: 700 },
  lead: { fontSize: 18, lineHeight: 25, weight: 400 },
  body: { fontSize: 16, lineHeight: 22, weight: 400 },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 700 },
  secondary: { fontSize: 14, lineHeight: 19, weight: 400 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, weight: 700 },
  label: { fontSize: 13, lineHeight: 18, weight: 700 },
  caption: { fontSize: 12, lineHeight: 16, weight: 500 },
  captionStrong: { fontSize: 12, lineHeight: 16, weight: 700 },
} as const;

export type TextVariant = keyof typeof typography;
export type FontWeight = (typeof typography)[TextVariant]['weight'];

/** One family per weight, because Android does not select a weight within a loaded family. */
export const fontFamilies = {
  400: 'AtkinsonHyperlegibleNext_400Regular',
  500: 'AtkinsonHyperlegibleNext_500Medium',
  700: 'AtkinsonHyperlegibleNext_700Bold',
  800: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const satisfies Record<FontWeight, string>;
