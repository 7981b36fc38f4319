import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { EventCoverCard } from '../../components/events/EventCoverCard';
import { EventPhaseBadge } from '../../components/events/EventPhaseBadge';
import { EventSummary } from '../../components/events/EventSummary';
import { PARTICIPATION_STYLES } from '../../components/events/participationStyles';
import { Touchable } from '../../components/Touchable';
import { useEventLabels } from '../../hooks/useEventLabels';
import type { TruckParticipation } from '../../types/event.types';
import { ParticipationButtons } from './ParticipationButtons';

interface ParticipationCardProps {
  truckId: string;
  participation: TruckParticipation;
}

export function ParticipationCard({
  truckId,
  participation: { event, state, declinedBy, dates },
}: ParticipationCardProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { formatAttendedDays, formatDateRange } = useEventLabels();
  const isCancelled = event.status === 'cancelled';
  const stateLabel = declinedBy
    ? t(`invitations.declinedBy.${declinedBy}`)
    : t(`states.${state}`);
  const daysLabel =
    state === 'accepted' && dates.length === 0
      ? t('dates.noDays')
      : formatAttendedDays(dates, event);
  const statusLabels = isCancelled
    ? [t('phases.cancelled')]
    : compact([stateLabel, daysLabel]);

  return (
    <EventCoverCard
      event={event}
      isCompact
      badge={
        isCancelled ? (
          <EventPhaseBadge phase="cancelled" />
        ) : (
          <Badge label={stateLabel} {...PARTICIPATION_STYLES[state]} />
        )
      }
    >
      <Touchable
        aria-label={[event.name, formatDateRange(event), ...statusLabels].join(
          ', ',
        )}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId: event.id })
        }
      >
        <EventSummary event={event}>
          {isCancelled || daysLabel === undefined ? undefined : (
            <AppText variant="label">{daysLabel}</AppText>
          )}
        </EventSummary>
      </Touchable>
      {!isCancelled && declinedBy !== 'organiser' && (
        <ParticipationButtons truckId={truckId} event={event} state={state} />
      )}
    </EventCoverCard>
  );
}
