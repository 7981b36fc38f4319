import { StyleSheet, View } from 'react-native';

import { hasStatus } from '../services/api/errors';
import { COVER_HEIGHT } from './CoverScreen/CollapsingCover';
import { CoverBar, useCoverBarHeight } from './CoverScreen/CoverBar';
import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';
import { Screen, ScrollScreen } from './Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from './Skeleton';

interface CoverScreenPlaceholderProps {
  /** Null while loading. A 404 shows the not-found texts. */
  error: Error | null;
  notFoundTitle: string;
  notFoundMessage: string;
  onRetry: () => void;
}

/** The loading, error and not-found states of a CoverScreen. */
export function CoverScreenPlaceholder({
  error,
  notFoundTitle,
  notFoundMessage,
  onRetry,
}: CoverScreenPlaceholderProps) {
  const barHeight = useCoverBarHeight();

  return (
    <Screen>
      {error ? (
        <ScrollScreen contentContainerStyle={{ paddingTop: barHeight }}>
          {hasStatus(error, 404) ? (
            <NotFoundState title={notFoundTitle} message={notFoundMessage} />
          ) : (
            <ErrorState error={error} onRetry={onRetry} />
          )}
        </ScrollScreen>
      ) : (
        <View style={styles.skeleton}>
          <Skeleton>
            <SkeletonBlock height={barHeight + COVER_HEIGHT} borderRadius={0} />
          </Skeleton>
          <SkeletonRows count={5} />
        </View>
      )}
      <CoverBar />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, overflow: 'hidden' } });
