import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import type { Truck } from '../types/api.types';
import { useHiddenTruckIds } from './useHiddenTruckIds';
import { useToast } from './useToast';

/** Returns the menu action that hides `truck` on this device, or shows it again. */
export function useHideTruckAction(truck: Pick<Truck, 'id' | 'name'>) {
  const { t } = useTranslation('profile');
  const { settings } = useServices();
  const { showUndoToast } = useToast();
  const isHidden = useHiddenTruckIds().has(truck.id);

  const unhideTruck = () => settings.unhideTruck(truck.id);

  function hideTruck(): void {
    settings.hideTruck(truck);
    showUndoToast(t('hidden', { name: truck.name }), unhideTruck);
  }

  return isHidden
    ? { label: t('unhide'), icon: faEye, onPress: unhideTruck }
    : {
        label: t('hide'),
        description: t('hideHint', { name: truck.name }),
        icon: faEyeSlash,
        onPress: hideTruck,
      };
}
