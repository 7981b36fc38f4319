import type { TFunction } from 'i18next';

import { EventDetailScreen } from '../screens/EventDetailScreen';
import { ImageViewerScreen } from '../screens/ImageViewerScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { TruckProfileScreen } from '../screens/TruckProfileScreen';
import { RootStack } from './RootStack';

export function renderDetailScreens(t: TFunction) {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="TruckProfile"
        component={TruckProfileScreen}
        options={{ title: t('title', { ns: 'profile' }), headerShown: false }}
      />
      <RootStack.Screen
        name="ImageViewer"
        component={ImageViewerScreen}
        options={{
          title: t('viewer.title', { ns: 'news' }),
          headerShown: false,
          presentation: 'fullScreenModal',
          animation: 'fade',
        }}
      />
      <RootStack.Screen
        name="EventDetail"
        component={EventDetailScreen}
        options={{
          headerShown: false,
          title: t('detail.title', { ns: 'events' }),
        }}
      />
      <RootStack.Screen
        name="Report"
        component={ReportScreen}
        options={({ route }) => ({
          title: t(`titles.${route.params.targetType}`, { ns: 'reports' }),
        })}
      />
    </RootStack.Group>
  );
}
