import { EQUATOR_LENGTH_M } from './coordinates';
import { clampValue, interpolateLinear } from './grid';

const MAX_WAVELENGTH_M = 45_000;
const MIN_WAVELENGTH_M = 300;
const FULL_AMPLITUDE_WAVELENGTH_M = 10_000;
const OCTAVE_FREQUENCY_RATIO = 2.1;
const OCTAVE_ROTATION_RAD = 0.65;

export interface Octave {
  /** Frequency in cycles per world unit, multiplied by the cosine and sine of the rotation. */
  frequencyCos: number;
  frequencySin: number;
  amplitude: number;
}

/** Lists the octaves that samples `spacingM` apart can resolve, fading out the finest. */
export function listOctaves(spacingM: number): Octave[] {
  const octaves: Octave[] = [];
  const minWavelengthM = Math.max(MIN_WAVELENGTH_M, 2 * spacingM);
  let wavelengthM = MAX_WAVELENGTH_M;
  while (wavelengthM > minWavelengthM) {
    const frequency = EQUATOR_LENGTH_M / wavelengthM;
    const rotationRad = (octaves.length + 1) * OCTAVE_ROTATION_RAD;
    const ratio = wavelengthM / FULL_AMPLITUDE_WAVELENGTH_M;
    const fade = clampValue((wavelengthM / spacingM - 2) / 6, 0, 1);
    octaves.push({
      frequencyCos: frequency * Math.cos(rotationRad),
      frequencySin: frequency * Math.sin(rotationRad),
      amplitude: fade * (ratio > 1 ? ratio ** -0.45 : ratio ** 1.2),
    });
    wavelengthM /= OCTAVE_FREQUENCY_RATIO;
  }
  return octaves;
}

function computeCornerValue(column: number, row: number, dx: number, dy: number): number {
  const seed = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1);
  const hash = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  return ((hash >> 24) * dx + ((hash << 8) >> 24) * dy) / 128;
}

export function computeSmoothStep(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

function sampleGradientNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const dx = x - column;
  const dy = y - row;
  const weightX = computeSmoothStep(dx);
  const top = interpolateLinear(
    computeCornerValue(column, row, dx, dy),
    computeCornerValue(column + 1, row, dx - 1, dy),
    weightX,
  );
  const bottom = interpolateLinear(
    computeCornerValue(column, row + 1, dx, dy - 1),
    computeCornerValue(column + 1, row + 1, dx - 1, dy - 1),
    weightX,
  );
  return interpolateLinear(top, bottom, computeSmoothStep(dy));
}

/** Deterministic ridged noise at a world position, with a mean near 0 and a range near ±1. */
export function sampleRidgedNoise(octaves: readonly Octave[], x: number, y: number): number {
  let sum = 0;
  for (const { frequencyCos, frequencySin, amplitude } of octaves) {
    const noise = sampleGradientNoise(
      x * frequencyCos - y * frequencySin,
      x * frequencySin + y * frequencyCos,
    );
    // The constant under the root rounds each crest.
    sum += amplitude * (0.4 - 2 * Math.sqrt(noise * noise + 0.002));
  }
  return sum;
}
