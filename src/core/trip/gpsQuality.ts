import type { Fix } from '../position';
import { isAccurateFix } from '../track/fixFilter';

const MAX_GOOD_ACCURACY_M = 20;

/** `poor` fixes are too inaccurate to record. `stopped` means that fixes no longer arrive. */
export type GpsQuality = 'searching' | 'good' | 'fair' | 'poor' | 'stopped';

export function classifyFix(fix: Fix): GpsQuality {
  if (!isAccurateFix(fix)) return 'poor';
  return fix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'fair';
}
