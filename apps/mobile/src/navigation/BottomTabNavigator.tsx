import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ICON_SIZES } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import { EventsScreen } from '../screens/EventsScreen';
import { FavouritesScreen } from '../screens/FavouritesScreen';
import { ListScreen } from '../screens/ListScreen';
import { MapScreen } from '../screens/MapScreen';
import { NewsScreen } from '../screens/NewsScreen';
import type { TabParamList } from '../types/navigation.types';
import { TabBarBackground } from './TabBarBackground';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 54;

const TAB_ICONS = {
  Map: faMap,
  List: faListUl,
  Events: faCalendarDays,
  News: faNewspaper,
  Favourites: faHeart,
};

/** The bar floats over the screens, which pad their content by `useBottomTabBarHeight()`. */
export function BottomTabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarAllowFontScaling: false,
        tabBarBackground: () => <TabBarBackground />,
        tabBarIcon: ({ color }) => (
          <FontAwesomeIcon
            icon={TAB_ICONS[route.name]}
            color={color}
            size={ICON_SIZES.lg}
          />
        ),
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="List" component={ListScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', elevation: 0 },
  label: { fontSize: 10, lineHeight: 13, fontWeight: '600' },
});
