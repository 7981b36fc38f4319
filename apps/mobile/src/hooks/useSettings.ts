import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { Settings } from '../services/settings.service';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
