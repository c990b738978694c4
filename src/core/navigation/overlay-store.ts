import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDependencyContext } from '@/core/dependency-context';

/** Coordinates what is drawn above the routes. A native modal would hide anything urgent. */
export interface OverlayState {
  /** True while an overlay hides the routes, which a screen reader must then skip too. */
  readonly areRoutesCovered: boolean;
  /** Returns the unregister function. */
  readonly registerModal: (close: () => void) => () => void;
  readonly closeModals: () => void;
  /** Closes the modals and marks the routes as covered. Returns the function that uncovers them. */
  readonly coverRoutes: () => () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  const modalClosers = new Set<() => void>();
  return createStore<OverlayState>()((set, get) => ({
    areRoutesCovered: false,
    registerModal(close) {
      modalClosers.add(close);
      return () => void modalClosers.delete(close);
    },
    closeModals: () => modalClosers.forEach((close) => close()),
    coverRoutes() {
      get().closeModals();
      set({ areRoutesCovered: true });
      return () => set({ areRoutesCovered: false });
    },
  }));
}

export const { bindValue: bindOverlayStore, useValue: useOverlayStore } =
  createDependencyContext<OverlayStore>('OverlayStore');
