import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SPACING } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useEventMutation } from '../../hooks/useEventMutation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import type { FoodEvent } from '../../types/api.types';
import type { ParticipationState } from '../../types/event.types';

interface ParticipationButtonsProps {
  truckId: string;
  event: FoodEvent;
  state: ParticipationState;
}

export function ParticipationButtons({
  truckId,
  event,
  state,
}: ParticipationButtonsProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { api } = useServices();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const refusal = useEventMutation((action: 'decline' | 'withdraw') =>
    api.post(`/trucks/{truck_id}/participations/{event_id}/${action}`, {
      path: { truck_id: truckId, event_id: event.id },
    }),
  );

  async function handleRefuse(
    activeState: Exclude<ParticipationState, 'declined'>,
  ) {
    const isConfirmed = await requestConfirmation({
      title: t(`invitations.refuse.${activeState}.title`, { name: event.name }),
      message: t(`invitations.refuse.${activeState}.message`),
      confirmLabel: t(`invitations.refuse.${activeState}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await refusal
        .mutateAsync(activeState === 'invited' ? 'decline' : 'withdraw')
        .catch(showErrorToast);
    }
  }

  return (
    <View style={styles.buttons}>
      {state !== 'declined' && (
        <Button
          label={t(`invitations.refuse.${state}.action`)}
          variant="destructive"
          isCompact
          isBusy={refusal.isPending}
          isDisabled={isOffline}
          onPress={() => void handleRefuse(state)}
          style={styles.button}
        />
      )}
      <Button
        label={t(`invitations.proceed.${state}`)}
        variant={state === 'invited' ? 'primary' : 'secondary'}
        isCompact
        isDisabled={isOffline || refusal.isPending}
        onPress={() =>
          navigation.navigate('EventDays', { truckId, eventId: event.id })
        }
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
