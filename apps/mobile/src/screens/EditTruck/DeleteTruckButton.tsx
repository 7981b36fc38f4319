import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { useDeleteTruck } from '../../hooks/useTruckWrites';
import type { Truck } from '../../types/api.types';

interface DeleteTruckButtonProps {
  truck: Truck;
  finishEditing: (onFinished: () => void) => void;
}

export function DeleteTruckButton({
  truck,
  finishEditing,
}: DeleteTruckButtonProps) {
  const { t } = useTranslation(['trucks', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const deletion = useDeleteTruck(truck.id);

  function handleDeleted() {
    navigation.goBack();
    showToast(t('deletion.done', { name: truck.name }));
  }

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { name: truck.name }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {
        onSuccess: () => finishEditing(handleDeleted),
        onError: showErrorToast,
      });
    }
  }

  return (
    <Button
      label={t('deletion.action')}
      icon={faTrash}
      variant="destructive"
      isBusy={deletion.isPending}
      isDisabled={isOffline}
      onPress={() => void handlePress()}
    />
  );
}
