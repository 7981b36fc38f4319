import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import type { ErrorFallbackProps } from '../components/ErrorBoundary';
import { ScrollScreen } from '../components/Screen';
import { useServices } from '../contexts/ServicesContext';

/** Replaces the navigator after a rendering error. */
export function CrashScreen({ onRetry }: ErrorFallbackProps) {
  const { t } = useTranslation('crash');
  const { cache, refreshData } = useServices();
  const insets = useSafeAreaInsets();

  function handleClearCache() {
    cache.clearCache();
    void refreshData();
    onRetry();
  }

  return (
    <ScrollScreen contentContainerStyle={{ paddingTop: insets.top }}>
      <EmptyState
        illustration="construction"
        title={t('title')}
        message={t('message')}
        actions={[
          { label: t('retry'), onPress: onRetry },
          { label: t('clearCache'), onPress: handleClearCache },
        ]}
      />
    </ScrollScreen>
  );
}
