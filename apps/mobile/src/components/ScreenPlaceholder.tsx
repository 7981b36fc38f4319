import { ErrorState } from './ErrorState';
import { Screen, ScrollScreen } from './Screen';
import { SkeletonRows } from './Skeleton';

export interface ScreenPlaceholderProps {
  /** Null while loading. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Fills a screen whose data is loading or has failed to load. */
export function ScreenPlaceholder({ error, refetch }: ScreenPlaceholderProps) {
  return error ? (
    <ScrollScreen>
      <ErrorState error={error} onRetry={() => void refetch()} />
    </ScrollScreen>
  ) : (
    <Screen>
      <SkeletonRows />
    </Screen>
  );
}
