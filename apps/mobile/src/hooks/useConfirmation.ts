import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that resolves with true when the user confirms. */
export function useConfirmation() {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();

  return useCallback(
    async ({
      title,
      message,
      confirmLabel,
      cancelLabel = t('actions.cancel'),
      isDestructive,
    }: ConfirmationRequest) => {
      const selection = await dialogs.showDialog({
        title,
        message,
        cancelLabel,
        actions: [{ value: 'confirm', label: confirmLabel, isDestructive }],
      });
      return selection === 'confirm';
    },
    [dialogs, t],
  );
}
