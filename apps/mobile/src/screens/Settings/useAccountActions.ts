import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useServices } from '../../contexts/ServicesContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';

/** The toast after a sign-out or a deletion comes from `useSessionEndToast`. */
export function useAccountActions() {
  const { t } = useTranslation('account');
  const { shareSheet } = useDependencies();
  const { account, api, favourites, session } = useServices();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();

  const dataExport = useMutation({
    mutationFn: async () =>
      shareSheet.shareText({
        title: t('export.shareTitle'),
        message: JSON.stringify(await api.get('/account/export'), null, 2),
      }),
    onError: showErrorToast,
  });
  const deletion = useMutation({
    mutationFn: account.deleteAccount,
    onError: showErrorToast,
  });

  async function signOut(): Promise<void> {
    const unsentCount = favourites.countUnsentToggles();
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsentMessage', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await session.endSession('signedOut');
    }
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return {
    isDeleting: deletion.isPending,
    isExporting: dataExport.isPending,
    deleteAccount,
    exportData: () => dataExport.mutate(),
    signOut,
  };
}
