import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EditFooter } from '../../components/EditFooter';
import { useServices } from '../../contexts/ServicesContext';
import { useEnsureTermsAccepted } from '../../hooks/useEnsureTermsAccepted';
import { useEventMutation } from '../../hooks/useEventMutation';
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
  const publication = useEventMutation((eventId: string) =>
    api.post('/events/{event_id}/publish', { path: { event_id: eventId } }),
  );

  async function handlePublish() {
    if (await ensureTermsAccepted()) {
      publication.mutate(event.id, { onError: showErrorToast });
    }
  }

  return event.status === 'draft' ? (
    <EditFooter
      label={t('form.publish')}
      isBusy={publication.isPending}
      onPress={() => void handlePublish()}
    />
  ) : (
    <EditFooter
      label={t('invite.title')}
      icon={faPlus}
      onPress={() => navigation.navigate('InviteTrucks', { eventId: event.id })}
    />
  );
}
