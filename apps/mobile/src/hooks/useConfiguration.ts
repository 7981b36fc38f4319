import { useStore } from 'zustand';

import { useDependencies } from '../contexts/DependenciesContext';
import { useServices } from '../contexts/ServicesContext';
import type { Configuration } from '../services/configuration.service';

export function useConfiguration(): Configuration {
  return useStore(useServices().configuration.store);
}

/** True when both the device and the server support passkeys. */
export function useArePasskeysAvailable(): boolean {
  const { passkeys } = useDependencies();
  return useConfiguration().passkeysEnabled && passkeys.isSupported();
}
