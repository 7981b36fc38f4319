import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from './useToast';

/** Returns a function that opens a web or mailto URL, and copies its address when no app can. */
export function useOpenLink() {
  const { t } = useTranslation('settings');
  const { clipboard, urlOpener } = useDependencies();
  const { showToast } = useToast();

  return async (url: string): Promise<void> => {
    try {
      await urlOpener.openUrl(url);
    } catch {
      clipboard.setText(url.replace(/^mailto:/, ''));
      showToast(t('links.copied'));
    }
  };
}
