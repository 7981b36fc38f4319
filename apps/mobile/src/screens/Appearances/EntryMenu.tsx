import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { getStartDate } from '../../domain/appearanceTimes';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { CalendarEntry } from '../../types/schedule.types';
import type { EntryActions } from './useEntryActions';

interface EntryMenuProps {
  entry: CalendarEntry;
  /** All loaded entries, to find those that were cancelled together with `entry`. */
  entries: readonly CalendarEntry[];
  actions: EntryActions;
  onClose: () => void;
}

export function EntryMenu({
  entry,
  entries,
  actions,
  onClose,
}: EntryMenuProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDate, formatTimeRange } = useFormatter();
  const isOffline = useIsOffline();
  const hasEnded = Date.parse(entry.end) <= useNow();
  const { seriesId, cancellationId } = entry;
  const isCancellable = entry.status === 'scheduled' && !hasEnded;
  const isRestorable = entry.status === 'cancelled' && !hasEnded;
  const wasCancelledWithOthers =
    cancellationId !== null &&
    entries.some(
      other => other.id !== entry.id && other.cancellationId === cancellationId,
    );

  const menuActions = compact<MenuAction | false>([
    {
      label: t('common:actions.edit'),
      icon: faPen,
      onPress: () => actions.editEntry(entry),
    },
    {
      label: t('calendar.duplicate'),
      icon: faClone,
      onPress: () => actions.duplicateEntry(entry),
    },
    isCancellable && {
      label: t(seriesId ? 'calendar.cancelThis' : 'calendar.cancel'),
      description: t('calendar.cancelDescription'),
      icon: faXmark,
      onPress: () => actions.cancelEntry(entry, 'this'),
    },
    isCancellable &&
      seriesId !== null && {
        label: t('calendar.cancelFollowing'),
        icon: faCalendarXmark,
        onPress: () => actions.cancelEntry(entry, 'following'),
      },
    isRestorable && {
      label: t('calendar.restore'),
      icon: faRotateLeft,
      onPress: () => actions.restoreEntry(entry),
    },
    wasCancelledWithOthers && {
      label: t('calendar.restoreAll'),
      icon: faRotateLeft,
      onPress: () => actions.undoCancellation(cancellationId),
    },
    {
      label: t('common:actions.delete'),
      icon: faTrash,
      isDestructive: true,
      onPress: () => void actions.deleteEntry(entry),
    },
  ]);

  return (
    <ActionMenu
      title={formatDate(getStartDate(entry), 'long')}
      message={
        isOffline
          ? t('common:offline.editBlocked')
          : `${formatTimeRange(entry)} · ${entry.address}`
      }
      actions={menuActions.map(action => ({
        ...action,
        isDisabled: isOffline,
      }))}
      onClose={onClose}
    />
  );
}
