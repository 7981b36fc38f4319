import { useTranslation } from 'react-i18next';

import { CoverScreenPlaceholder } from '../components/CoverScreenPlaceholder';
import { useEventDetail } from '../hooks/useEvents';
import type { RootStackScreenProps } from '../types/navigation.types';
import { EventContent } from './EventDetail/EventContent';

export function EventDetailScreen({
  route,
}: RootStackScreenProps<'EventDetail'>) {
  const { t } = useTranslation('events');
  const { detail, error, refetch } = useEventDetail(route.params.eventId);

  return detail ? (
    <EventContent key={detail.event.id} {...detail} />
  ) : (
    <CoverScreenPlaceholder
      error={error}
      notFoundTitle={t('notFound.title')}
      notFoundMessage={t('notFound.message')}
      onRetry={() => void refetch()}
    />
  );
}
