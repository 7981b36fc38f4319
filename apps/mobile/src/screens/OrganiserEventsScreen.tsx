import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditFooter } from '../components/EditFooter';
import { EmptyState } from '../components/EmptyState';
import { EventList } from '../components/events/EventList';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { useOrganisedEvents } from '../hooks/useOrganisedEvents';
import { listLoadedItems } from '../services/api/pagedQuery';
import type { RootStackScreenProps } from '../types/navigation.types';
import { OrganisedEventCard } from './OrganiserEvents/OrganisedEventCard';

const PERIODS = ['upcoming', 'past'] as const;

export function OrganiserEventsScreen({
  navigation,
}: RootStackScreenProps<'OrganiserEvents'>) {
  const { t } = useTranslation('events');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const query = useOrganisedEvents(period === 'past');

  return (
    <Screen>
      <View style={styles.header}>
        <SegmentedControl
          label={t('organised.period')}
          options={PERIODS.map(value => ({
            value,
            label: t(`organised.${value}.label`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <EventList
        query={query}
        items={listLoadedItems(query.data)}
        renderCard={item => <OrganisedEventCard {...item} />}
        emptyState={
          <EmptyState
            illustration="circusTent"
            title={t(`organised.${period}.emptyTitle`)}
            message={t(`organised.${period}.emptyMessage`)}
          />
        }
      />
      <EditFooter
        label={t('organised.create')}
        icon={faPlus}
        onPress={() => navigation.navigate('EditEvent', {})}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
