import type { LinkingOptions } from '@react-navigation/native';

import { DEEP_LINK_PREFIX } from '../domain/deepLinks';
import type { RootStackParamList } from '../types/navigation.types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      TruckProfile: 'trucks/:truckId',
      EventDetail: 'events/:eventId',
    },
  },
};
