import { useTranslation } from 'react-i18next';

import { TYPOGRAPHY } from '../constants/typography.constants';
import { useTheme } from '../contexts/ThemeContext';
import { useSearchLocation } from '../hooks/useSearchLocation';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { renderAccountScreens } from './accountScreens';
import { BottomTabNavigator } from './BottomTabNavigator';
import { renderDetailScreens } from './detailScreens';
import { renderDiscoveryScreens } from './discoveryScreens';
import { renderEventScreens } from './eventScreens';
import { RootStack } from './RootStack';
import { renderScheduleScreens } from './scheduleScreens';
import { renderTruckScreens } from './truckScreens';
import { useEndedSessionCount } from './useEndedSessionCount';

function TabsOrOnboarding() {
  return useSearchLocation() ? <BottomTabNavigator /> : <OnboardingScreen />;
}

export function RootNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const endedSessionCount = useEndedSessionCount();

  return (
    <RootStack.Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('actions.back'),
        headerShadowVisible: false,
        headerTintColor: colors.primary,
        headerTitleAlign: 'center',
        headerTitleStyle: {
          color: colors.text,
          fontSize: TYPOGRAPHY.rowTitle.fontSize,
          fontWeight: TYPOGRAPHY.rowTitle.fontWeight,
        },
      }}
    >
      <RootStack.Screen
        name="Tabs"
        component={TabsOrOnboarding}
        options={{ headerShown: false, title: t('appName') }}
      />
      {renderDiscoveryScreens(t)}
      {renderDetailScreens(t)}
      {renderAccountScreens(t)}
      {/* A new key closes these screens, whose state and parameters hold the account's data. */}
      <RootStack.Group navigationKey={String(endedSessionCount)}>
        {renderTruckScreens(t)}
        {renderScheduleScreens(t)}
        {renderEventScreens(t)}
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
