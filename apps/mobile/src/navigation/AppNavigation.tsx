import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';

import { useDependencies } from '../contexts/DependenciesContext';
import { useTheme } from '../contexts/ThemeContext';
import type { Theme } from '../types/theme.types';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { useSessionEndToast } from './useSessionEndToast';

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

function openAlertedTruck(truckId: string): void {
  // iOS presents a screen above a modal as another modal, which would cover the toasts.
  const routeName = navigationRef.getCurrentRoute()?.name;
  if (routeName === 'Filters' || routeName === 'ImageViewer') {
    navigationRef.goBack();
  }
  navigationRef.navigate('TruckProfile', { truckId });
}

export function AppNavigation() {
  const theme = useTheme();
  const { notifications } = useDependencies();
  const [isReady, setIsReady] = useState(false);
  useSessionEndToast();

  // A tap that launched the app is reported on subscribing, which must wait for the navigator.
  useEffect(() => {
    if (isReady) {
      return notifications.subscribeToPresses(openAlertedTruck);
    }
  }, [isReady, notifications]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={() => setIsReady(true)}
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
