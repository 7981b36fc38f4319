import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { buildMapAppUrl } from '../domain/mapAppUrl';
import type { Coordinates } from '../types/geo.types';
import { useToast } from './useToast';

/** Opens the device's map app, or copies the address when there is none. */
export function useNavigateToDestination() {
  const { t } = useTranslation('format');
  const { clipboard, mapAppPlatform, urlOpener } = useDependencies();
  const { showToast } = useToast();

  return (destination: Coordinates & { address: string }, label: string) => {
    const { address } = destination;
    urlOpener
      .openUrl(buildMapAppUrl(mapAppPlatform, destination, label))
      .catch(() => {
        clipboard.setText(address);
        showToast(t('addressCopied', { address }));
      });
  };
}
