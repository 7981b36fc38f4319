import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../services/api/errors';
import { ErrorState } from '../ErrorState';
import { NotFoundState } from '../NotFoundState';
import { Screen, ScrollScreen } from '../Screen';
import { SkeletonRows } from '../Skeleton';

interface EventLoadStateProps {
  /** Null while loading. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Fills a screen whose event is loading, has failed to load or does not exist. */
export function EventLoadState({ error, refetch }: EventLoadStateProps) {
  const { t } = useTranslation('events');

  if (!error) {
    return (
      <Screen>
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <ScrollScreen>
      {hasStatus(error, 404) ? (
        <NotFoundState
          title={t('notFound.title')}
          message={t('notFound.message')}
        />
      ) : (
        <ErrorState error={error} onRetry={() => void refetch()} />
      )}
    </ScrollScreen>
  );
}
