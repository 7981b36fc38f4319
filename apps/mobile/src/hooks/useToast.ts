import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { ToastContent } from '../types/toast.types';
import { useErrorMessage } from './useErrorMessage';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

function presentToast(content: ToastContent) {
  const isLong = content.action !== undefined || content.isError;
  Toast.show({
    props: content,
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function useToast() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return useMemo(
    () => ({
      showToast: (message: string, options?: Omit<ToastContent, 'message'>) =>
        presentToast({ message, ...options }),
      showUndoToast: (message: string, onUndo: () => void) =>
        presentToast({
          message,
          action: { label: t('actions.undo'), onPress: onUndo },
        }),
      showErrorToast: (error: unknown) =>
        presentToast({ message: getErrorMessage(error), isError: true }),
    }),
    [getErrorMessage, t],
  );
}
