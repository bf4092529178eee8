import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';

import type { Traveller } from '../../bench/data/travellers';
import { COMPONENT_NAMES, type ComponentName, type Deployment } from './deployment';
import { raiseAlert } from './workloads';

export const ALERT_COUNT_PER_ROUND = 8;
/** The alerts of a round straddle its fault, so that some are in delivery when it strikes. */
const ALERT_INTERVAL_MS = 120;

export interface Round {
  /** The components that fail together. */
  names: ComponentName[];
  delayMs: number;
  outageMs: number;
}

/** Each component fails alone once. The remaining rounds fail up to three at random. */
export function createSchedule(seed: number, roundCount: number): Round[] {
  const round = fc.record({
    names: fc.subarray([...COMPONENT_NAMES], { minLength: 1, maxLength: 3 }),
    delayMs: fc.integer({ min: 300, max: 700 }),
    outageMs: fc.integer({ min: 300, max: 1500 }),
  });
  return fc.sample(fc.noBias(round), { seed, numRuns: roundCount }).map((values, index) => {
    const name = COMPONENT_NAMES[index];
    return name ? { ...values, names: [name] } : values;
  });
}

/** Each of `senders` raises one alert. */
export async function runRound(
  { components, http }: Deployment,
  { names, delayMs, outageMs }: Round,
  senders: Traveller[],
): Promise<void> {
  async function runOutage(): Promise<void> {
    await sleep(delayMs);
    await Promise.all(names.map((name) => components[name].injectFault()));
    await sleep(outageMs);
    for (const name of names) await components[name].recover();
  }
  const outage = runOutage();
  const alerts = senders.map(async (sender, index) => {
    await sleep(index * ALERT_INTERVAL_MS);
    await raiseAlert(http, sender, index % 3 === 0 ? 'inactivity' : 'sos');
  });
  // A recovery that outlived a failed round would start a process that nothing stops.
  await Promise.all([outage, ...alerts]).finally(() => outage);
}
