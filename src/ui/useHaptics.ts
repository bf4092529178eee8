import { createContext, use } from 'react';

type PlayHaptic = (feedback: 'selection' | 'success' | 'warning') => void;

/** Controls are silent without a provider. */
export const HapticsContext = createContext<PlayHaptic>(() => undefined);

export function useHaptics(): PlayHaptic {
  return use(HapticsContext);
}
