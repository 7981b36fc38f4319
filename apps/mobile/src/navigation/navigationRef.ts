import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from '../types/navigation.types';

/** For navigation that starts outside a screen, such as a tap on an alert. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
