import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ButtonAction } from '../Button';
import { useRequiredContext } from '../useRequiredContext';

export interface SnackbarContent {
  message: string;
  action?: ButtonAction;
}

export interface OverlayState {
  /** Modal layers by id, in the order they opened. */
  layers: ReadonlyMap<string, ReactNode>;
  snackbar: SnackbarContent | null;
  setLayer: (id: string, node: ReactNode) => void;
  removeLayer: (id: string) => void;
  setSnackbar: (snackbar: SnackbarContent | null) => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set) => ({
    layers: new Map(),
    snackbar: null,
    setLayer: (id, node) => set(({ layers }) => ({ layers: new Map(layers).set(id, node) })),
    removeLayer: (id) =>
      set(({ layers }) => ({ layers: new Map([...layers].filter(([key]) => key !== id)) })),
    setSnackbar: (snackbar) => set({ snackbar }),
  }));
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
