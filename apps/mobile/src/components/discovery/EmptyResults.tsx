import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import type { DiscoveryResults } from '../../hooks/useDiscoveryResults';
import { useFilters } from '../../hooks/useFilters';
import { EmptyState } from '../EmptyState';
import { SkeletonRows } from '../Skeleton';
import { useEmptyResultActions } from './useEmptyResultActions';

interface EmptyResultsProps {
  results: DiscoveryResults;
  isCompact?: boolean;
}

/** Says why there are no results, and claims that there are no trucks only when that is known. */
export function EmptyResults({ results, isCompact }: EmptyResultsProps) {
  const { t } = useTranslation(['discovery', 'common', 'errors']);
  const { refreshData } = useServices();
  const { updateFilters } = useFilters();
  const emptyActions = useEmptyResultActions(results);
  const { availability, date, today } = results;
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => void refreshData(),
  };
  const todayAction = {
    label: t('empty.showToday'),
    onPress: () => updateFilters({ date: null }),
  };

  switch (availability) {
    case 'loading':
      return <SkeletonRows />;
    case 'error':
      return (
        <EmptyState
          illustration="satelliteAntenna"
          title={t('common:errorTitle')}
          message={t('errors:server')}
          actions={[retryAction]}
          isCompact={isCompact}
        />
      );
    case 'areaNotCached':
    case 'dateNotCached':
      return (
        <EmptyState
          illustration="satelliteAntenna"
          title={t(`empty.${availability}`)}
          message={t('empty.notCachedMessage')}
          actions={
            availability === 'dateNotCached' && date !== today
              ? [todayAction]
              : [retryAction]
          }
          isCompact={isCompact}
        />
      );
    case 'complete':
      return (
        <EmptyState
          illustration="worldMap"
          title={t('empty.title')}
          actions={emptyActions}
          isCompact={isCompact}
        />
      );
  }
}
