import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import type { Services } from '../services/createServices';
import type { Dependencies } from '../types/dependencies.types';
import { DependenciesProvider } from './DependenciesContext';
import { ServicesProvider } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';

interface AppProvidersProps {
  dependencies: Dependencies;
  services: Services;
  children: ReactNode;
}

export function AppProviders({
  dependencies,
  services,
  children,
}: AppProvidersProps) {
  const themePreference = useStore(
    services.settings.store,
    settings => settings.themePreference,
  );
  useEffect(
    () => dependencies.nativeTheme.setPreference(themePreference),
    [dependencies, themePreference],
  );

  return (
    <DependenciesProvider value={dependencies}>
      <ServicesProvider value={services}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={services.i18n}>
            <ThemeProvider preference={themePreference}>
              {children}
            </ThemeProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesProvider>
    </DependenciesProvider>
  );
}
