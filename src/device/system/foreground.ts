import type { Unsubscribe } from '@adapters/common';
import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

export function subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  let wasActive = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS passes through `inactive` on its way to and from `background`.
    const isActive = state === 'active';
    if (isActive === wasActive) return;
    wasActive = isActive;
    listener(isActive);
  });
  return () => subscription.remove();
}
