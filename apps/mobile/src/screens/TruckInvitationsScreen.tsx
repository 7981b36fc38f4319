import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { OfflineEditNotice } from '../components/OfflineEditNotice';
import { EventList } from '../components/events/EventList';
import { Screen } from '../components/Screen';
import { SelectedTruckHeading } from '../components/SelectedTruckHeading';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { useTruckParticipations } from '../hooks/useParticipations';
import { listLoadedItems } from '../services/api/pagedQuery';
import type { TruckParticipation } from '../types/event.types';
import type { RootStackScreenProps } from '../types/navigation.types';
import { ParticipationCard } from './TruckInvitations/ParticipationCard';

/** Open invitations come first, and cancelled or declined ones last. */
function getSortRank({ event, state }: TruckParticipation): number {
  if (event.status === 'cancelled' || state === 'declined') {
    return 2;
  }
  return state === 'invited' ? 0 : 1;
}

export function TruckInvitationsScreen({
  navigation,
  route,
}: RootStackScreenProps<'TruckInvitations'>) {
  const { truckId } = route.params;
  const { t } = useTranslation('events');
  const query = useTruckParticipations(truckId);
  const participations = listLoadedItems(query.data);

  return (
    <Screen>
      <View style={styles.header}>
        <SelectedTruckHeading truckId={truckId} style={styles.heading} />
        <OfflineEditNotice />
      </View>
      <EventList
        query={query}
        items={sortBy(participations, [getSortRank])}
        renderCard={participation => (
          // The key keeps a recycled card from showing another event's pending action.
          <ParticipationCard
            key={participation.event.id}
            truckId={truckId}
            participation={participation}
          />
        )}
        emptyState={
          <EmptyState
            illustration="envelope"
            title={t('invitations.emptyTitle')}
            message={t('invitations.emptyMessage')}
            actions={[
              {
                label: t('invitations.browse'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
              },
            ]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
  heading: { paddingTop: GUTTER, paddingBottom: SPACING.sm },
});
