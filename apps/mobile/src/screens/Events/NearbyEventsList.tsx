import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { EventList } from '../../components/events/EventList';
import { SkeletonCards } from '../../components/Skeleton';
import { useServices } from '../../contexts/ServicesContext';
import { containsCircle } from '../../domain/distance';
import { selectNearbyEvents } from '../../domain/events';
import { useCachedRecords, useSnapshot } from '../../hooks/useCachedRecords';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { ServerError } from '../../services/api/errors';
import type { Coordinates } from '../../types/geo.types';
import { EventCard } from './EventCard';

interface NearbyEventsListProps {
  origin: Coordinates;
  onShowEverywhere: () => void;
}

export function NearbyEventsList({
  origin,
  onShowEverywhere,
}: NearbyEventsListProps) {
  const { t } = useTranslation(['events', 'common']);
  const { sync } = useServices();
  const { radiusKm } = useSettings();
  const records = useCachedRecords();
  const cachedArea = useSnapshot()?.area;
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const syncQuery = useQuery({ ...sync.syncQuery, enabled: false });
  const previews = useMemo(
    () => selectNearbyEvents(records, { ...origin, radiusKm }, nowMs),
    [records, origin, radiusKm, nowMs],
  );

  function handleRetry() {
    void sync.requestSync();
  }

  function renderEmptyState() {
    if (cachedArea && containsCircle(cachedArea, { ...origin, radiusKm })) {
      return (
        <EmptyState
          illustration="circusTent"
          title={t('list.emptyNearbyTitle', { radiusKm })}
          message={t('list.emptyNearbyMessage')}
          actions={[
            { label: t('list.showEverywhere'), onPress: onShowEverywhere },
          ]}
        />
      );
    }
    if (isOffline && !(syncQuery.error instanceof ServerError)) {
      return (
        <EmptyState
          illustration="satelliteAntenna"
          title={t('list.notCachedTitle')}
          message={t('list.notCachedMessage')}
          actions={[{ label: t('common:actions.retry'), onPress: handleRetry }]}
        />
      );
    }
    return syncQuery.error && !syncQuery.isFetching ? (
      <ErrorState error={syncQuery.error} onRetry={handleRetry} />
    ) : (
      <SkeletonCards />
    );
  }

  return (
    <EventList
      items={previews}
      renderCard={preview => <EventCard preview={preview} origin={origin} />}
      emptyState={renderEmptyState()}
    />
  );
}
