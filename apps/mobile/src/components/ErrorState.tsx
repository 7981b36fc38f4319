import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      illustration="satelliteAntenna"
      title={t('errorTitle')}
      message={getErrorMessage(error)}
      actions={[{ label: t('actions.retry'), onPress: onRetry }]}
      isCompact={isCompact}
    />
  );
}
