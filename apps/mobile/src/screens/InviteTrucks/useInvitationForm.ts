import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { useForm } from '../../components/form/useForm';
import { useServices } from '../../contexts/ServicesContext';
import { Type } from '../../domain/typebox';
import { useEventMutation } from '../../hooks/useEventMutation';
import { useToast } from '../../hooks/useToast';

const invitationSchema = Type.Object({
  truckIds: Type.Array(Type.String(), { maxItems: 200 }),
});

export function useInvitationForm(eventId: string) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { api } = useServices();
  const { showToast } = useToast();
  const invitation = useEventMutation((truckIds: string[]) =>
    api.post('/events/{event_id}/invitations', {
      path: { event_id: eventId },
      body: { truckIds },
    }),
  );

  const form = useForm<{ truckIds: string[] }, number>({
    schema: invitationSchema,
    initialValues: { truckIds: [] },
    onSubmit: async ({ truckIds }) => {
      await invitation.mutateAsync(truckIds);
      return truckIds.length;
    },
    onSaved: count => {
      showToast(t('invite.done', { count }));
      navigation.goBack();
    },
  });
  useDiscardPrompt(form.isDirty);
  return form;
}
