import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useServices } from '../../contexts/ServicesContext';
import { createDuplicateDraft } from '../../domain/appearanceForm';
import { useCancellationToast } from '../../hooks/useCancellationToast';
import { useScheduleAction } from '../../hooks/useScheduleAction';
import { useToast } from '../../hooks/useToast';
import type { DialogAction } from '../../types/device.types';
import type { CalendarEntry, SeriesScope } from '../../types/schedule.types';

export function useEntryActions() {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const { api } = useServices();
  const { dialogs } = useDependencies();
  const { runAction } = useScheduleAction();
  const { showToast } = useToast();
  const { showCancellationToast, undoCancellation } = useCancellationToast();

  function editEntry(entry: CalendarEntry) {
    navigation.navigate('EditAppearance', {
      truckId: entry.truckId,
      appearance: entry,
    });
  }

  function duplicateEntry(entry: CalendarEntry) {
    navigation.navigate('EditAppearance', {
      truckId: entry.truckId,
      draft: createDuplicateDraft(entry),
    });
  }

  function cancelEntry(entry: CalendarEntry, scope: SeriesScope) {
    runAction(async () => {
      const body = { id: createUuid(), appearanceId: entry.id, scope };
      showCancellationToast(await api.post('/cancellations', { body }));
    });
  }

  function restoreEntry(entry: CalendarEntry) {
    runAction(async () => {
      await api.post('/appearances/{appearance_id}/restore', {
        path: { appearance_id: entry.id },
      });
      showToast(t('calendar.restored'));
    });
  }

  async function deleteEntry(entry: CalendarEntry) {
    const choices: DialogAction<SeriesScope>[] = entry.seriesId
      ? [
          { value: 'this', label: t('series.this') },
          { value: 'following', label: t('series.following') },
        ]
      : [{ value: 'this', label: t('common:actions.delete') }];
    const scope = await dialogs.showDialog({
      title: t('calendar.deleteTitle'),
      message: t('calendar.deleteMessage'),
      actions: choices.map(choice => ({ ...choice, isDestructive: true })),
      cancelLabel: t('common:actions.cancel'),
    });
    if (scope === null) {
      return;
    }
    runAction(async () => {
      await api.delete('/appearances/{appearance_id}', {
        path: { appearance_id: entry.id },
        query: { scope },
      });
      showToast(t('calendar.deleted'));
    });
  }

  return {
    editEntry,
    duplicateEntry,
    cancelEntry,
    restoreEntry,
    undoCancellation,
    deleteEntry,
  };
}

export type EntryActions = ReturnType<typeof useEntryActions>;
