import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOffline } from '../hooks/useIsOffline';
import { NetworkError } from '../services/api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  // The query client refetches failed queries on reconnect, as the offline message says.
  const isOfflineError = isOffline && error instanceof NetworkError;

  return (
    <EmptyState
      illustration="satelliteAntenna"
      title={t(isOfflineError ? 'offline.loadTitle' : 'errorTitle')}
      message={
        isOfflineError ? t('offline.loadMessage') : getErrorMessage(error)
      }
      actions={[{ label: t('actions.retry'), onPress: onRetry }]}
      isCompact={isCompact}
    />
  );
}
