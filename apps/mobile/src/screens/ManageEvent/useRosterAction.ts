import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useEventMutation } from '../../hooks/useEventMutation';
import { useToast } from '../../hooks/useToast';
import type { RosterEntry } from '../../types/event.types';

export type RosterAction =
  'accept' | 'decline' | 'withdraw' | 'remove' | 'inviteAgain';

/** The organiser's actions on one truck. Those that turn a truck away ask first. */
export function useRosterAction(eventId: string, truck: RosterEntry['truck']) {
  const { t } = useTranslation('events');
  const { api } = useServices();
  const requestConfirmation = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const path = { event_id: eventId, truck_id: truck.id };
  const { name } = truck;

  const mutation = useEventMutation((action: RosterAction) =>
    action === 'inviteAgain'
      ? api.post('/events/{event_id}/invitations', {
          path: { event_id: eventId },
          body: { truckIds: [truck.id] },
        })
      : api.post(
          `/events/{event_id}/participations/{truck_id}/${action === 'remove' ? 'withdraw' : action}`,
          { path },
        ),
  );

  async function runAction(action: RosterAction): Promise<void> {
    if (action === 'decline' || action === 'remove') {
      const isConfirmed = await requestConfirmation({
        title: t(`roster.${action}.title`, { name }),
        message: t(`roster.${action}.message`),
        confirmLabel: t(`roster.${action}.action`),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
    }
    // The row moves to another section, so callbacks passed to `mutate` might never run.
    await mutation
      .mutateAsync(action)
      .then(
        () => showToast(t(`roster.${action}.done`, { name })),
        showErrorToast,
      );
  }

  return { runAction, isPending: mutation.isPending };
}
