import type { Units } from '@core/units';

import type { Unsubscribe } from './common';

export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface SystemService {
  createUuid(): string;
  getLocaleUnits(): Units;
  /** 0 to 100, or null when unknown. */
  getBatteryPercent(): Promise<number | null>;
  /** True when Android's battery optimisation or iOS's Low Power Mode can delay fixes. */
  isBatteryRestricted(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  playHaptic(feedback: HapticFeedback): void;
}
