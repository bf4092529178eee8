const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

/** The nearest of eight compass directions to a bearing in [0, 360]. */
export function formatCompassDirection(bearingDeg: number): string {
  return DIRECTIONS[Math.round(bearingDeg / 45)] ?? DIRECTIONS[0];
}
