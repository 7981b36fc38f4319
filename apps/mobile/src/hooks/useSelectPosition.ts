import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from './useToast';

/** Centres the search on the device's position, and explains a failure in a toast. */
export function useSelectPosition() {
  const { t } = useTranslation(['discovery', 'common']);
  const { urlOpener } = useDependencies();
  const { location } = useServices();
  const { showToast } = useToast();
  const [isLocating, setIsLocating] = useState(false);

  /** Resolves with true when a position was found. */
  async function selectPosition(): Promise<boolean> {
    setIsLocating(true);
    const result = await location
      .selectPosition()
      .finally(() => setIsLocating(false));
    if (result === 'unavailable') {
      showToast(t('location.unavailable'), { isError: true });
    } else if (result !== 'located') {
      showToast(t('location.denied'), {
        isError: true,
        action: {
          label: t('common:actions.openSettings'),
          onPress: () => void urlOpener.openSystemSettings(),
        },
      });
    }
    return result === 'located';
  }

  return { selectPosition, isLocating };
}
