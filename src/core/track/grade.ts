const GRADE_DISTANCE_M = 100;

export type ProfileSample = [distanceM: number, altM: number];

/** Appends `sample`, keeping only the samples that span the last 100 m. */
export function addGradeSample(
  samples: readonly ProfileSample[],
  sample: ProfileSample,
): ProfileSample[] {
  const extended = [...samples, sample];
  const firstInsideIndex = extended.findIndex(
    ([distanceM]) => sample[0] - distanceM < GRADE_DISTANCE_M,
  );
  return extended.slice(Math.max(0, firstInsideIndex - 1));
}

/** Returns null until `samples` span 100 m. */
export function computeGradePercent(samples: readonly ProfileSample[]): number | null {
  const [first, second] = samples;
  const last = samples[samples.length - 1];
  if (!first || !second || !last) return null;
  const startDistanceM = last[0] - GRADE_DISTANCE_M;
  if (startDistanceM < first[0]) return null;
  const fraction = (startDistanceM - first[0]) / (second[0] - first[0]);
  const startAltM = first[1] + fraction * (second[1] - first[1]);
  return ((last[1] - startAltM) / GRADE_DISTANCE_M) * 100;
}
