// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createNativeDependencies } from './src/adapters/createNativeDependencies';

const dependencies = createNativeDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
