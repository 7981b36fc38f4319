// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { defineBackgroundRefreshTask } from './src/adapters/backgroundRefresh';
import { createNativeDependencies } from './src/adapters/createNativeDependencies';
import { runBackgroundRefresh } from './src/services/runBackgroundRefresh';

const dependencies = createNativeDependencies();

defineBackgroundRefreshTask(
  () => runBackgroundRefresh(dependencies),
  dependencies.crashReporter,
);
registerRootComponent(() => createElement(App, { dependencies }));
