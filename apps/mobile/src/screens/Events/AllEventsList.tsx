import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { EventList } from '../../components/events/EventList';
import { useAllEvents } from '../../hooks/useEvents';
import { useSession } from '../../hooks/useSession';
import { listLoadedItems } from '../../services/api/pagedQuery';
import type { Coordinates } from '../../types/geo.types';
import { EventCard } from './EventCard';

interface AllEventsListProps {
  origin: Coordinates;
}

export function AllEventsList({ origin }: AllEventsListProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const query = useAllEvents();

  function handleOrganise() {
    if (isSignedIn) {
      navigation.navigate('EditEvent', {});
    } else {
      navigation.navigate('SignIn', { nextRouteName: 'OrganiserEvents' });
    }
  }

  return (
    <EventList
      query={query}
      items={listLoadedItems(query.data)}
      renderCard={preview => (
        <EventCard preview={preview} origin={origin} hasFullAddress />
      )}
      emptyState={
        <EmptyState
          illustration="circusTent"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          actions={[{ label: t('list.organise'), onPress: handleOrganise }]}
        />
      }
    />
  );
}
