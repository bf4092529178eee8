import { useIsDark } from '../theme';

const dayPalette = {
  skyTop: '#F6EBD2',
  skyHorizon: '#F8CF94',
  sunRing: '#E0A95C',
  sunGlow: '#FCFAF5',
  birds: '#24363F',
  mountain: '#A9BBC2',
  mountainShade: '#8CA3AF',
  snow: '#FCFAF5',
  snowShade: '#DCE4E6',
  farRidge: '#7C9F98',
  nearRidge: '#5C8C7B',
  farTrees: '#467565',
  meadow: '#B5C792',
  meadowContour: '#7E9A62',
  foreground: '#2A6650',
  nearTrees: '#1F4F3F',
};

type LandscapePalette = typeof dayPalette;

const duskPalette: LandscapePalette = {
  skyTop: '#141D26',
  skyHorizon: '#6B4A3E',
  sunRing: '#E0A95C',
  sunGlow: '#C9803A',
  birds: '#ECE7DB',
  mountain: '#4A5D6B',
  mountainShade: '#384A58',
  snow: '#C9CFD0',
  snowShade: '#93A2AB',
  farRidge: '#33524F',
  nearRidge: '#28463E',
  farTrees: '#1B352E',
  meadow: '#4A6348',
  meadowContour: '#78916A',
  foreground: '#1C3D32',
  nearTrees: '#122B23',
};

export function useLandscapePalette(): LandscapePalette {
  return useIsDark() ? duskPalette : dayPalette;
}
