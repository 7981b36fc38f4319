import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { EventCoverCard } from '../../components/events/EventCoverCard';
import { EventPhaseBadge } from '../../components/events/EventPhaseBadge';
import { EventSummary } from '../../components/events/EventSummary';
import { PARTICIPATION_STYLES } from '../../components/events/participationStyles';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout.constants';
import { getEventPhase } from '../../domain/events';
import { ROSTER_STATES } from '../../domain/roster';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useNow } from '../../hooks/useNow';
import type { OrganisedEvent } from '../../types/event.types';

export function OrganisedEventCard({ event, counts }: OrganisedEvent) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { formatDateRange } = useEventLabels();
  const phase = getEventPhase(event, useNow());
  const badges = ROSTER_STATES.filter(
    state => counts[state] > 0 && phase !== 'cancelled',
  ).map(state => ({
    ...PARTICIPATION_STYLES[state],
    label: t(`organised.counts.${state}`, { count: counts[state] }),
  }));

  return (
    <Touchable
      aria-label={[
        event.name,
        formatDateRange(event),
        t(`phases.${phase}`),
        ...badges.map(badge => badge.label),
      ].join(', ')}
      onPress={() => navigation.navigate('ManageEvent', { eventId: event.id })}
    >
      <EventCoverCard
        event={event}
        isCompact
        badge={<EventPhaseBadge phase={phase} />}
      >
        <EventSummary event={event} />
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </EventCoverCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
