export type Rgb = readonly [red: number, green: number, blue: number];

export interface TileStyle {
  /** Ground colour by elevation, in ascending order. */
  tintStops: readonly { elevationM: number; color: Rgb }[];
  shadow: Rgb;
  highlight: Rgb;
  shadeOpacity: number;
  contour: Rgb;
  contourOpacity: number;
  sea: string;
  water: string;
  glacier: string;
  border: string;
  road: string;
  roadCasing: string;
  path: string;
  text: string;
  peakText: string;
  halo: string;
}

const LIGHT_PALETTE = {
  tintStops: [
    { elevationM: 0, color: [216, 225, 188] },
    { elevationM: 700, color: [200, 214, 167] },
    { elevationM: 2500, color: [192, 208, 160] },
    { elevationM: 3400, color: [212, 217, 176] },
    { elevationM: 4200, color: [232, 225, 198] },
    { elevationM: 5100, color: [245, 241, 230] },
  ],
  shadow: [84, 116, 108],
  highlight: [255, 252, 232],
  contour: [168, 124, 60],
  sea: '#B3D0DF',
  water: '#6FA3C4',
  glacier: '#F4FAFC70',
  border: '#7D6F80A0',
  road: '#FFFBEE',
  roadCasing: '#A8946C',
  path: '#7A5C36B0',
  text: '#1F2A2E',
  peakText: '#7A5226',
  halo: '#F8F5E9E0',
} as const;

const DARK_PALETTE = {
  tintStops: [
    { elevationM: 0, color: [33, 47, 44] },
    { elevationM: 2500, color: [31, 46, 43] },
    { elevationM: 4200, color: [41, 51, 52] },
    { elevationM: 5100, color: [52, 61, 65] },
  ],
  shadow: [6, 12, 15],
  highlight: [72, 92, 88],
  contour: [150, 156, 132],
  sea: '#111E28',
  water: '#3E6A88',
  glacier: '#9DB8C818',
  border: '#9A92A690',
  road: '#6B7470',
  roadCasing: '#141C1E',
  path: '#B5A88C90',
  text: '#ECE7DA',
  peakText: '#D2B48A',
  halo: '#12191CE0',
} as const;

export const TILE_STYLES = {
  standard: { ...LIGHT_PALETTE, shadeOpacity: 0.5, contourOpacity: 0.36 },
  topo: { ...LIGHT_PALETTE, shadeOpacity: 0.64, contourOpacity: 0.66 },
  'standard-dark': { ...DARK_PALETTE, shadeOpacity: 0.55, contourOpacity: 0.24 },
  'topo-dark': { ...DARK_PALETTE, shadeOpacity: 0.7, contourOpacity: 0.45 },
} satisfies Record<string, TileStyle>;

export type StyleName = keyof typeof TILE_STYLES;
