import type { TFunction } from 'i18next';

import { ReportScreen } from '../screens/ReportScreen';
import { RootStack } from './RootStack';

export function renderReportScreens(t: TFunction) {
  return (
    <RootStack.Screen
      name="Report"
      component={ReportScreen}
      options={({ route }) => ({
        title: t(`titles.${route.params.targetType}`, { ns: 'reports' }),
      })}
    />
  );
}
