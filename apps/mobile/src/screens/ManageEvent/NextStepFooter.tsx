import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OfflineEditNotice } from '../../components/OfflineEditNotice';
import { PinnedFooter } from '../../components/PinnedFooter';
import { useServices } from '../../contexts/ServicesContext';
import { useEnsureTermsAccepted } from '../../hooks/useEnsureTermsAccepted';
import { useEventMutation } from '../../hooks/useEventMutation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import type { FoodEvent } from '../../types/api.types';

interface NextStepFooterProps {
  event: FoodEvent;
}

/** Publishes a draft, or leads to inviting trucks. */
export function NextStepFooter({ event }: NextStepFooterProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { api } = useServices();
  const { showErrorToast } = useToast();
  const ensureTermsAccepted = useEnsureTermsAccepted();
  const isOffline = useIsOffline();
  const publication = useEventMutation((eventId: string) =>
    api.post('/events/{event_id}/publish', { path: { event_id: eventId } }),
  );

  async function handlePublish() {
    if (await ensureTermsAccepted()) {
      publication.mutate(event.id, { onError: showErrorToast });
    }
  }

  return (
    <PinnedFooter>
      <OfflineEditNotice />
      {event.status === 'draft' ? (
        <Button
          label={t('form.publish')}
          isBusy={publication.isPending}
          isDisabled={isOffline}
          onPress={() => void handlePublish()}
        />
      ) : (
        <Button
          label={t('invite.title')}
          icon={faPlus}
          isDisabled={isOffline}
          onPress={() =>
            navigation.navigate('InviteTrucks', { eventId: event.id })
          }
        />
      )}
    </PinnedFooter>
  );
}
