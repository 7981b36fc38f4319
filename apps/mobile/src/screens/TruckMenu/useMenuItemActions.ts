import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionMenu';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useMenuWrites } from '../../hooks/useMenuWrites';
import { useToast } from '../../hooks/useToast';
import type { MenuItem, Truck } from '../../types/api.types';

/** Returns a function that lists the actions for a dish of `truck`. */
export function useMenuItemActions(truck: Truck) {
  const { t } = useTranslation(['menu', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const { saveItem, removeItem, reorderItems } = useMenuWrites(truck.id);

  async function handleRemove(item: MenuItem) {
    const isConfirmed = await requestConfirmation({
      title: t('editor.removeTitle', { name: item.name }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeItem.mutateAsync(item.id);
    }
  }

  return (item: MenuItem): MenuAction[] => [
    {
      label: t(item.isSoldOut ? 'editor.markAvailable' : 'editor.markSoldOut'),
      icon: item.isSoldOut ? faCircleCheck : faBan,
      onPress: () =>
        void saveItem
          .mutateAsync({ ...item, isSoldOut: !item.isSoldOut })
          .catch(showErrorToast),
    },
    {
      label: t('common:actions.edit'),
      icon: faPen,
      onPress: () =>
        navigation.navigate('EditMenuItem', { truckId: truck.id, item }),
    },
    {
      label: t('editor.moveToTop'),
      icon: faAnglesUp,
      isDisabled: item.id === truck.menu[0]?.id,
      // The server keeps the unlisted dishes in their order.
      onPress: () =>
        void reorderItems.mutateAsync([item.id]).catch(showErrorToast),
    },
    {
      label: t('common:actions.remove'),
      icon: faTrash,
      isDestructive: true,
      onPress: () => void handleRemove(item).catch(showErrorToast),
    },
  ];
}
