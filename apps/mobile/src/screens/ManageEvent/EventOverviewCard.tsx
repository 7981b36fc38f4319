import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EventPhaseBadge } from '../../components/events/EventPhaseBadge';
import { EventSummary } from '../../components/events/EventSummary';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { getEventPhase, isEventActive } from '../../domain/events';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import type { FoodEvent } from '../../types/api.types';

interface EventOverviewCardProps {
  event: FoodEvent;
  /** Staff have withdrawn the event's public page. */
  isRemoved: boolean;
}

export function EventOverviewCard({
  event,
  isRemoved,
}: EventOverviewCardProps) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const { api } = useServices();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const path = { event_id: event.id };
  const deletion = useMutation({
    mutationFn: () => api.delete('/events/{event_id}', { path }),

    onError: showErrorToast,
  });
  const cancellation = useMutation({
    mutationFn: () => api.post('/events/{event_id}/cancel', { path }),
    onError: showErrorToast,
  });

  const isDraft = event.status === 'draft';
  const isEditable = isDraft || isEventActive(event, nowMs);
  const removal = isDraft ? 'deleteDraft' : 'cancelEvent';

  async function handleRemove() {
    const isConfirmed = await requestConfirmation({
      title: t(`manage.${removal}.title`, { name: event.name }),
      message: t(`manage.${removal}.message`),
      confirmLabel: t(`manage.${removal}.action`),
      cancelLabel: t('manage.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (isDraft) {
      // A callback of `mutate` does not run once the user has left this screen.
      deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
    } else {
      cancellation.mutate();
    }
  }

  return (
    <Card>
      <EventSummary event={event}>
        <EventPhaseBadge phase={getEventPhase(event, nowMs)} />
      </EventSummary>
      {!isRemoved && (
        <View style={styles.actions}>
          {isEditable && (
            <Button
              label={t('common:actions.edit')}
              variant="secondary"
              isCompact
              isDisabled={isOffline}
              onPress={() =>
                navigation.navigate('EditEvent', { eventId: event.id })
              }
              style={styles.button}
            />
          )}
          {!isDraft && (
            <Button
              label={t('manage.view')}
              variant="secondary"
              isCompact
              onPress={() =>
                navigation.navigate('EventDetail', { eventId: event.id })
              }
              style={styles.button}
            />
          )}
          {isEditable && (
            <IconButton
              icon={faEllipsis}
              label={t('common:actions.more')}
              variant="filled"
              isDisabled={
                isOffline || deletion.isPending || cancellation.isPending
              }
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </View>
      )}
      {isMenuOpen && (
        <ActionMenu
          title={event.name}
          actions={[
            {
              label: t(`manage.${removal}.action`),
              icon: isDraft ? faTrash : faBan,
              isDestructive: true,
              onPress: () => void handleRemove(),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
