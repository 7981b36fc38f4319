import type { TFunction } from 'i18next';

import { AccountScreen } from '../screens/AccountScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { RootStack } from './RootStack';

export function renderAccountScreens(t: TFunction) {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('title', { ns: 'account' }) }}
      />
      <RootStack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          title: t('title', { ns: 'settings' }),
          // From iOS 26 a swipe anywhere goes back, which competes with the radius slider.
          fullScreenGestureEnabled: false,
        }}
      />
      <RootStack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: t('signIn.title', { ns: 'account' }) }}
      />
    </RootStack.Group>
  );
}
