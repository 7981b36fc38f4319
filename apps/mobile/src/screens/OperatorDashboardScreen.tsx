import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { OfflineEditNotice } from '../components/OfflineEditNotice';
import { Screen, ScrollScreen } from '../components/Screen';
import { SkeletonCards } from '../components/Skeleton';
import { SPACING } from '../constants/layout.constants';
import { useIsOffline } from '../hooks/useIsOffline';
import { useOwnedTrucks } from '../hooks/useOwnedTrucks';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { RootStackScreenProps } from '../types/navigation.types';
import { TruckCard } from './OperatorDashboard/TruckCard';
import { TruckLinks } from './OperatorDashboard/TruckLinks';

export function OperatorDashboardScreen({
  navigation,
}: RootStackScreenProps<'OperatorDashboard'>) {
  const { t } = useTranslation('trucks');
  const isOffline = useIsOffline();
  const pullToRefresh = usePullToRefresh();
  const { data: trucks, error, refetch } = useOwnedTrucks();

  if (trucks === undefined) {
    return error ? (
      <ScrollScreen>
        <ErrorState error={error} onRetry={() => void refetch()} />
      </ScrollScreen>
    ) : (
      <Screen>
        <SkeletonCards count={2} />
      </Screen>
    );
  }

  const addButtonProps = {
    icon: faPlus,
    isDisabled: isOffline,
    onPress: () => navigation.navigate('EditTruck', {}),
  };

  return (
    <ScrollScreen refreshControl={<RefreshControl {...pullToRefresh} />}>
      <OfflineEditNotice />
      {trucks.map((truck, index) => (
        <View
          key={truck.id}
          style={[styles.truck, index > 0 && styles.separated]}
        >
          <TruckCard truck={truck} />
          <TruckLinks truck={truck} />
        </View>
      ))}
      {trucks.length > 0 ? (
        <Button
          label={t('dashboard.addAnother')}
          variant="secondary"
          {...addButtonProps}
        />
      ) : (
        <EmptyState
          illustration="deliveryTruck"
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
          actions={[{ label: t('dashboard.addFirst'), ...addButtonProps }]}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  truck: { gap: SPACING.md },
  separated: { marginTop: SPACING.xl },
});
