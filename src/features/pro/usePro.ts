import { useServices } from '@features/shell/ServicesContext';
import type { ProState } from '@state/pro/types';
import { useStore } from 'zustand';

export function useProState(): ProState {
  return useStore(useServices().pro.store);
}

export function useIsPro(): boolean {
  return useStore(useServices().pro.store, (state) => state.status === 'active');
}
