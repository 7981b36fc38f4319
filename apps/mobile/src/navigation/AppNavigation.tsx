import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { StatusBar } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { Theme } from '../types/theme.types';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

function toNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}

export function AppNavigation() {
  const theme = useTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={toNavigationTheme(theme)}
    >
      <StatusBar
        barStyle={
          theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <RootNavigator />
    </NavigationContainer>
  );
}
