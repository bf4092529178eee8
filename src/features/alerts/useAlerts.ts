import { useServices } from '@features/shell/ServicesContext';
import type { AlertsState } from '@state/safety/types';
import { useStore } from 'zustand';

export function useAlerts<Value>(selector: (state: AlertsState) => Value): Value {
  return useStore(useServices().alerts.store, selector);
}
