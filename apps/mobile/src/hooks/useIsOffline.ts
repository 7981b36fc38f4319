import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { isOffline } from '../services/connectivity.service';

export function useIsOffline(): boolean {
  return useStore(useServices().connectivity.store, isOffline);
}
