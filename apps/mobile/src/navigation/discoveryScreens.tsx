import type { TFunction } from 'i18next';

import { FiltersScreen } from '../screens/FiltersScreen';
import { TownSearchScreen } from '../screens/TownSearchScreen';
import { TruckDirectoryScreen } from '../screens/TruckDirectoryScreen';
import { RootStack } from './RootStack';

export function renderDiscoveryScreens(t: TFunction) {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Filters"
        component={FiltersScreen}
        options={{
          title: t('filters.title', { ns: 'discovery' }),
          presentation: 'modal',
          headerBackVisible: false,
        }}
      />
      <RootStack.Screen
        name="TownSearch"
        component={TownSearchScreen}
        options={({ route }) => ({
          title: t(
            route.params.purpose === 'homeTown'
              ? 'location.homeTown'
              : 'location.otherTown',
            { ns: 'discovery' },
          ),
        })}
      />
      <RootStack.Screen
        name="TruckDirectory"
        component={TruckDirectoryScreen}
        options={{ title: t('directory.title', { ns: 'discovery' }) }}
      />
    </RootStack.Group>
  );
}
