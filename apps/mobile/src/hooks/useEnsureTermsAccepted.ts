import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { useServices } from '../contexts/ServicesContext';
import { useConfiguration } from './useConfiguration';
import { useOpenLink } from './useOpenLink';
import { useToast } from './useToast';

/**
 * Returns a function to call before a publication. It asks for the terms if they are not accepted
 * yet, and resolves with false when the user declines or the acceptance cannot be saved.
 */
export function useEnsureTermsAccepted(): () => Promise<boolean> {
  const { t } = useTranslation(['account', 'common']);
  const { dialogs } = useDependencies();
  const { account, session } = useServices();
  const { termsUrl } = useConfiguration();
  const openLink = useOpenLink();
  const { showErrorToast } = useToast();

  async function askForAcceptance(): Promise<boolean> {
    const readAction = { value: 'read', label: t('terms.read') };
    const acceptAction = { value: 'accept', label: t('terms.accept') };
    const selection = await dialogs.showDialog({
      title: t('terms.title'),
      message: t('terms.message'),
      actions: termsUrl ? [acceptAction, readAction] : [acceptAction],
      cancelLabel: t('common:actions.cancel'),
    });
    if (selection === 'read' && termsUrl) {
      await openLink(termsUrl);
      return askForAcceptance();
    }
    return selection === 'accept';
  }

  return async () => {
    if (session.store.getState().account?.termsAcceptedAt) {
      return true;
    }
    if (!(await askForAcceptance())) {
      return false;
    }
    try {
      await account.acceptTerms();
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
