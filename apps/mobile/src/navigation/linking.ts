import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { DEEP_LINK_PREFIX } from '../domain/deepLinks';
import type { RootStackParamList } from '../types/navigation.types';

// After a background launch JavaScript is already running, so the link that opens the app arrives
// as an event, before the navigator subscribes.
let pendingUrl: string | null = null;
const pendingUrlSubscription = Linking.addEventListener('url', ({ url }) => {
  pendingUrl = url;
});

/** Has no timeout: React Navigation's default of 150 ms drops the link on a slow start. */
async function getInitialUrl(): Promise<string | null> {
  const launchUrl = await Linking.getInitialURL();
  const initialUrl = pendingUrl ?? launchUrl;
  pendingUrlSubscription.remove();
  pendingUrl = null;
  return initialUrl;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [DEEP_LINK_PREFIX],
  getInitialURL: getInitialUrl,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      TruckProfile: 'trucks/:truckId',
      EventDetail: 'events/:eventId',
    },
  },
};
