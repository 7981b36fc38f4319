import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EventPhaseBadge } from '../../components/events/EventPhaseBadge';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RecordTitle } from '../../components/RecordTitle';
import { SPACING } from '../../constants/layout.constants';
import { getEventPhase, isEventActive } from '../../domain/events';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useNavigateToDestination } from '../../hooks/useNavigateToDestination';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import type { EventDetail } from '../../types/event.types';
import { JoinButton } from './JoinButton';

export function EventHeading({ event, lineup }: EventDetail) {
  const { t } = useTranslation(['events', 'common']);
  const { formatDateRange } = useEventLabels();
  const navigateToDestination = useNavigateToDestination();
  const { isSignedIn } = useSession();
  const nowMs = useNow();
  const phase = getEventPhase(event, nowMs);
  const facts = compact([
    formatDateRange(event),
    lineup.length > 0 && t('common:truckCount', { count: lineup.length }),
  ]);

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <RecordTitle name={event.name} />
        <View style={styles.facts}>
          <AppText
            color="secondaryText"
            isStruckThrough={phase === 'cancelled'}
          >
            {facts.join(' · ')}
          </AppText>
          {phase === 'openNow' && <EventPhaseBadge phase={phase} />}
        </View>
      </View>
      <OfflineBanner />
      {phase === 'cancelled' && (
        <Notice tone="danger" icon={faBan} message={t('detail.cancelled')} />
      )}
      {phase === 'ended' && (
        <Notice tone="neutral" message={t('detail.ended')} />
      )}
      {isEventActive(event, nowMs) && (
        <View style={styles.actions}>
          <Button
            label={t('common:actions.navigate')}
            icon={faDiamondTurnRight}
            onPress={() => navigateToDestination(event, event.name)}
            style={styles.button}
          />
          {isSignedIn && (
            <JoinButton eventId={event.id} style={styles.button} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, paddingTop: SPACING.lg },
  titles: { gap: SPACING.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
