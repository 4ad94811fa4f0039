import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '../shared/services/system';

export type ConnectionStore = StoreApi<{ isOnline: boolean }>;

export function createConnectionStore(connectivity: Connectivity): ConnectionStore {
  const store = createStore(() => ({ isOnline: connectivity.isOnline() }));
  connectivity.subscribe(isOnline => {
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
    }
  });
  return store;
}
