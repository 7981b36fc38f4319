import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useServices } from '../../contexts/ServicesContext';

export function useNotificationPermission() {
  const { notifications } = useDependencies();
  const { alerts } = useServices();
  const [wasRefused, setWasRefused] = useState(false);
  // A query runs again when the user returns from the system settings.
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.checkPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    setWasRefused((await notifications.requestPermission()) !== 'granted');
    await refetch();
    await alerts.refreshSchedule();
  }

  return {
    isMissing: status !== undefined && status !== 'granted',
    canRequest: status === 'denied' && !wasRefused,
    requestPermission,
  };
}
