import { SetupError } from '../launcher/setupError';

const DEFAULT_SEED = 20260504;

function readSeed(): number {
  const seed = Number(process.env.FAULT_SEED ?? DEFAULT_SEED);
  if (Number.isSafeInteger(seed)) return seed;
  throw new SetupError(`FAULT_SEED must be an integer, got "${process.env.FAULT_SEED}".`);
}

export const SEED = readSeed();

export function selectByScale<Value>(values: { quick: Value; full: Value }): Value {
  return process.env.FAULT_SCALE === 'full' ? values.full : values.quick;
}

/** Prints what a run covered. Jest would add a stack trace to `console.log`. */
export function printCounts(name: string, counts: Record<string, number>): void {
  const parts = Object.entries(counts).map(([label, count]) => `${label} ${count}`);
  process.stderr.write(`${name} (seed ${SEED}): ${parts.join(', ')}\n`);
}
