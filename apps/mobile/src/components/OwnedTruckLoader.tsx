import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnedTruck } from '../hooks/useOwnedTrucks';
import type { OwnedTruck } from '../types/api.types';
import { NotFoundState } from './NotFoundState';
import { ScrollScreen } from './Screen';
import { ScreenPlaceholder } from './ScreenPlaceholder';

interface OwnedTruckLoaderProps {
  truckId: string;
  children: (truck: OwnedTruck) => ReactNode;
}

/** Shows the loading, error and not-found states of a screen that edits an owned truck. */
export function OwnedTruckLoader({ truckId, children }: OwnedTruckLoaderProps) {
  const { t } = useTranslation('trucks');
  const { data: truck, error, refetch } = useOwnedTruck(truckId);

  // An open form outlives its truck's removal from the list, so that it can finish by itself.
  const [loadedTruck, setLoadedTruck] = useState(truck);
  if (truck && truck !== loadedTruck) {
    setLoadedTruck(truck);
  }

  if (loadedTruck?.id === truckId) {
    return children(loadedTruck);
  }
  if (truck === null) {
    return (
      <ScrollScreen>
        <NotFoundState
          title={t('notFound.title')}
          message={t('notFound.message')}
        />
      </ScrollScreen>
    );
  }
  return <ScreenPlaceholder error={error} refetch={refetch} />;
}
