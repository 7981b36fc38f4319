import type { TFunction } from 'i18next';

import { AppearancesScreen } from '../screens/AppearancesScreen';
import { EditAppearanceScreen } from '../screens/EditAppearanceScreen';
import { HolidayScreen } from '../screens/HolidayScreen';
import { RootStack } from './RootStack';

export function renderScheduleScreens(t: TFunction) {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Appearances"
        component={AppearancesScreen}
        options={{ title: t('titles.calendar', { ns: 'schedule' }) }}
      />
      <RootStack.Screen
        name="EditAppearance"
        component={EditAppearanceScreen}
        options={({ route }) => ({
          title: t(route.params.appearance ? 'titles.edit' : 'titles.add', {
            ns: 'schedule',
          }),
        })}
      />
      <RootStack.Screen
        name="Holiday"
        component={HolidayScreen}
        options={{ title: t('titles.holiday', { ns: 'schedule' }) }}
      />
    </RootStack.Group>
  );
}
