import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionMenu';
import { useDependencies } from '../../contexts/DependenciesContext';
import { buildTruckLink } from '../../domain/deepLinks';
import { useHideTruckAction } from '../../hooks/useHideTruckAction';
import { useToast } from '../../hooks/useToast';
import type { Truck } from '../../types/api.types';

export function useProfileActions(truck: Truck): MenuAction[] {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { shareSheet } = useDependencies();
  const { showErrorToast } = useToast();
  const hideAction = useHideTruckAction(truck);

  function handleShare() {
    const message = t('shareMessage', {
      name: truck.name,
      link: buildTruckLink(truck.id),
    });
    shareSheet.shareText({ title: truck.name, message }).catch(showErrorToast);
  }

  function handleReport() {
    navigation.navigate('Report', { targetType: 'truck', targetId: truck.id });
  }

  return [
    {
      label: t('common:actions.share'),
      icon: faArrowUpFromBracket,
      onPress: handleShare,
    },
    { label: t('report'), icon: faFlag, onPress: handleReport },
    hideAction,
  ];
}
