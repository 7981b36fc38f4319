import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { AppProviders } from './src/contexts/AppProviders';
import { AppNavigation } from './src/navigation/AppNavigation';
import { CrashScreen } from './src/screens/CrashScreen';
import { getServices } from './src/services/getServices';
import { startServices } from './src/services/startServices';
import type { Dependencies } from './src/types/dependencies.types';

interface AppProps {
  dependencies: Dependencies;
}

export function App({ dependencies }: AppProps) {
  const services = getServices(dependencies);
  useEffect(
    () => startServices(services, dependencies),
    [services, dependencies],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders dependencies={dependencies} services={services}>
          <ErrorBoundary
            Fallback={CrashScreen}
            onError={dependencies.crashReporter.reportError}
          >
            <AppNavigation />
          </ErrorBoundary>
          <ToastHost />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
