import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../constants/theme.constants';
import type { Theme, ThemePreference } from '../types/theme.types';

const ThemeContext = createContext<Theme>(LIGHT_THEME);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemColorScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
