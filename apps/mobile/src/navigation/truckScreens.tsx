import type { TFunction } from 'i18next';

import { EditMenuItemScreen } from '../screens/EditMenuItemScreen';
import { EditTruckScreen } from '../screens/EditTruckScreen';
import { OperatorDashboardScreen } from '../screens/OperatorDashboardScreen';
import { PostNewsScreen } from '../screens/PostNewsScreen';
import { TruckMenuScreen } from '../screens/TruckMenuScreen';
import { TruckNewsScreen } from '../screens/TruckNewsScreen';
import { RootStack } from './RootStack';

export function renderTruckScreens(t: TFunction) {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="OperatorDashboard"
        component={OperatorDashboardScreen}
        options={{ title: t('dashboard.title', { ns: 'trucks' }) }}
      />
      <RootStack.Screen
        name="EditTruck"
        component={EditTruckScreen}
        options={({ route }) => ({
          title: t(route.params.truckId ? 'form.editTitle' : 'form.newTitle', {
            ns: 'trucks',
          }),
        })}
      />
      <RootStack.Screen
        name="TruckNews"
        component={TruckNewsScreen}
        options={{ title: t('manage.title', { ns: 'news' }) }}
      />
      <RootStack.Screen
        name="PostNews"
        component={PostNewsScreen}
        options={({ route }) => ({
          title: t(route.params.post ? 'form.editTitle' : 'form.newTitle', {
            ns: 'news',
          }),
        })}
      />
      <RootStack.Screen
        name="TruckMenu"
        component={TruckMenuScreen}
        options={{ title: t('title', { ns: 'menu' }) }}
      />
      <RootStack.Screen
        name="EditMenuItem"
        component={EditMenuItemScreen}
        options={({ route }) => ({
          title: t(route.params.item ? 'form.editTitle' : 'form.newTitle', {
            ns: 'menu',
          }),
        })}
      />
    </RootStack.Group>
  );
}
